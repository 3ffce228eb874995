import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { estimateTextWidth } from '../../ui/chart/timeSeriesLayout';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing, typography } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { UsageRow, type UsageRowContent } from './UsageRow';
import { useUsageColumns } from './useUsageColumns';

interface UsageTableProps {
  /** The header of the first column. */
  title: string;
  rows: UsageRowContent[];
  isLive: boolean;
  hasRuntime?: boolean;
}

/** Of the screen and the card. */
const MARGINS_WIDTH = 4 * spacing.lg;
/** A longer label wraps. */
const MAX_RESERVED_LABEL_WIDTH = 100;

function estimateLabelWidth(rows: UsageRowContent[]): number {
  const widths = rows
    .flatMap(({ label, sourceLabel }) => [label, sourceLabel ?? ''])
    .map((text) => estimateTextWidth(text, typography.body.fontSize));
  return Math.min(Math.max(...widths), MAX_RESERVED_LABEL_WIDTH);
}

/** Shows the figures in columns, or one per line when the columns do not fit. */
export function UsageTable({ title, rows, isLive, hasRuntime = false }: UsageTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columns = useUsageColumns(
    rows.map(({ usage }) => usage),
    hasRuntime,
  );
  const columnsWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const isStacked = useIsNarrowLayout(MARGINS_WIDTH + estimateLabelWidth(rows) + columnsWidth);
  const scaledColumns = columns.map((column) => ({ ...column, width: column.width * fontScale }));
  return (
    <Stack style={styles.table}>
      {!isStacked && (
        <Row aria-hidden>
          <Text variant="caption" color="textMuted" style={styles.title}>
            {title}
          </Text>
          {scaledColumns.map((column) => (
            <Text
              key={column.title}
              variant="caption"
              color="textMuted"
              align="right"
              style={{ width: column.width }}
            >
              {column.title}
            </Text>
          ))}
        </Row>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.id}>
          {index > 0 && <Divider />}
          <UsageRow {...row} columns={scaledColumns} isStacked={isStacked} isLive={isLive} />
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The last row's padding extends into the container's.
  table: { marginBottom: -spacing.sm },
  title: { flex: 1 },
});
