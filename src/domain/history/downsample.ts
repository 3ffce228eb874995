import { getDurationMs } from '../timeRanges';
import type { History } from './history';
import { findFirstIndexFrom } from './series';

/** A null value breaks the line. */
export type ChartPoint = [timeMs: number, value: number | null];

type Segment = [startIndex: number, endIndex: number];

const MAX_POINT_COUNT = 1000;
/** Beyond this many gaps, the shorter ones are under 1 % of the chart's width and are not drawn. */
const MAX_BREAK_COUNT = 100;
/** A segment's break, its first and last sample, and the two extremes of its partial bucket. */
const EXTRA_POINTS_PER_SEGMENT = 5;

/** Splits the samples at the `maxBreakCount` longest gaps. */
function splitAtGaps({ timesMs, gaps }: History, maxBreakCount: number): Segment[] {
  const breakIndices = [...gaps]
    .sort((a, b) => getDurationMs(b) - getDurationMs(a))
    .map(({ endMs }) => findFirstIndexFrom(timesMs, endMs))
    .filter((index) => index > 0 && index < timesMs.length)
    .slice(0, maxBreakCount)
    .sort((a, b) => a - b);
  return [0, ...breakIndices].map((startIndex, index) => [startIndex, breakIndices[index] ?? timesMs.length]);
}

/** Returns the sorted indices of the segment's ends and of each bucket's minimum and maximum. */
function selectIndices(values: Float64Array, [startIndex, endIndex]: Segment, bucketSize: number): number[] {
  const indices = new Set([startIndex, endIndex - 1]);
  for (let bucketStart = startIndex; bucketStart < endIndex; bucketStart += bucketSize) {
    const bucketEnd = Math.min(bucketStart + bucketSize, endIndex);
    let minIndex = bucketStart;
    let maxIndex = bucketStart;
    for (let index = bucketStart + 1; index < bucketEnd; index += 1) {
      const value = values[index] ?? 0;
      minIndex = value < (values[minIndex] ?? 0) ? index : minIndex;
      maxIndex = value > (values[maxIndex] ?? 0) ? index : maxIndex;
    }
    indices.add(minIndex).add(maxIndex);
  }
  return [...indices].sort((a, b) => a - b);
}

/** Returns at most 1,000 points, breaks included. Every point is a real sample, and peaks are kept. */
export function downsampleHistory(history: History): ChartPoint[] {
  const { timesMs, values, gaps, medianIntervalMs } = history;
  if (values.length === 0) {
    return [];
  }
  const fitsWhole = values.length + gaps.length <= MAX_POINT_COUNT;
  const segments = splitAtGaps(history, fitsWhole ? gaps.length : MAX_BREAK_COUNT);
  const bucketCount = (MAX_POINT_COUNT - EXTRA_POINTS_PER_SEGMENT * segments.length) / 2;
  const bucketSize = fitsWhole ? 1 : Math.ceil(values.length / bucketCount);
  return segments.flatMap((segment) => {
    const points = selectIndices(values, segment, bucketSize).map<ChartPoint>((index) => [
      timesMs[index] ?? 0,
      values[index] ?? 0,
    ]);
    const [, endIndex] = segment;
    if (endIndex < values.length) {
      points.push([(timesMs[endIndex - 1] ?? 0) + medianIntervalMs, null]);
    }
    return points;
  });
}
