import type { TimeRange } from './time';

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getTotalDurationMs(ranges: TimeRange[]): number {
  return ranges.reduce((totalMs, range) => totalMs + getDurationMs(range), 0);
}

/** Returns the union of `ranges` as sorted, disjoint, non-empty ranges. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort((a, b) => a.startMs - b.startMs)) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else if (startMs < endMs) {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
}

/** Returns the parts of `ranges` that none of `excludedRanges` covers. */
export function subtractRanges(ranges: TimeRange[], excludedRanges: TimeRange[]): TimeRange[] {
  return excludedRanges.reduce(
    (remainingRanges, excluded) =>
      remainingRanges
        .flatMap(({ startMs, endMs }) => [
          { startMs, endMs: Math.min(endMs, excluded.startMs) },
          { startMs: Math.max(startMs, excluded.endMs), endMs },
        ])
        .filter(({ startMs, endMs }) => startMs < endMs),
    ranges,
  );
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
  return getTotalDurationMs(clipRanges(ranges, range));
}
