import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HistorySummary } from '../../domain/history/summary';
import type { TimeRange } from '../../domain/time';
import { useActiveProfile } from '../../state/queries/profiles';
import { Card } from '../../ui/Card';
import { TimeSeriesChart } from '../../ui/chart/TimeSeriesChart';
import type { TimeSeriesData } from '../../ui/chart/timeSeriesLayout';
import { Stack } from '../../ui/Stack';
import { StatisticsRow } from '../../ui/StatisticsRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { ChartLegend } from './ChartLegend';
import {
  describeChart,
  describeRange,
  listNotes,
  listOverallStatistics,
  listProfileStatistics,
  type DescriptionContext,
} from './describeHistory';

const NO_PROFILE_NOTE = 'No profile is active, so there are no targets.';

interface HistoryCardsProps {
  summary: HistorySummary;
  context: DescriptionContext;
  periodPhrase: string;
  focusRange: TimeRange | undefined;
  isCurrent: boolean;
  /** Replaces the legend, so that the chart does not move when the download ends. */
  progress: ReactNode;
}

export function HistoryCards({
  summary,
  context,
  periodPhrase,
  focusRange,
  isCurrent,
  progress,
}: HistoryCardsProps): ReactElement {
  const { type, unit } = context.reading;
  const { comparison } = summary;
  const hasNoProfile = useActiveProfile() === null && !comparison;
  const notes = [...listNotes(summary, context), ...(hasNoProfile ? [NO_PROFILE_NOTE] : [])];
  const data = useMemo<TimeSeriesData>(
    () => ({
      quantity: { type, unit },
      range: summary.range,
      points: summary.points,
      targetPeriods: summary.comparison?.targetPeriods,
      darkPeriods: summary.comparison?.darkPeriods,
      highlightedPeriods: focusRange && focusRange.endMs > summary.range.startMs ? [focusRange] : [],
    }),
    [focusRange, summary, type, unit],
  );
  return (
    <>
      <Card gap="sm">
        {data.highlightedPeriods?.map((range) => (
          <Text key={range.startMs} variant="caption" weight="bold">
            {`Event ${describeRange(range, context)}`}
          </Text>
        ))}
        <TimeSeriesChart
          data={data}
          formatter={context.formatter}
          accessibilityLabel={describeChart(summary, periodPhrase, context)}
          isMuted={!isCurrent}
        />
        {progress ?? <ChartLegend data={data} />}
      </Card>
      <Card>
        <StatisticsRow items={listOverallStatistics(summary, context)} />
      </Card>
      {comparison && (comparison.dayAverage ?? comparison.nightAverage) !== null && (
        <Card>
          <StatisticsRow items={listProfileStatistics(comparison, context)} />
        </Card>
      )}
      <Stack gap="xs" style={styles.notes}>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textMuted">
            {note}
          </Text>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: spacing.xs } });
