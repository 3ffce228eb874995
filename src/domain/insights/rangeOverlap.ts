import type { TimeRange } from '../time';

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Returns the index of the first range that `isReached` accepts. It must accept every later one too. */
function findFirstIndex(ranges: TimeRange[], isReached: (range: TimeRange) => boolean): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const range = ranges[middle];
    if (range && isReached(range)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns those of the sorted, disjoint `ranges` that overlap `bounds`. */
function findOverlappingRanges<Range extends TimeRange>(ranges: Range[], bounds: TimeRange): Range[] {
  return ranges.slice(
    findFirstIndex(ranges, ({ endMs }) => endMs > bounds.startMs),
    findFirstIndex(ranges, ({ startMs }) => startMs >= bounds.endMs),
  );
}

/** Restricts the sorted, disjoint `ranges` to `bounds`, and drops those outside. */
export function clipRanges<Range extends TimeRange>(ranges: Range[], bounds: TimeRange): Range[] {
  return findOverlappingRanges(ranges, bounds).map((range) =>
    range.startMs >= bounds.startMs && range.endMs <= bounds.endMs
      ? range
      : {
          ...range,
          startMs: Math.max(range.startMs, bounds.startMs),
          endMs: Math.min(range.endMs, bounds.endMs),
        },
  );
}

/** Returns how much of `range` the sorted, disjoint `ranges` cover. */
export function measureOverlapMs(range: TimeRange, ranges: TimeRange[]): number {
  return clipRanges(ranges, range).reduce((totalMs, overlap) => totalMs + getDurationMs(overlap), 0);
}
