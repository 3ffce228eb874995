import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
