import type { ReactElement, ReactNode } from 'react';

import { formatAge } from '../../domain/formatter';
import type { HistorySummary } from '../../domain/history/summary';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS, type TimeRange } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { useNow } from '../../state/useNow';
import { Notice } from '../../ui/Notice';
import type { ChartPeriod } from './chartPeriods';
import { describeRange, type DescriptionContext } from './describeHistory';
import { HistoryCards } from './HistoryCards';
import { DownloadProgress, EmptyHistory, LoadingHistory, UnavailableHistory } from './HistoryPlaceholder';
import { useHistoryProblem, type HistoryProblem } from './useHistoryProblem';
import type { SensorChart } from './useSensorChart';

interface ChartStatusProps {
  summary: HistorySummary;
  problem: HistoryProblem | null;
  progress: number;
  isCurrent: boolean;
  context: DescriptionContext;
}

function describeAge({ range }: HistorySummary, { formatter, nowMs }: DescriptionContext): string {
  const ageMs = nowMs - range.endMs;
  const time = formatter.formatTimestamp(range.endMs, nowMs);
  return `This chart ends at ${time}${ageMs < MINUTE_MS ? '' : `, ${formatAge(ageMs)}`}.`;
}

/** Says why a drawn chart is old or incomplete. Renders nothing when it is neither. */
function ChartStatus({ summary, problem, progress, isCurrent, context }: ChartStatusProps): ReactNode {
  const missingText = summary.missingRanges.map((range) => describeRange(range, context)).join(' and ');
  const missingSentence = missingText === '' ? '' : `Readings ${missingText} are missing.`;
  if (isCurrent && missingSentence === '') {
    return null;
  }
  const description = isCurrent
    ? missingSentence
    : `${describeAge(summary, context)} ${missingSentence}`.trim();
  if (!problem) {
    return <DownloadProgress text={`${description} Updating…`} progress={progress} />;
  }
  return (
    <Notice
      tone={isCurrent ? 'warning' : 'danger'}
      icon={problem.icon}
      title={isCurrent ? 'Part of the history didn’t load' : problem.title}
      message={problem.isDisconnected ? description : `${problem.cause} ${description}`}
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
    const isCurrent = history !== undefined && !problem?.isDisconnected;
    return (
      <>
        <ChartStatus
          summary={summary}
          problem={problem}
          progress={progress}
          isCurrent={isCurrent}
          context={context}
        />
        <HistoryCards
          summary={summary}
          context={context}
          periodPhrase={period.phrase}
          focusRange={focusRange}
          isCurrent={isCurrent}
        />
      </>
    );
  }
  if (problem) {
    return <UnavailableHistory problem={problem} />;
  }
  if (!history) {
    return <LoadingHistory text={`Loading the readings ${period.phrase}…`} progress={progress} />;
  }
  return (
    <EmptyHistory periodPhrase={period.phrase} hasFaults={history.faultCount > 0} onRefresh={query.refresh} />
  );
}
