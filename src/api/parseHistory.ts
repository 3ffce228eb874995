import type { Series } from '../domain/history/series';
import { convertToCelsius } from '../domain/temperature';
import type { TimeRange } from '../domain/time';
import { isBoundedNumber } from './limits';

interface ParseHistoryOptions {
  /** On the phone's clock. */
  range: TimeRange;
  clockOffsetMs: number;
  reportsFahrenheit: boolean;
}

interface HistoryPoint {
  t: string;
  value: number;
}

// Bound once, which saves two lookups per point.
const isValidValue = isBoundedNumber;
const parseDate = Date.parse;

const TIMESTAMP_WITHOUT_ZONE_PATTERN = /[T ][\d:.]+$/;

function isHistoryPoint(point: unknown): point is HistoryPoint {
  const candidate = point as Partial<HistoryPoint> | null | undefined;
  return typeof candidate?.t === 'string' && isValidValue(candidate.value);
}

/** Returns NaN for invalid text. A timestamp without a zone is UTC. */
function parseTimestamp(text: string): number {
  const hasZone = text.endsWith('Z') || !TIMESTAMP_WITHOUT_ZONE_PATTERN.test(text);
  return parseDate(hasZone ? text : `${text}Z`);
}

/** Of samples with the same time, the last one wins. */
function sortAndDeduplicate({ timesMs, values }: Series): Series {
  const valuesByTime = new Map<number, number>();
  timesMs.forEach((timeMs, index) => valuesByTime.set(timeMs, values[index] ?? 0));
  const sortedTimesMs = Float64Array.from(valuesByTime.keys()).sort();
  return { timesMs: sortedTimesMs, values: sortedTimesMs.map((timeMs) => valuesByTime.get(timeMs) ?? 0) };
}

/**
 * Returns the valid points of `body` within `range`, in °C for a temperature, or null when `body` is not
 * an array. It uses a type guard and `Date.parse`, because yup and luxon are 20 times slower per point.
 */
export function parseHistory(body: unknown, options: ParseHistoryOptions): Series | null {
  if (!Array.isArray(body)) {
    return null;
  }
  const { range, clockOffsetMs, reportsFahrenheit } = options;
  const timesMs = new Float64Array(body.length);
  const values = new Float64Array(body.length);
  let count = 0;
  let isStrictlyIncreasing = true;
  for (const point of body) {
    if (!isHistoryPoint(point)) {
      continue;
    }
    const timeMs = parseTimestamp(point.t) + clockOffsetMs;
    if (timeMs >= range.startMs && timeMs < range.endMs) {
      isStrictlyIncreasing &&= count === 0 || timeMs > (timesMs[count - 1] ?? 0);
      timesMs[count] = timeMs;
      values[count] = reportsFahrenheit ? convertToCelsius(point.value, 'F') : point.value;
      count += 1;
    }
  }
  const series = { timesMs: timesMs.slice(0, count), values: values.slice(0, count) };
  return isStrictlyIncreasing ? series : sortAndDeduplicate(series);
}
