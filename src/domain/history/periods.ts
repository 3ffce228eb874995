import { getLightWindows } from '../profiles/lightSchedule';
import type { ProfileDraft } from '../profiles/profile';
import { getTargetRange, type TargetRange } from '../profiles/targets';
import type { SensorType } from '../sensor';
import type { TimeRange } from '../time';
import { getWindowPeriods } from '../timeWindow';

export interface DayNightPeriod extends TimeRange {
  isDay: boolean;
}

export interface TargetPeriod extends DayNightPeriod {
  target: TargetRange;
}

/** What history is compared with. */
export interface ScoringBasis {
  profile: ProfileDraft;
  timeZone: string;
  /** Earlier history is not scored. Null when the phone has seen no change. */
  targetsChangedAtMs: number | null;
}

/** Splits the scored part of `range` into consecutive day and night periods. */
export function getDayNightPeriods(range: TimeRange, basis: ScoringBasis): DayNightPeriod[] {
  const { profile, timeZone, targetsChangedAtMs } = basis;
  const scoredRange = { ...range, startMs: Math.max(range.startMs, targetsChangedAtMs ?? -Infinity) };
  const periods: DayNightPeriod[] = [];
  let nightStartMs = scoredRange.startMs;
  for (const day of getWindowPeriods(getLightWindows(profile.lightSchedule), scoredRange, timeZone)) {
    periods.push({ startMs: nightStartMs, endMs: day.startMs, isDay: false }, { ...day, isDay: true });
    nightStartMs = day.endMs;
  }
  periods.push({ startMs: nightStartMs, endMs: range.endMs, isDay: false });
  return periods.filter(({ startMs, endMs }) => startMs < endMs);
}

/** Returns those of `periods` in which `profile` has a target for `type`. */
export function getTargetPeriods(
  periods: DayNightPeriod[],
  type: SensorType,
  profile: ProfileDraft,
): TargetPeriod[] {
  return periods.flatMap((period) => {
    const target = getTargetRange(type, profile, period.isDay);
    return target ? [{ ...period, target }] : [];
  });
}
