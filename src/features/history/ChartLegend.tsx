import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTimeSeriesColors } from '../../ui/chart/timeSeriesColors';
import type { TimeSeriesData } from '../../ui/chart/timeSeriesLayout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing, useTheme } from '../../ui/theme';

/** Names each shaded area that the chart has. */
export function ChartLegend({ data }: { data: TimeSeriesData }): ReactNode {
  const colors = getTimeSeriesColors(useTheme(), 'text');
  const entries = [
    { label: 'Target range', color: colors.target, periods: data.targetPeriods },
    { label: 'Lights off', color: colors.dark, periods: data.darkPeriods },
    { label: 'Event', color: colors.highlight, periods: data.highlightedPeriods },
  ].filter(({ periods = [] }) => periods.length > 0);
  return (
    entries.length > 0 && (
      <Row aria-hidden wrap style={styles.legend}>
        {entries.map(({ label, color }) => (
          <Row key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.grid }]} />
            <Text variant="tag" weight="medium" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { gap: 6 },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 3 },
});
