import type { TimeRange } from '../time';

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Returns how much of `range` the disjoint `ranges` cover. */
export function measureOverlapMs(range: TimeRange, ranges: TimeRange[]): number {
  return ranges.reduce(
    (totalMs, { startMs, endMs }) =>
      totalMs + Math.max(0, Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)),
    0,
  );
}

/** Restricts each of `ranges` to `bounds`, and drops those outside. */
export function clipRanges<Range extends TimeRange>(ranges: Range[], bounds: TimeRange): Range[] {
  return ranges
    .filter(({ startMs, endMs }) => startMs < bounds.endMs && endMs > bounds.startMs)
    .map((range) => ({
      ...range,
      startMs: Math.max(range.startMs, bounds.startMs),
      endMs: Math.min(range.endMs, bounds.endMs),
    }));
}
