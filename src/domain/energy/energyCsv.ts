import { createCsv, type CsvCell } from '../csv';
import type { Formatter } from '../formatter';
import { calculateCost } from './price';
import type { ChannelUsage, EnergySummary } from './summary';
import type { UsageEntry } from './usage';

function createRow(usage: ChannelUsage, entry: UsageEntry, energyPrice: number | null): CsvCell[] {
  const { date, kWh, runtimeMin, source } = entry;
  const assumption = source === 'estimated' ? usage.assumption : null;
  return [
    date,
    usage.channel ? usage.label : `${usage.label} (removed)`,
    runtimeMin,
    kWh,
    kWh === null || energyPrice === null ? null : calculateCost(kWh, energyPrice),
    source,
    assumption?.ratedWatts ?? null,
    assumption?.level ?? null,
  ];
}

/** Returns one row per date and channel, oldest first. An unknown figure is an empty cell. */
export function createEnergyCsv(
  { channels }: EnergySummary,
  { energyPrice, currency }: { energyPrice: number | null; currency: string },
  formatter: Formatter,
): string {
  const header = [
    'Date',
    'Channel',
    'Runtime (min)',
    'Energy (kWh)',
    `Cost (${currency})`,
    'Source',
    'Assumed power (W)',
    'Assumed level (%)',
  ];
  const rows = channels
    .flatMap((usage) => usage.entries.map((entry) => ({ usage, entry })))
    .sort((first, second) => Date.parse(first.entry.date) - Date.parse(second.entry.date))
    .map(({ usage, entry }) => createRow(usage, entry, energyPrice));
  return createCsv(header, rows, formatter);
}
