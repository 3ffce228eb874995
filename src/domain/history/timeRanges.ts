import type { TimeRange } from '../time';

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
