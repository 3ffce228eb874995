import type { Series } from '../../src/domain/history/series';
import { MINUTE_MS } from '../../src/domain/time';

/** Builds a series from `[minute, value]` pairs. Minutes count from the epoch. */
export function createSeries(samples: [minute: number, value: number][]): Series {
  return {
    timesMs: Float64Array.from(samples, ([minute]) => minute * MINUTE_MS),
    values: Float64Array.from(samples, ([, value]) => value),
  };
}

export function createRegularSeries(values: number[], intervalMin = 1): Series {
  return createSeries(values.map((value, index) => [index * intervalMin, value]));
}

export function createMinuteRange(startMinute: number, endMinute: number) {
  return { startMs: startMinute * MINUTE_MS, endMs: endMinute * MINUTE_MS };
}
