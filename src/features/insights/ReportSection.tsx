import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Report } from '../../domain/insights/report';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import type { HistoryQuery } from '../../state/history/useHistories';
import { useHistoryProblem, type HistoryProblem } from '../../state/history/useHistoryProblem';
import type { ReportPeriod } from '../../state/insights/reportPeriods';
import { useIsCurrent, useReport } from '../../state/insights/useReport';
import { useNow } from '../../state/useNow';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { describeRanges, describeSensorGaps, listReportNotes, type ReportContext } from './describeReport';
import { describeTime } from './describeTime';
import { Footnote } from './Footnote';
import { ProfileNotice } from './ProfileNotice';
import { TimeInRangeCard } from './TimeInRangeCard';
import { VerdictCard } from './VerdictCard';

function LoadingProgress({ query }: { query: HistoryQuery }): ReactElement {
  return (
    <Stack gap="sm">
      <ProgressBar label="Loading report" progress={query.isFetching ? query.progress : 0} />
      <Text variant="caption" color="textMuted">
        Reading the controller’s history…
      </Text>
    </Stack>
  );
}

interface ReportStatusProps {
  report: Report;
  query: HistoryQuery;
  problem: HistoryProblem | null;
  context: ReportContext;
}

/** Says why a shown report is old or incomplete. */
function ReportStatus({ report, query, problem, context }: ReportStatusProps): ReactNode {
  if (problem?.isDisconnected) {
    const message = `This report ends ${describeTime(report.range.endMs, context)}.`;
    return <Notice tone="danger" {...problem} message={message} actions={[problem.action]} />;
  }
  const isComplete = report.missingRanges.length === 0;
  if (problem && !isComplete) {
    return (
      <Notice
        tone="warning"
        title="Part of the history didn’t load"
        message={`${problem.cause} Readings are missing ${describeRanges(report.missingRanges, context)}.`}
        actions={[problem.action]}
      />
    );
  }
  return !(context.isCurrent && isComplete) && <LoadingProgress query={query} />;
}

interface ReportSectionProps {
  readings: Reading[];
  query: HistoryQuery;
  period: ReportPeriod;
}

export function ReportSection({ readings, query, period }: ReportSectionProps): ReactElement {
  const report = useReport(readings, query.data);
  const problem = useHistoryProblem(query);
  const nowMs = useNow(MINUTE_MS);
  const isCurrent = useIsCurrent(report?.range.endMs, nowMs);
  const context = { formatter: useFormatter(), nowMs, period, isCurrent };

  if (report && (report.hasSamples || !query.data?.failure)) {
    const notes = listReportNotes(report, readings, context);
    return (
      <>
        <ReportStatus report={report} query={query} problem={problem} context={context} />
        <VerdictCard report={report} context={context} />
        {report.hasSamples && report.sensorGaps.length > 0 && (
          <Notice title="Missing readings" message={describeSensorGaps(report.sensorGaps, context)} />
        )}
        <ProfileNotice />
        <TimeInRangeCard scores={report.scores} isCurrent={isCurrent} />
        {notes.length > 0 && <Footnote text={notes.join(' ')} />}
      </>
    );
  }
  if (problem) {
    return (
      <Card>
        <EmptyState color="danger" {...problem} message={problem.cause} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <Skeleton height={120} style={styles.skeleton} />
        <LoadingProgress query={query} />
      </Card>
      <Skeleton height={200} />
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { borderRadius: radius.field } });
