import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from './Screen';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** Below this, large text on a small phone needs the illustration's space. */
const MIN_ILLUSTRATED_WIDTH = 180;

interface MessageScreenProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Follows the message. */
  detail?: ReactNode;
  /** The buttons, which stay at the bottom. */
  children: ReactNode;
}

/** A whole screen for one centered message. */
export function MessageScreen({
  illustration,
  title,
  message,
  detail,
  children,
}: MessageScreenProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_ILLUSTRATED_WIDTH);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      footer={
        <Stack gap="sm" style={styles.inset}>
          {children}
        </Stack>
      }
    >
      <Stack gap="xl" justify="center" style={[styles.inset, styles.content]}>
        {!isNarrow && <Stack align="center">{illustration}</Stack>}
        <Stack gap="sm" aria-live="polite">
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Stack>
        {detail}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  content: { flexGrow: 1 },
});
