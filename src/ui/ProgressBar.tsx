import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../domain/number';
import { radius, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: 'stretch', borderRadius: radius.pill },
  fill: { flex: 1, borderRadius: radius.pill },
});
