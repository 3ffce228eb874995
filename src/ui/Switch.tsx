import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getTint, LIGHT_THEME, radius, useTheme } from './theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  /** Shows a spinner in the thumb and ignores presses. */
  isBusy?: boolean;
}

/** Unlike the native switch, the thumb moves only when `value` changes. */
export function Switch({ label, value, onValueChange, disabled, isBusy }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      isBusy={isBusy}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.accent : getTint(colors.textMuted, 0.3) }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : 150,
            },
          ]}
        >
          {isBusy && (
            <ActivityIndicator aria-hidden color={LIGHT_THEME.colors.accent} style={styles.spinner} />
          )}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: LIGHT_THEME.colors.surface,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.25)',
  },
  spinner: { transform: [{ scale: 0.8 }] },
});
