import type { Visit } from '../../domain/insights/visit';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import type { HistorySpan } from '../history/useHistories';

/** History is loaded from this long before a report, to tell a power cut from the start of the record. */
export const LEAD_IN_MS = HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

export type ReportPeriod = 'sinceVisit' | 'day' | 'week';

function getAbsenceMs(visit: Visit | undefined): number {
  return visit ? visit.startedAtMs - (visit.previousVisitAtMs ?? visit.startedAtMs) : 0;
}

export function listReportPeriods(visit: Visit | undefined): ReportPeriod[] {
  return getAbsenceMs(visit) > 0 ? ['sinceVisit', 'day', 'week'] : ['day', 'week'];
}

/** Covers the whole absence, and at least 24 h. */
export function getDefaultPeriod(visit: Visit | undefined): ReportPeriod {
  return getAbsenceMs(visit) > DAY_MS ? 'sinceVisit' : 'day';
}

/** Returns `week` once the previous visit is more than 7 d ago, because that is the longest report. */
export function limitPeriod(period: ReportPeriod, visit: Visit | undefined, nowMs: number): ReportPeriod {
  return period === 'sinceVisit' && nowMs - (visit?.previousVisitAtMs ?? nowMs) > WEEK_MS ? 'week' : period;
}

/** Returns the span to load for `period`, lead-in included. */
export function getHistorySpan(period: ReportPeriod, visit: Visit | undefined): HistorySpan {
  const previousVisitAtMs = visit?.previousVisitAtMs ?? null;
  if (period === 'sinceVisit' && previousVisitAtMs !== null) {
    return { startMs: previousVisitAtMs - LEAD_IN_MS };
  }
  return { durationMs: (period === 'week' ? WEEK_MS : DAY_MS) + LEAD_IN_MS };
}
