import { IANAZone } from 'luxon';

import { MINUTE_MS, MINUTES_PER_DAY } from '../../src/domain/time';

// UTC offsets change only at multiples of this interval.
const OFFSET_CACHE_INTERVAL_MS = 30 * MINUTE_MS;

/** Wall-clock time with a cached UTC offset, because a luxon call costs more than a simulation step. */
export interface WallClock {
  timeZone: string;
  getMinuteOfDay(epochMs: number): number;
  /** Returns the local date as days since 1970-01-01. */
  getEpochDay(epochMs: number): number;
}

export function createWallClock(timeZone: string): WallClock {
  const zone = IANAZone.create(timeZone);
  if (!zone.isValid) {
    throw new Error(`timeZone "${timeZone}" is not an IANA time zone.`);
  }
  let cachedIntervalIndex = NaN;
  let offsetMin = 0;

  function getLocalMinutes(epochMs: number): number {
    const intervalIndex = Math.floor(epochMs / OFFSET_CACHE_INTERVAL_MS);
    if (intervalIndex !== cachedIntervalIndex) {
      cachedIntervalIndex = intervalIndex;
      offsetMin = zone.offset(epochMs);
    }
    return Math.floor(epochMs / MINUTE_MS) + offsetMin;
  }

  const getEpochDay = (epochMs: number): number => Math.floor(getLocalMinutes(epochMs) / MINUTES_PER_DAY);
  return {
    timeZone,
    getEpochDay,
    getMinuteOfDay: (epochMs) => getLocalMinutes(epochMs) - getEpochDay(epochMs) * MINUTES_PER_DAY,
  };
}
