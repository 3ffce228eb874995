import type { EnergyRecord } from '../../src/domain/energy/energyRecord';
import { getLightWindows } from '../../src/domain/profiles/lightSchedule';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, type IsoDate } from '../../src/domain/time';
import { mergeWindows } from '../../src/domain/timeWindow';
import { getOutputFraction } from './climate';
import type { ChannelDefinition, ControllerDefinition } from './definitions';
import { getDailyIrrigationMin } from './initialHistory';
import type { WallClock } from './wallClock';
import { findActiveProfile, type ControllerState } from './wireFormat';

const INITIAL_DAY_COUNT = 30;

export function formatEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

function calculateKWh({ ratedWatts }: ChannelDefinition, output: number, runtimeMin: number): number {
  return ((ratedWatts ?? 0) * output * runtimeMin) / 60 / 1000;
}

/** Returns the channel's use under the active profile from midnight to `endMinute`. */
function getScheduledUse(
  definition: ControllerDefinition,
  channel: ChannelDefinition,
  endMinute: number,
): Pick<EnergyRecord, 'kWh' | 'runtimeMin'> {
  const profile = findActiveProfile(definition);
  const entries = (profile?.lightSchedule ?? []).filter(({ channelIndex }) =>
    channel.kind === 'Light'
      ? channelIndex === channel.index
      : channel.id === definition.wiring.circulationFan,
  );
  const litMin = mergeWindows(getLightWindows(entries)).reduce(
    (total, window) => total + Math.max(0, Math.min(window.endMinute, endMinute) - window.startMinute),
    0,
  );
  const isIrrigated = profile !== undefined && channel.id === definition.wiring.pump;
  const runtimeMin = isIrrigated ? (getDailyIrrigationMin() * endMinute) / MINUTES_PER_DAY : litMin;
  const output = channel.kind === 'Light' ? (entries[0]?.level ?? 0) / 100 : 1;
  return { kWh: definition.hasEnergyMetering ? calculateKWh(channel, output, runtimeMin) : null, runtimeMin };
}

/** Returns one record per channel for each of the 30 days that end at `startMs`. */
export function createInitialEnergy(
  definition: ControllerDefinition,
  wallClock: WallClock,
  startMs: number,
): EnergyRecord[] {
  const today = wallClock.getEpochDay(startMs);
  const listUses = (endMinute: number): Omit<EnergyRecord, 'date'>[] =>
    definition.channels.map((channel) => ({
      channelId: channel.id,
      ...getScheduledUse(definition, channel, endMinute),
    }));
  const fullDayUses = listUses(MINUTES_PER_DAY);
  return Array.from(
    { length: INITIAL_DAY_COUNT },
    (_, index) => today - INITIAL_DAY_COUNT + 1 + index,
  ).flatMap((epochDay) => {
    const date = formatEpochDay(epochDay);
    const uses = epochDay === today ? listUses(wallClock.getMinuteOfDay(startMs)) : fullDayUses;
    return uses.map((use) => ({ ...use, date }));
  });
}

/** Adds `elapsedMs` to the record for `date` of every channel that is on. */
export function recordEnergy(
  state: ControllerState,
  hasMetering: boolean,
  date: IsoDate,
  elapsedMs: number,
): void {
  const runtimeMin = elapsedMs / MINUTE_MS;
  for (const channel of state.channels.filter(({ on }) => on)) {
    let record = state.energy.findLast((other) => other.channelId === channel.id && other.date === date);
    if (!record) {
      record = { channelId: channel.id, date, kWh: hasMetering ? 0 : null, runtimeMin: 0 };
      state.energy.push(record);
    }
    record.runtimeMin += runtimeMin;
    if (record.kWh !== null) {
      record.kWh += calculateKWh(channel, getOutputFraction(channel), runtimeMin);
    }
  }
}
