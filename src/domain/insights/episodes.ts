import type { History } from '../history/history';
import { findIndexRange } from '../history/series';
import { MINUTE_MS, type TimeRange } from '../time';
import { clipRanges } from '../timeRanges';
import type { Peak } from './event';
import { isLoggingDelay } from './gaps';

export const MIN_EPISODE_DURATION_MS = 10 * MINUTE_MS;
/** A return within the limit that lasts no longer than this does not end an episode. */
const MAX_RETURN_MS = 20 * MINUTE_MS;

export type Side = 'above' | 'below';

export interface LimitPeriod extends TimeRange {
  limit: number;
  /** Time within the limit of such a period does not count as a return. */
  isRamp?: boolean;
}

/** A stretch of time that a reading spent beyond a limit. */
export interface Episode extends TimeRange {
  peak: Peak;
  /** The greatest distance from the limit. */
  excess: number;
  /** Excludes the brief returns. */
  beyondLimitMs: number;
  isOngoing: boolean;
}

interface EpisodeOptions {
  range: TimeRange;
  side: Side;
  minDurationMs?: number;
}

/** `periods` must be sorted and disjoint. Samples outside them, or outside `range`, are ignored. */
export function findEpisodes(
  history: History,
  periods: LimitPeriod[],
  { range, side, minDurationMs = MIN_EPISODE_DURATION_MS }: EpisodeOptions,
): Episode[] {
  const { timesMs, values, durationsMs, gaps } = history;
  const sign = side === 'above' ? 1 : -1;
  const lastGap = gaps.at(-1);
  const endsInGap = lastGap?.endMs === history.range.endMs && !isLoggingDelay(lastGap, history.range);
  const episodes: Episode[] = [];
  let episode: Episode | undefined;
  let continuesUntilMs = -Infinity;

  for (const period of clipRanges(periods, range)) {
    if (period.isRamp && continuesUntilMs >= period.startMs) {
      continuesUntilMs = period.endMs + MAX_RETURN_MS;
    }
    const rampEndMs = period.isRamp ? period.endMs : 0;
    const [startIndex, endIndex] = findIndexRange(history, period);
    for (let index = startIndex; index < endIndex; index += 1) {
      const value = values[index] ?? 0;
      const excess = sign * (value - period.limit);
      if (excess <= 0) {
        continue;
      }
      const timeMs = timesMs[index] ?? 0;
      if (!episode || timeMs > continuesUntilMs) {
        const peak = { timeMs, value };
        episode = { startMs: timeMs, endMs: timeMs, peak, excess, beyondLimitMs: 0, isOngoing: false };
        episodes.push(episode);
      } else if (sign * value > sign * episode.peak.value) {
        episode.peak = { timeMs, value };
      }
      episode.excess = excess > episode.excess ? excess : episode.excess;
      const sampleEndMs = timeMs + (durationsMs[index] ?? 0);
      episode.endMs = sampleEndMs < range.endMs ? sampleEndMs : range.endMs;
      episode.beyondLimitMs += episode.endMs - timeMs;
      episode.isOngoing = index === values.length - 1 && !endsInGap;
      continuesUntilMs = (episode.endMs > rampEndMs ? episode.endMs : rampEndMs) + MAX_RETURN_MS;
    }
  }
  return episodes.filter(({ beyondLimitMs }) => beyondLimitMs >= minDurationMs);
}
