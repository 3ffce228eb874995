import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDailyAverageKWh } from '../../domain/energy/summary';
import { isPartial } from '../../domain/energy/usage';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EChart } from '../../ui/chart/EChart';
import { useChartTextStyle } from '../../ui/chart/useChartTextStyle';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { StatisticsRow } from '../../ui/StatisticsRow';
import { Text } from '../../ui/Text';
import { spacing, useTheme } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { createDayChartOption } from './dayChartOption';
import { formatCost, formatDay, formatKWhWithUnit, getSourceLabel } from './energyText';
import { UsageTable } from './UsageTable';
import type { ReadyEnergy } from './useEnergy';

const CHART_HEIGHT = 140;

export function DayCard({ energy: { summary, runningDate, isLive } }: { energy: ReadyEnergy }): ReactElement {
  const { days } = summary;
  const { colors } = useTheme();
  const settings = useSettings();
  const formatter = useFormatter();
  const textStyle = useChartTextStyle();
  const isNarrow = useIsNarrowLayout();
  const [isListOpen, setIsListOpen] = useState(false);
  const option = useMemo(() => {
    const barColor = isLive ? colors.accent : colors.textMuted;
    return createDayChartOption({
      days,
      runningDate,
      formatter,
      textStyle,
      barColor,
      gridColor: colors.surfaceRaised,
      isNarrow,
    });
  }, [colors, days, formatter, isLive, isNarrow, runningDate, textStyle]);
  const averageKWh = getDailyAverageKWh(days, runningDate);
  const qualifier = isPartial(summary.total) ? ', at least' : '';
  const averageItem = { label: `Daily average${qualifier}`, value: formatKWhWithUnit(averageKWh, formatter) };
  const costItem = { label: `Daily cost${qualifier}`, value: formatCost(averageKWh, settings, formatter) };

  return (
    <Card>
      <Row justify="space-between" gap="sm">
        <Text role="heading" weight="bold">
          kWh per day
        </Text>
        <View style={styles.listButton}>
          <Button variant="text" label="All days" onPress={() => setIsListOpen(true)} />
        </View>
      </Row>
      <EChart
        option={option}
        height={CHART_HEIGHT}
        accessibilityLabel={`Energy per day for ${days.length} days. The “All days” button lists the figures.`}
      />
      {averageKWh !== null && (
        <StatisticsRow items={settings.energyPrice === null ? [averageItem] : [averageItem, costItem]} />
      )}
      {isListOpen && (
        <Sheet title="Energy per day" onClose={() => setIsListOpen(false)}>
          <UsageTable
            title="Day"
            isLive={isLive}
            rows={[...days].reverse().map((day) => ({
              id: day.date,
              label: formatDay(day.date, formatter),
              detail: day.date === runningDate ? 'Not a full day' : undefined,
              usage: day,
              sourceLabel: getSourceLabel(day),
            }))}
          />
        </Sheet>
      )}
    </Card>
  );
}

// The button's touch area extends into the card's padding.
const styles = StyleSheet.create({ listButton: { marginVertical: -spacing.md } });
