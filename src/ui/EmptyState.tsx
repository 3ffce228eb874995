import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing, type ColorName } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  /** The icon's color: `danger` for an error. */
  color?: ColorName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconBadge icon={icon} color={color} size={72} />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <Button {...action} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.xs },
});
