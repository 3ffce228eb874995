import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge } from '../../ui/IconBadge';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface RecoveryLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function RecoveryLayout({ icon, title, message, children }: RecoveryLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <Stack gap="sm" style={styles.inset}>
          {children}
        </Stack>
      }
    >
      <Stack gap="xl" justify="center" style={[styles.inset, styles.content]}>
        <Stack gap="lg" align="center">
          <IconBadge icon={icon} color="warning" size={88} />
          <Stack gap="sm">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textMuted" align="center">
              {message}
            </Text>
          </Stack>
        </Stack>
        <Notice message="Your controllers run their profiles and rules without the app." />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  content: { flexGrow: 1 },
});
