import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Ignores presses without looking disabled. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable: a minimum touch size, and pressed and disabled states. */
export function Touchable({
  onPress,
  isBusy = false,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) {
          onPress?.();
        }
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
