import { memo, useMemo, type ReactElement } from 'react';

import { formatDuration } from '../../../domain/formatter';
import { downsampleHistory } from '../../../domain/history/downsample';
import type { History } from '../../../domain/history/history';
import { mergeCloseRuns, runBacktest } from '../../../domain/rules/backtest';
import type { RuleSensor } from '../../../domain/rules/equipment';
import type { RuleDraft } from '../../../domain/rules/rule';
import { toHistoryThreshold } from '../../../domain/rules/threshold';
import { MINUTE_MS, type TimeRange } from '../../../domain/time';
import { getTotalDurationMs } from '../../../domain/timeRanges';
import { useController, useFormatter } from '../../../state/ControllerScope';
import { TimeSeriesChart } from '../../../ui/chart/TimeSeriesChart';
import { Divider } from '../../../ui/Divider';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

/** Runs that are closer than the range divided by this count are drawn as one band. */
const MAX_BAND_COUNT = 150;
const LISTED_RUN_COUNT = 3;

interface BacktestResultProps {
  rule: RuleDraft;
  sensor: RuleSensor;
  history: History;
}

function describeRunCount(runCount: number): string {
  if (runCount === 0) {
    return 'Would not have run';
  }
  return runCount === 1 ? 'Would have run once' : `Would have run ${runCount} times`;
}

function formatTotalDuration(ranges: TimeRange[]): string {
  const durationMs = getTotalDurationMs(ranges);
  return durationMs < MINUTE_MS ? 'under 1 min' : formatDuration(durationMs / MINUTE_MS);
}

interface LatestRunsProps {
  runs: TimeRange[];
  formatTimestamp: (timeMs: number) => string;
}

function LatestRuns({ runs, formatTimestamp }: LatestRunsProps): ReactElement {
  return (
    <Stack gap="sm" style={{ marginTop: spacing.sm }}>
      <Divider />
      <Text variant="caption" weight="bold">
        {runs.length > LISTED_RUN_COUNT ? 'Latest runs' : 'Runs'}
      </Text>
      {runs
        .slice(-LISTED_RUN_COUNT)
        .reverse()
        .map((run) => (
          <Row key={run.startMs} accessible wrap justify="space-between" style={{ columnGap: spacing.md }}>
            <Text variant="caption">{formatTimestamp(run.startMs)}</Text>
            <Text variant="caption" color="textMuted">
              {formatTotalDuration([run])}
            </Text>
          </Row>
        ))}
      <Divider />
    </Stack>
  );
}

export const BacktestResult = memo(function BacktestResult({
  rule,
  sensor,
  history,
}: BacktestResultProps): ReactElement {
  const { timeZone } = useController();
  const formatter = useFormatter();
  const { range, gaps } = history;
  const points = useMemo(() => downsampleHistory(history), [history]);
  const { runs, chartData } = useMemo(() => {
    const threshold = toHistoryThreshold(rule.threshold, sensor);
    const runs = runBacktest({ ...rule, threshold }, history, timeZone);
    const highlightedPeriods = mergeCloseRuns(runs, getTotalDurationMs([history.range]) / MAX_BAND_COUNT);
    return {
      runs,
      chartData: { quantity: sensor, range: history.range, points, threshold, highlightedPeriods },
    };
  }, [rule, sensor, history, points, timeZone]);

  const title = describeRunCount(runs.length);
  const formatTimestamp = (timeMs: number): string => formatter.formatTimestamp(timeMs, range.endMs);
  const formatEdge = (timeMs: number): string =>
    `${formatter.formatDate(timeMs)}, ${formatter.formatTime(timeMs)}`;
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between" gap="xs">
        <Text role="heading" weight="bold">
          {title}
        </Text>
        {runs.length > 0 && (
          <Text variant="caption" color="textMuted">{`${formatTotalDuration(runs)} in total`}</Text>
        )}
      </Row>
      <TimeSeriesChart
        isCompact
        data={chartData}
        formatter={formatter}
        accessibilityLabel={`Chart of ${sensor.label}. ${title}.`}
      />
      <Row justify="space-between" gap="md">
        <Text variant="caption" color="textMuted">
          {formatEdge(range.startMs)}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {formatEdge(range.endMs)}
        </Text>
      </Row>
      {gaps.length > 0 && (
        <Text variant="caption" color="warning">
          {`No readings for ${formatTotalDuration(gaps)}, so it may have run more often.`}
        </Text>
      )}
      {runs.length > 0 && <LatestRuns runs={runs} formatTimestamp={formatTimestamp} />}
    </Stack>
  );
});
