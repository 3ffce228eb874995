import type { ReactElement } from 'react';

import type { Reading } from '../../domain/reading';
import { MINUTE_MS, type TimeRange } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { useHistoryProblem, type HistoryProblem } from '../../state/history/useHistoryProblem';
import { useNow } from '../../state/useNow';
import { Notice } from '../../ui/Notice';
import type { ChartPeriod } from './chartPeriods';
import { describeMissingData } from './describeHistory';
import { HistoryCards } from './HistoryCards';
import { DownloadProgress, EmptyHistory, LoadingHistory, UnavailableHistory } from './HistoryPlaceholder';
import type { SensorChart } from './useSensorChart';

/** An open chart refreshes once a minute, so an older one dates from before the app was in the background. */
const MAX_CURRENT_AGE_MS = 3 * MINUTE_MS;

interface ProblemNoticeProps {
  problem: HistoryProblem;
  missingDataText: string;
  isChartCurrent: boolean;
}

function ProblemNotice({ problem, missingDataText, isChartCurrent }: ProblemNoticeProps): ReactElement {
  return (
    <Notice
      tone={isChartCurrent ? 'warning' : 'danger'}
      icon={problem.icon}
      title={isChartCurrent ? 'Part of the history didn’t load' : problem.title}
      message={problem.isDisconnected ? missingDataText : `${problem.cause} ${missingDataText}`}
      actions={[problem.action]}
    />
  );
}

interface HistorySectionProps {
  reading: Reading;
  period: ChartPeriod;
  chart: SensorChart;
  focusRange: TimeRange | undefined;
}

export function HistorySection({ reading, period, chart, focusRange }: HistorySectionProps): ReactElement {
  const { query, history, summary } = chart;
  const context = { reading, formatter: useFormatter(), nowMs: useNow(MINUTE_MS) };
  const problem = useHistoryProblem(query);
  const progress = query.isFetching ? query.progress : 0;

  if (summary?.statistics) {
    const isOld = 'durationMs' in period.span && context.nowMs - summary.range.endMs > MAX_CURRENT_AGE_MS;
    const isCurrent = history !== undefined && !isOld && !problem?.isDisconnected;
    const missingDataText = describeMissingData(summary, isCurrent, context);
    const isUpdating = !problem && missingDataText !== '';
    return (
      <>
        {problem && (
          <ProblemNotice problem={problem} missingDataText={missingDataText} isChartCurrent={isCurrent} />
        )}
        <HistoryCards
          summary={summary}
          context={context}
          periodPhrase={period.phrase}
          focusRange={focusRange}
          isCurrent={isCurrent}
          progress={
            isUpdating ? <DownloadProgress text={`${missingDataText} Updating…`} progress={progress} /> : null
          }
        />
      </>
    );
  }
  if (problem) {
    return <UnavailableHistory problem={problem} />;
  }
  if (!history) {
    return <LoadingHistory progress={progress} />;
  }
  return (
    <EmptyHistory periodPhrase={period.phrase} hasFaults={history.faultCount > 0} onRefresh={query.refresh} />
  );
}
