import { getPlausibleRange, type SensorType } from '../sensor';
import type { TimeRange } from '../time';
import { calculateMedianInterval } from './medianInterval';
import { sliceSeries, type Series } from './series';

const GAP_INTERVAL_FACTOR = 3;

/** The valid samples of one reading within `range`. */
export interface History extends Series {
  range: TimeRange;
  /** The time that each sample counts for: until the next one, or the median interval before a gap or the end. */
  durationsMs: Float64Array;
  medianIntervalMs: number;
  /** Sorted. Includes gaps at both edges of `range`; without samples, the whole range is a gap. */
  gaps: TimeRange[];
  /** The number of samples that were removed as sensor faults. */
  faultCount: number;
}

function removeFaults({ timesMs, values }: Series, type: SensorType): Series {
  const { min, max } = getPlausibleRange(type);
  const validTimesMs = new Float64Array(timesMs.length);
  const validValues = new Float64Array(timesMs.length);
  let count = 0;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? 0;
    if (value >= min && value <= max) {
      validTimesMs[count] = timesMs[index] ?? 0;
      validValues[count] = value;
      count += 1;
    }
  }
  return { timesMs: validTimesMs.subarray(0, count), values: validValues.subarray(0, count) };
}

function measureCoverage(
  timesMs: Float64Array,
  range: TimeRange,
  medianIntervalMs: number,
): Pick<History, 'durationsMs' | 'gaps'> {
  const maxIntervalMs = GAP_INTERVAL_FACTOR * medianIntervalMs;
  const durationsMs = new Float64Array(timesMs.length).fill(medianIntervalMs);
  const firstTimeMs = timesMs[0];
  if (firstTimeMs === undefined) {
    return { durationsMs, gaps: [range] };
  }
  const gaps: TimeRange[] = [];
  if (firstTimeMs - range.startMs > maxIntervalMs) {
    gaps.push({ startMs: range.startMs, endMs: firstTimeMs });
  }
  for (let index = 0; index < timesMs.length; index += 1) {
    const timeMs = timesMs[index] ?? 0;
    const isLast = index === timesMs.length - 1;
    const nextTimeMs = isLast ? range.endMs : (timesMs[index + 1] ?? 0);
    if (nextTimeMs - timeMs > maxIntervalMs) {
      gaps.push({ startMs: timeMs + medianIntervalMs, endMs: nextTimeMs });
    } else if (!isLast) {
      durationsMs[index] = nextTimeMs - timeMs;
    }
  }
  return { durationsMs, gaps };
}

/** Restricts `series` to `range`, removes the sensor faults of `type`, and finds the gaps. */
export function createHistory(series: Series, type: SensorType, range: TimeRange): History {
  const samples = sliceSeries(series, range);
  // Faults are logged at the same rate as valid samples, so they count toward the median.
  const medianIntervalMs = calculateMedianInterval(samples.timesMs);
  const validSamples = removeFaults(samples, type);
  return {
    ...validSamples,
    ...measureCoverage(validSamples.timesMs, range, medianIntervalMs),
    range,
    medianIntervalMs,
    faultCount: samples.values.length - validSamples.values.length,
  };
}
