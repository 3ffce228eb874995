import { getTargetPeriods, type DayNightPeriod } from '../history/periods';
import { calculateTimeInRange, getInRangePercent, type TimeInRange } from '../history/statistics';
import type { ProfileDraft } from '../profiles/profile';
import type { Reading } from '../reading';
import type { RecordedReading } from './event';

export interface Score {
  reading: Reading;
  day: TimeInRange;
  night: TimeInRange;
}

export function scoreReading(
  { reading, history }: RecordedReading,
  periods: DayNightPeriod[],
  profile: ProfileDraft,
): Score {
  const targetPeriods = getTargetPeriods(periods, reading.type, profile);
  const scorePeriods = (isDay: boolean): TimeInRange =>
    calculateTimeInRange(
      history,
      targetPeriods.filter((period) => period.isDay === isDay),
    );
  return { reading, day: scorePeriods(true), night: scorePeriods(false) };
}

/** Returns the share of all scored time that was in range, or null when none was scored. */
export function getTotalPercent(scores: Score[]): number | null {
  const total = { inRangeMs: 0, scoredMs: 0 };
  for (const { day, night } of scores) {
    total.inRangeMs += day.inRangeMs + night.inRangeMs;
    total.scoredMs += day.scoredMs + night.scoredMs;
  }
  return getInRangePercent(total);
}
