import type { TimeRange } from '../time';

/** Samples as parallel arrays, sorted by strictly increasing time. Every value is finite. */
export interface Series {
  timesMs: Float64Array;
  values: Float64Array;
}

/** Returns the index of the first time at or after `timeMs`, or the length of `timesMs` if there is none. */
export function findFirstIndexFrom(timesMs: ArrayLike<number>, timeMs: number): number {
  let low = 0;
  let high = timesMs.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((timesMs[middle] ?? 0) < timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the half-open interval of indices whose times are within `range`. */
export function findIndexRange({ timesMs }: Series, range: TimeRange): [number, number] {
  return [findFirstIndexFrom(timesMs, range.startMs), findFirstIndexFrom(timesMs, range.endMs)];
}

/** Returns the samples within `range`. The result shares memory with `series`. */
export function sliceSeries(series: Series, range: TimeRange): Series {
  const [startIndex, endIndex] = findIndexRange(series, range);
  return {
    timesMs: series.timesMs.subarray(startIndex, endIndex),
    values: series.values.subarray(startIndex, endIndex),
  };
}

/** Concatenates `parts`, which must be in time order and must not overlap. */
export function joinSeries(parts: Series[]): Series {
  const length = parts.reduce((total, part) => total + part.timesMs.length, 0);
  const joined = { timesMs: new Float64Array(length), values: new Float64Array(length) };
  let offset = 0;
  for (const { timesMs, values } of parts) {
    joined.timesMs.set(timesMs, offset);
    joined.values.set(values, offset);
    offset += timesMs.length;
  }
  return joined;
}
