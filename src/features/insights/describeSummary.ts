import type { EventGroup } from '../../domain/insights/eventGroups';
import { getVerdict, type Report } from '../../domain/insights/report';
import { getTotalPercent } from '../../domain/insights/scores';
import { describePeriod, describeScoredPeriod, type ReportContext } from './describeReport';
import { describeDay, describeRepeats, describeTime } from './describeTime';
import { EVENT_APPEARANCE } from './eventAppearance';

export interface SummaryText {
  /** Shown in bold, before `detail`. */
  headline: string;
  detail: string;
}

/** The summary has one line, and covers an absence only when that is over a day, so it omits the time of day. */
function describeShortPeriod(report: Report, context: ReportContext): string {
  return context.isCurrent && context.period === 'sinceVisit'
    ? `since ${describeDay(report.range.startMs, context)}`
    : describePeriod(report, context);
}

/** The period alone would read as the duration of the event, as in "Too warm since Sunday". */
function describeOccurrences(events: EventGroup['events'], period: string, context: ReportContext): string {
  if (events.length > 1) {
    const startTimesMs = events.map(({ startMs }) => startMs);
    return `${describeRepeats(startTimesMs, context.formatter.options.timeZone)} ${period}`;
  }
  const startTime = describeTime(events[0].startMs, context);
  return context.isCurrent ? startTime : `${startTime}, checked ${period}`;
}

export function describeSummary(report: Report, context: ReportContext): SummaryText {
  const period = describeShortPeriod(report, context);
  const [worstGroup, ...otherGroups] = report.groups;
  if (worstGroup) {
    return {
      headline: EVENT_APPEARANCE[worstGroup.events[0].kind].title,
      detail:
        otherGroups.length > 0
          ? `+${otherGroups.length} more ${period}`
          : describeOccurrences(worstGroup.events, period, context),
    };
  }
  if (report.missingRanges.length > 0) {
    return { headline: 'Couldn’t check', detail: `everything ${period}` };
  }
  switch (getVerdict(report)) {
    case 'allClear':
      return {
        headline: `In range ${getTotalPercent(report.scores)} %`,
        detail:
          report.scoredFromMs === null
            ? period.replace(/^in /, 'of ')
            : describeScoredPeriod(report, context),
      };
    case 'noTargets':
      return { headline: 'No targets', detail: 'to compare the history with' };
    case 'tooEarly':
      return { headline: 'Too early', detail: 'to judge the new targets' };
    case 'noReadings':
      return { headline: 'No history', detail: period };
    default:
      return { headline: 'Readings missing', detail: period };
  }
}
