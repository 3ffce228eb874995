import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPartial, type Usage } from '../../domain/energy/usage';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { UsageColumn } from './useUsageColumns';

export interface UsageRowContent {
  id: string;
  label: string;
  usage: Usage;
  sourceLabel: string | null;
  /** A caption under the label. */
  detail?: string;
  onPress?: () => void;
}

interface UsageRowProps extends UsageRowContent {
  columns: UsageColumn[];
  /** Shows one figure per line. */
  isStacked: boolean;
  isLive: boolean;
}

export function UsageRow({
  label,
  usage,
  sourceLabel,
  detail,
  onPress,
  columns,
  isStacked,
  isLive,
}: UsageRowProps): ReactElement {
  const cells = columns.map((column) => ({ ...column, text: column.formatCell(usage) }));
  const description = [label, ...cells.map(({ title, text }) => `${title} ${text}`), sourceLabel, detail];
  const valueColor = isLive ? 'text' : 'textMuted';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row align="baseline">
        <Row wrap flex={1} style={styles.label}>
          <Text weight="bold">{label}</Text>
          {sourceLabel !== null && (
            <Tag label={sourceLabel} tone={isPartial(usage) ? 'warning' : 'textMuted'} />
          )}
        </Row>
        {!isStacked &&
          cells.map(({ title, text, width, weight }) => (
            <Text key={title} align="right" weight={weight} color={valueColor} style={{ width }}>
              {text}
            </Text>
          ))}
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {isStacked &&
        cells.map(({ title, text, weight }) => (
          <Row key={title} wrap justify="space-between" gap="xs">
            <Text color="textMuted">{title}</Text>
            <Text weight={weight} color={valueColor}>
              {text}
            </Text>
          </Row>
        ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2, paddingVertical: 10 },
  label: { columnGap: spacing.sm, rowGap: spacing.xs },
});
