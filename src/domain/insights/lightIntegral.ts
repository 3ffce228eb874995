import { DateTime } from 'luxon';

import type { History } from '../history/history';
import { calculateStatistics } from '../history/statistics';
import { DAY_MS, MINUTE_MS, SECOND_MS, type TimeRange } from '../time';
import { measureOverlapMs } from '../timeRanges';

const DAY_COUNT = 7;
const MICROMOLES_PER_MOLE = 1e6;
const MAX_IGNORED_GAP_MS = 10 * MINUTE_MS;
/** A smaller sum would read as a day without light, though the light hours may be in the gaps. */
const MIN_PARTIAL_INTEGRAL = 0.1;

export interface LightIntegral extends TimeRange {
  /** In mol/m². Null without a sample, or when the range has gaps and only its dark hours were recorded. */
  value: number | null;
  /** Whether the range has gaps or has not ended, so that the true value may be higher. */
  isPartial: boolean;
}

export interface LightIntegrals {
  last24Hours: LightIntegral;
  /** The last seven calendar days, oldest first. */
  days: LightIntegral[];
}

function integrateLight(history: History, range: TimeRange): LightIntegral {
  const statistics = calculateStatistics(history, [range]);
  const value = statistics && (statistics.average * statistics.coveredMs) / SECOND_MS / MICROMOLES_PER_MOLE;
  const hasGaps = measureOverlapMs(range, history.gaps) > MAX_IGNORED_GAP_MS;
  return {
    ...range,
    value: hasGaps && (value ?? 0) < MIN_PARTIAL_INTEGRAL ? null : value,
    isPartial: hasGaps || range.endMs > history.range.endMs,
  };
}

/** `history` is PPFD in µmol/m²/s, and covers the last seven days. */
export function calculateLightIntegrals(history: History, timeZone: string): LightIntegrals {
  const { endMs } = history.range;
  const today = DateTime.fromMillis(endMs, { zone: timeZone });
  const getDayStartMs = (ageDays: number): number => today.minus({ days: ageDays }).startOf('day').toMillis();
  return {
    last24Hours: integrateLight(history, { startMs: endMs - DAY_MS, endMs }),
    days: Array.from({ length: DAY_COUNT }, (_, ageDays) =>
      integrateLight(history, { startMs: getDayStartMs(ageDays), endMs: getDayStartMs(ageDays - 1) }),
    ).reverse(),
  };
}
