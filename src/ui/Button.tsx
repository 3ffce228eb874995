import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useControlFill } from './surface';
import { Text } from './Text';
import { getTint, radius, spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** `text` has no padding, so it aligns with the text around it. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A pill instead of a full-height button. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** The alignment of a label that wraps. */
  align?: 'left' | 'center';
  /** Distinguishes buttons with the same `label`, such as one per list item. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  align = 'center',
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlFill = useControlFill();
  const fills = {
    primary: colors.accent,
    secondary: controlFill,
    danger: getTint(colors.danger),
    text: 'transparent',
  };
  const color = LABEL_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      isBusy={isLoading}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: fills[variant] },
        !isText && (isCompact ? styles.compact : styles.regular),
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />}
      <Text color={color} weight="bold" align={align} style={!isCompact && !isText && styles.regularLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.button,
    borderCurve: 'continuous',
  },
  compact: { paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  regularLabel: { fontSize: 16, lineHeight: 22 },
});
