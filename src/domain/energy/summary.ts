import type { Channel } from '../channel';
import type { LightScheduleEntry } from '../profiles/profile';
import type { IsoDate } from '../time';
import type { DateRange, EnergyRecord } from './energyRecord';
import { getAssumption, type Assumption } from './estimate';
import { listDates } from './period';
import { createUsageEntry, hasEntries, sumUsage, type Usage, type UsageEntry } from './usage';

export interface ChannelUsage extends Usage {
  channelId: string;
  /** Falls back to the id for a channel that the controller no longer has. */
  label: string;
  /** Null for a channel that the controller no longer has. */
  channel: Channel | null;
  assumption: Assumption | null;
  entries: UsageEntry[];
  /** How many of the channel's dates have records that disagree. */
  conflictCount: number;
}

export interface DayUsage extends Usage {
  date: IsoDate;
}

export interface EnergySummary {
  range: DateRange;
  total: Usage;
  /** The channels with records, in the controller's order, then the removed ones. */
  channels: ChannelUsage[];
  /** Every date of `range`, oldest first. */
  days: DayUsage[];
}

interface SummaryInput {
  records: EnergyRecord[];
  range: DateRange;
  channels: Channel[];
  /** The active profile's. */
  lightSchedule: LightScheduleEntry[];
}

function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** A record is its date's running total, so the highest is the latest. A metered record wins a tie. */
function selectLatestRecord(first: EnergyRecord, second: EnergyRecord): EnergyRecord {
  const difference = second.runtimeMin - first.runtimeMin || (second.kWh ?? -1) - (first.kWh ?? -1);
  return difference > 0 ? second : first;
}

function summarizeChannel(
  channelId: string,
  channel: Channel | null,
  records: EnergyRecord[],
  lightSchedule: LightScheduleEntry[],
): ChannelUsage {
  const assumption = channel && getAssumption(channel, lightSchedule);
  const entries: UsageEntry[] = [];
  let conflictCount = 0;
  for (const dateRecords of groupItems(records, ({ date }) => date).values()) {
    const record = dateRecords.reduce(selectLatestRecord);
    entries.push(createUsageEntry(record, assumption));
    if (dateRecords.some(({ kWh, runtimeMin }) => kWh !== record.kWh || runtimeMin !== record.runtimeMin)) {
      conflictCount += 1;
    }
  }
  const label = channel?.label ?? channelId;
  return { ...sumUsage(entries), channelId, label, channel, assumption, entries, conflictCount };
}

export function summarizeEnergy(input: SummaryInput): EnergySummary {
  const { range, lightSchedule } = input;
  const records = input.records.filter(({ date }) => date >= range.firstDate && date <= range.lastDate);
  const recordsByChannelId = groupItems(records, ({ channelId }) => channelId);
  const channelsById = new Map(input.channels.map((channel) => [channel.id, channel]));
  const channelIds = new Set([...channelsById.keys(), ...recordsByChannelId.keys()]);
  const channels = [...channelIds]
    .map((id) =>
      summarizeChannel(id, channelsById.get(id) ?? null, recordsByChannelId.get(id) ?? [], lightSchedule),
    )
    .filter(hasEntries);
  const entries = channels.flatMap((channel) => channel.entries);
  const entriesByDate = groupItems(entries, ({ date }) => date);
  const days = listDates(range).map((date) => ({ ...sumUsage(entriesByDate.get(date) ?? []), date }));
  return { range, total: sumUsage(entries), channels, days };
}

/** Averages the dates before `runningDate` that have a figure. Null when there is none. */
export function getDailyAverageKWh(days: DayUsage[], runningDate: IsoDate): number | null {
  const values = days.filter(({ date }) => date < runningDate).flatMap(({ kWh }) => kWh ?? []);
  return values.length === 0 ? null : values.reduce((sum, kWh) => sum + kWh) / values.length;
}
