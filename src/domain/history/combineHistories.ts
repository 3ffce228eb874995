import type { Series } from './series';
import type { History } from './history';

type CombineValues = (firstValue: number, secondValue: number) => number;

function combineOnTimesOf(dense: History, sparse: History, combineValues: CombineValues): Series {
  const timesMs = new Float64Array(dense.timesMs.length);
  const values = new Float64Array(dense.timesMs.length);
  let count = 0;
  let nearestIndex = 0;
  const getDistanceMs = (sparseIndex: number, timeMs: number): number =>
    Math.abs((sparse.timesMs[sparseIndex] ?? Infinity) - timeMs);
  dense.timesMs.forEach((timeMs, index) => {
    while (getDistanceMs(nearestIndex + 1, timeMs) < getDistanceMs(nearestIndex, timeMs)) {
      nearestIndex += 1;
    }
    if (getDistanceMs(nearestIndex, timeMs) < sparse.medianIntervalMs) {
      timesMs[count] = timeMs;
      values[count] = combineValues(dense.values[index] ?? 0, sparse.values[nearestIndex] ?? 0);
      count += 1;
    }
  });
  return { timesMs: timesMs.subarray(0, count), values: values.subarray(0, count) };
}

/**
 * Combines each sample of the more frequently logged history with the nearest sample of the other.
 * A sample is dropped when the other history has none within its median interval.
 */
export function combineHistories(first: History, second: History, combineValues: CombineValues): Series {
  return first.medianIntervalMs <= second.medianIntervalMs
    ? combineOnTimesOf(first, second, combineValues)
    : combineOnTimesOf(second, first, (secondValue, firstValue) => combineValues(firstValue, secondValue));
}
