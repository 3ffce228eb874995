import { getVerdict, type Report } from '../../domain/insights/report';
import { getTotalPercent } from '../../domain/insights/scores';
import { describePeriod, describeScoredPeriod, type ReportContext } from './describeReport';
import { describeDay } from './describeTime';
import { EVENT_APPEARANCE } from './eventAppearance';

export interface SummaryText {
  /** Shown in bold, before `detail`. */
  headline: string;
  detail: string;
}

export function describeSummary(report: Report, context: ReportContext): SummaryText {
  // The summary has one line, and its absence is over a day long, so it omits the time of day.
  const period =
    context.isCurrent && context.period === 'sinceVisit'
      ? `since ${describeDay(report.range.startMs, context)}`
      : describePeriod(report, context);
  const [worstGroup, ...otherGroups] = report.groups;
  if (worstGroup) {
    return {
      headline: EVENT_APPEARANCE[worstGroup.events[0].kind].title,
      detail: otherGroups.length > 0 ? `+${otherGroups.length} more ${period}` : period,
    };
  }
  if (report.missingRanges.length > 0) {
    return { headline: 'Couldn’t check', detail: `everything ${period}` };
  }
  switch (getVerdict(report)) {
    case 'allClear':
      return {
        headline: `In range ${getTotalPercent(report.scores)} %`,
        detail: describeScoredPeriod(report, context).replace(/^in /, 'of '),
      };
    case 'notScored':
      return report.profileName === null
        ? { headline: 'No targets', detail: 'to compare the history with' }
        : { headline: 'Too early', detail: 'to judge the new targets' };
    case 'noReadings':
      return { headline: 'No readings', detail: period };
    default:
      return { headline: 'Readings missing', detail: period };
  }
}
