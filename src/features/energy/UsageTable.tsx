import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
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

/** The margins of the screen and the card, and the room for a short label. */
const RESERVED_WIDTH = 4 * spacing.lg + 60;

/** Shows the figures in columns, or one per line when the columns do not fit. */
export function UsageTable({ title, rows, isLive, hasRuntime = false }: UsageTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columns = useUsageColumns(
    rows.map(({ usage }) => usage),
    hasRuntime,
  );
  const isStacked = useIsNarrowLayout(columns.reduce((sum, { width }) => sum + width, RESERVED_WIDTH));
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
