import type { TimeRange } from '../time';
import type { History } from './history';
import type { TargetPeriod } from './periods';
import { findIndexRange } from './series';

export interface Statistics {
  min: number;
  max: number;
  /** Time-weighted. */
  average: number;
  /** The time that the samples count for. It excludes gaps. */
  coveredMs: number;
}

export interface TimeInRange {
  inRangeMs: number;
  /** The time that has both a sample and a target. */
  scoredMs: number;
}

/** Returns the statistics of the samples taken within `periods`, or null when there are none. */
export function calculateStatistics(
  history: History,
  periods: TimeRange[] = [history.range],
): Statistics | null {
  const { values, durationsMs } = history;
  let min = Infinity;
  let max = -Infinity;
  let weightedSum = 0;
  let coveredMs = 0;
  for (const period of periods) {
    const [startIndex, endIndex] = findIndexRange(history, period);
    for (let index = startIndex; index < endIndex; index += 1) {
      const value = values[index] ?? 0;
      const durationMs = durationsMs[index] ?? 0;
      min = value < min ? value : min;
      max = value > max ? value : max;
      weightedSum += value * durationMs;
      coveredMs += durationMs;
    }
  }
  return coveredMs === 0 ? null : { min, max, average: weightedSum / coveredMs, coveredMs };
}

/** Compares each sample with the target of the period in which it was taken. */
export function calculateTimeInRange(history: History, periods: TargetPeriod[]): TimeInRange {
  const { values, durationsMs } = history;
  let inRangeMs = 0;
  let scoredMs = 0;
  for (const period of periods) {
    const { min, max } = period.target;
    const [startIndex, endIndex] = findIndexRange(history, period);
    for (let index = startIndex; index < endIndex; index += 1) {
      const value = values[index] ?? 0;
      const durationMs = durationsMs[index] ?? 0;
      inRangeMs += value >= min && value <= max ? durationMs : 0;
      scoredMs += durationMs;
    }
  }
  return { inRangeMs, scoredMs };
}

/** Returns a whole percentage that is 100 only when no time was out of range, or null when none was scored. */
export function getInRangePercent({ inRangeMs, scoredMs }: TimeInRange): number | null {
  if (scoredMs === 0) {
    return null;
  }
  return Math.min(Math.round((100 * inRangeMs) / scoredMs), inRangeMs < scoredMs ? 99 : 100);
}
