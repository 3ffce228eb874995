import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export interface Statistic {
  label: string;
  value: string;
  color?: ColorName;
}

function getColumnAlignment(index: number, columnCount: number): 'left' | 'center' | 'right' {
  if (index === 0) {
    return 'left';
  }
  return index === columnCount - 1 ? 'right' : 'center';
}

/** Shows up to three columns, or one statistic per line in a narrow layout. */
export function StatisticsRow({ items }: { items: Statistic[] }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const Container = isNarrow ? Stack : Row;
  return (
    <Container gap="sm" align="stretch" justify="space-between">
      {items.map(({ label, value, color }, index) => {
        const align = isNarrow ? 'left' : getColumnAlignment(index, items.length);
        return (
          <Stack key={label} accessible aria-label={`${label}: ${value}`} style={styles.item}>
            <Text variant="caption" color="textMuted" align={align}>
              {label}
            </Text>
            <Text variant="heading" color={color} align={align}>
              {value}
            </Text>
          </Stack>
        );
      })}
    </Container>
  );
}

const styles = StyleSheet.create({ item: { flexShrink: 1 } });
