import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasEntries, isPartial, type Usage } from '../../domain/energy/usage';
import { MISSING_VALUE } from '../../domain/formatter';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { formatCost, formatKWh, formatRuntime } from './energyText';

interface UsageRow {
  key: string;
  label: string;
  usage: Usage;
  sourceLabel: string | null;
  /** Shown beside the source tag. */
  detail?: string;
  onPress?: () => void;
}

interface Column {
  title: string;
  formatCell: (usage: Usage) => string;
  isBold?: boolean;
}

interface UsageTableProps {
  /** The header of the first column. */
  title: string;
  rows: UsageRow[];
  hasRuntime?: boolean;
}

/** The width of a bold digit. */
const CHARACTER_WIDTH = 0.62 * typography.body.fontSize;
/** The margins of the screen and the card, and the room for a short label. */
const RESERVED_WIDTH = 130;

function useColumns(rows: UsageRow[], hasRuntime: boolean): (Column & { width: number })[] {
  const formatter = useFormatter();
  const settings = useSettings();
  const columns: Column[] = [
    {
      title: 'kWh',
      formatCell: (usage) => (hasEntries(usage) ? formatKWh(usage.kWh, formatter) : MISSING_VALUE),
    },
  ];
  if (hasRuntime) {
    columns.unshift({
      title: 'Runtime',
      formatCell: ({ runtimeMin }) => formatRuntime(runtimeMin, formatter),
    });
  }
  if (settings.energyPrice !== null) {
    columns.push({
      title: 'Cost',
      formatCell: ({ kWh }) => formatCost(kWh, settings, formatter),
      isBold: true,
    });
  }
  return columns.map((column) => {
    const lengths = rows.map(({ usage }) => column.formatCell(usage).length);
    return { ...column, width: Math.max(column.title.length - 1, ...lengths) * CHARACTER_WIDTH + spacing.sm };
  });
}

/** Shows the figures in columns, or one per line when the columns do not fit. */
export function UsageTable({ title, rows, hasRuntime = false }: UsageTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columns = useColumns(rows, hasRuntime);
  const isNarrow = useIsNarrowLayout(columns.reduce((sum, { width }) => sum + width, RESERVED_WIDTH));

  function renderRow({ label, usage, sourceLabel, detail, onPress }: UsageRow): ReactElement {
    const cells = columns.map((column) => ({ ...column, text: column.formatCell(usage) }));
    const description = [label, ...cells.map((cell) => `${cell.title} ${cell.text}`), sourceLabel, detail];
    const Container = onPress ? Touchable : View;
    return (
      <Container
        accessible
        aria-label={description.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Row align="flex-start">
          <Text weight="bold" style={styles.label}>
            {label}
          </Text>
          {!isNarrow &&
            cells.map(({ title: key, text, width, isBold }) => (
              <Text
                key={key}
                align="right"
                weight={isBold ? 'bold' : 'medium'}
                style={{ width: width * fontScale }}
              >
                {text}
              </Text>
            ))}
        </Row>
        {isNarrow &&
          cells.map((cell) => (
            <Row key={cell.title} wrap justify="space-between" gap="xs">
              <Text color="textMuted">{cell.title}</Text>
              <Text weight={cell.isBold ? 'bold' : 'medium'}>{cell.text}</Text>
            </Row>
          ))}
        {sourceLabel !== null && (
          <Row wrap gap="sm">
            <Tag label={sourceLabel} tone={isPartial(usage) ? 'warning' : 'textMuted'} />
            {detail !== undefined && (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            )}
          </Row>
        )}
      </Container>
    );
  }

  return (
    <Stack style={styles.table}>
      {!isNarrow && (
        <Row aria-hidden>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {title}
          </Text>
          {columns.map((column) => (
            <Text
              key={column.title}
              variant="caption"
              color="textMuted"
              align="right"
              style={{ width: column.width * fontScale }}
            >
              {column.title}
            </Text>
          ))}
        </Row>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {renderRow(row)}
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The last row's padding extends into the container's.
  table: { marginBottom: -spacing.sm },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs, paddingVertical: 10 },
  label: { flex: 1 },
});
