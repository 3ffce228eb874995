import type { EnergyRecord } from './energyRecord';
import { estimateKWh, type Assumption } from './estimate';

export type EnergySource = 'metered' | 'estimated' | 'unknown';

/** One channel's use on one date. `kWh` is null only when `source` is `unknown`. */
export interface UsageEntry extends EnergyRecord {
  source: EnergySource;
}

/** An unrounded sum of entries. */
export interface Usage {
  /** Leaves out unknown entries. Null when no energy is known. */
  kWh: number | null;
  runtimeMin: number;
  entryCounts: Record<EnergySource, number>;
}

export function createUsageEntry(record: EnergyRecord, assumption: Assumption | null): UsageEntry {
  if (record.kWh !== null) {
    return { ...record, source: 'metered' };
  }
  if (assumption) {
    return { ...record, kWh: estimateKWh(assumption, record.runtimeMin), source: 'estimated' };
  }
  // A channel that did not run used nothing, whatever its watts.
  return record.runtimeMin === 0
    ? { ...record, kWh: 0, source: 'estimated' }
    : { ...record, source: 'unknown' };
}

export function sumUsage(entries: UsageEntry[]): Usage {
  const entryCounts = { metered: 0, estimated: 0, unknown: 0 };
  let kWh = 0;
  let runtimeMin = 0;
  for (const entry of entries) {
    entryCounts[entry.source] += 1;
    kWh += entry.kWh ?? 0;
    runtimeMin += entry.runtimeMin;
  }
  // A sum of 0 beside unknown entries would read as no use at all.
  const isKnown = entries.length > 0 && (kWh > 0 || entryCounts.unknown === 0);
  return { kWh: isKnown ? kWh : null, runtimeMin, entryCounts };
}

export function isPartial({ entryCounts }: Usage): boolean {
  return entryCounts.unknown > 0;
}

export function hasEntries({ entryCounts }: Usage): boolean {
  return entryCounts.metered + entryCounts.estimated + entryCounts.unknown > 0;
}
