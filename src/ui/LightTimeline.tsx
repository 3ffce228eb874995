import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY } from '../domain/time';
import { mergeWindows, type TimeWindow } from '../domain/timeWindow';
import { getTint, radius, useTheme } from './theme';

const MARKER_WIDTH = 7;

interface LightTimelineProps {
  windows: TimeWindow[];
  nowMinute?: number;
  isMuted?: boolean;
  accessibilityLabel: string;
}

function toDayPercent(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

/** Shows when lights are on, from midnight to midnight. */
export function LightTimeline({
  windows,
  nowMinute,
  isMuted = false,
  accessibilityLabel,
}: LightTimelineProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isMuted ? getTint(colors.textMuted, 0.45) : colors.lighting;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {mergeWindows(windows).map(({ startMinute, endMinute }) => (
        <View
          key={startMinute}
          style={[
            styles.window,
            {
              left: toDayPercent(startMinute),
              width: toDayPercent(endMinute - startMinute),
              backgroundColor,
            },
          ]}
        />
      ))}
      {nowMinute !== undefined && (
        <View
          style={[
            styles.marker,
            { left: toDayPercent(nowMinute), borderColor: colors.surface, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, justifyContent: 'center', borderRadius: radius.pill },
  window: { position: 'absolute', height: '100%', minWidth: 2, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: 20,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
