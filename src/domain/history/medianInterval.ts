import { MINUTE_MS } from '../time';

/** Assumed for a series with fewer than two samples. */
const DEFAULT_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the lower median of the intervals between consecutive `timesMs`. */
export function calculateMedianInterval(timesMs: Float64Array): number {
  // A logger produces few distinct intervals, so counting them is faster than sorting them all.
  const countsByInterval = new Map<number, number>();
  for (let index = 1; index < timesMs.length; index += 1) {
    const intervalMs = (timesMs[index] ?? 0) - (timesMs[index - 1] ?? 0);
    countsByInterval.set(intervalMs, (countsByInterval.get(intervalMs) ?? 0) + 1);
  }
  let remainingCount = (timesMs.length - 1) / 2;
  for (const [intervalMs, count] of [...countsByInterval].sort(([a], [b]) => a - b)) {
    remainingCount -= count;
    if (remainingCount <= 0) {
      return intervalMs;
    }
  }
  return DEFAULT_INTERVAL_MS;
}
