import type { ChartPoint } from '../../domain/history/downsample';

/** Returns the sample nearest to `timeMs`, or `[timeMs, null]` in a gap more than `toleranceMs` from any. */
export function findScrubPoint(points: ChartPoint[], timeMs: number, toleranceMs: number): ChartPoint {
  const samples = points.filter(([, value]) => value !== null);
  const getDistanceMs = (point: ChartPoint | undefined): number =>
    Math.abs((point?.[0] ?? Infinity) - timeMs);
  const nearest = samples.reduce<ChartPoint | undefined>(
    (best, point) => (getDistanceMs(point) < getDistanceMs(best) ? point : best),
    undefined,
  );
  const nextIndex = points.findIndex(([pointMs]) => pointMs > timeMs);
  const isInGap = points[nextIndex - 1]?.[1] === null;
  return nearest && (!isInGap || getDistanceMs(nearest) <= toleranceMs) ? nearest : [timeMs, null];
}
