import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon?: LucideIcon;
  /** The icon's color. */
  color?: ColorName;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron. It is outside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When defined, the row is a radio button with a check mark instead of a chevron. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ListRow({
  icon,
  color,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  isSelected,
  disabled,
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={color} />}
      <Stack flex={1}>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text weight="bold" color={isSelected ? 'accent' : 'text'}>
            {title}
          </Text>
          {value !== undefined && <Text color="textMuted">{value}</Text>}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {isSelected && <Icon icon={Check} color="accent" />}
      {onPress && !isOption && !trailing && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          role={isOption ? 'radio' : 'button'}
          aria-checked={isSelected}
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleRow: { columnGap: spacing.md },
});
