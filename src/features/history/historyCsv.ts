import { createCsv } from '../../domain/csv';
import type { Formatter } from '../../domain/formatter';
import type { History } from '../../domain/history/history';
import type { Reading } from '../../domain/reading';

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
    formatter.toDisplayValue(reading.type, value),
  ]);
  return createCsv(['Time (UTC)', unit === '' ? name : `${name} (${unit})`], rows, formatter);
}
