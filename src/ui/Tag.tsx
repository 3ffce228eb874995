import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { getTint, radius, spacing, useTheme } from './theme';

/** The colors that keep a contrast of 4.5:1 on their own tint. */
export const TAG_TONES = ['accent', 'warning', 'danger', 'rule', 'textMuted'] as const;
export type TagTone = (typeof TAG_TONES)[number];

interface TagProps {
  label: string;
  tone?: TagTone;
  hasDot?: boolean;
}

export function Tag({ label, tone = 'textMuted', hasDot = false }: TagProps): ReactElement {
  const color = useTheme().colors[tone];
  return (
    // The outer row keeps the pill from stretching inside a column.
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: getTint(color) }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
        <Text variant="tag" color={tone} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
