import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" weight="bold" color="textMuted" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Sits closer to its own section than to the previous one.
  header: { marginHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
