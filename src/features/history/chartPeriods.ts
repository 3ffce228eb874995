import { clampNumber } from '../../domain/number';
import { DAY_MS, HOUR_MS, type TimeRange } from '../../domain/time';
import type { HistorySpan } from '../../state/history/useHistories';

export interface ChartPeriod {
  label: string;
  /** Completes a sentence such as "No readings …". */
  phrase: string;
  span: HistorySpan;
}

export const DEFAULT_PERIOD: ChartPeriod = {
  label: '24 h',
  phrase: 'in the last 24 hours',
  span: { durationMs: DAY_MS },
};

export const RECENT_PERIODS: ChartPeriod[] = [
  { label: '1 h', phrase: 'in the last hour', span: { durationMs: HOUR_MS } },
  DEFAULT_PERIOD,
  { label: '7 d', phrase: 'in the last 7 days', span: { durationMs: 7 * DAY_MS } },
];

/** Returns a period that shows `focusRange` with what came before and after it. */
export function createEventPeriod({ startMs, endMs }: TimeRange): ChartPeriod {
  const marginMs = clampNumber(endMs - startMs, HOUR_MS, 6 * HOUR_MS);
  return {
    label: 'Event',
    phrase: 'around the event',
    span: { startMs: startMs - marginMs, endMs: endMs + marginMs },
  };
}
