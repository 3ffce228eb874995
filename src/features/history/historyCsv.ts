import { createCsv } from '../../domain/csv';
import type { Formatter } from '../../domain/formatter';
import type { History } from '../../domain/history/history';
import { roundTo } from '../../domain/number';
import type { Reading } from '../../domain/reading';

/** Removes the floating-point noise of a unit conversion, and keeps any real sensor's precision. */
const DECIMAL_COUNT = 6;

/** Returns every valid sample, in the unit that the screen shows. */
export function createHistoryCsv(
  reading: Reading,
  { timesMs, values }: History,
  formatter: Formatter,
): string {
  const name = reading.calculatedFrom ? `${reading.label}, calculated` : reading.label;
  const unit = formatter.formatUnit(reading);
  const rows = Array.from(values, (value, index) => [
    new Date(timesMs[index] ?? 0).toISOString(),
    roundTo(formatter.toDisplayValue(reading.type, value), DECIMAL_COUNT),
  ]);
  return createCsv(['Time (UTC)', unit === '' ? name : `${name} (${unit})`], rows);
}
