import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  advanceClimate,
  ROOM_CLIMATE,
  SOIL_DRYING_PER_MS,
  SOIL_WETTING_PER_MS,
  type Climate,
} from './climate';
import type { ControllerDefinition } from './definitions';
import { createChannelState, executeProfile, getIrrigationRange } from './profileExecution';
import type { WallClock } from './wallClock';
import { findActiveProfile } from './wireFormat';

export interface ClimateSample {
  timeMs: number;
  climate: Climate;
  /** Values that replace measurements, by sensor id. Null records no point. */
  faultValues?: ReadonlyMap<string, number | null>;
}

/** The air forgets its earlier state within this time. */
const SETTLING_TIME_MS = HOUR_MS;
const ARBITRARY_CLIMATE: Climate = { temperatureC: 22, humidity: 62, co2: 600, ppfd: 0, soil: 50 };

/** The share of the drying phase that is over when the simulator starts, so that the pump starts off. */
const INITIAL_DRYING_FRACTION = 0.3;

/** Returns the soil moisture `ageMs` before the start: a sawtooth across the irrigation range. */
function getPastSoil(definition: ControllerDefinition, ageMs: number): number {
  const { min, max } = getIrrigationRange(findActiveProfile(definition) ?? ROOM_CLIMATE);
  const cycleMs = (max - min) / SOIL_DRYING_PER_MS;
  const cyclePosition = INITIAL_DRYING_FRACTION - ageMs / cycleMs;
  return max - (max - min) * (cyclePosition - Math.floor(cyclePosition));
}

/** Returns the pump's average minutes per day, which replace the water that the soil loses. */
export function getDailyIrrigationMin(): number {
  return (DAY_MS * SOIL_DRYING_PER_MS) / SOIL_WETTING_PER_MS / MINUTE_MS;
}

/** Replays the definition's active profile, sampling at `startMs - ageMs` for each of the descending `agesMs`. */
function replayProfile(
  definition: ControllerDefinition,
  wallClock: WallClock,
  startMs: number,
  agesMs: number[],
): ClimateSample[] {
  const profile = findActiveProfile(definition);
  const channels = definition.channels.map(createChannelState);
  let climate = ARBITRARY_CLIMATE;
  return agesMs.map((ageMs, index) => {
    const timeMs = startMs - ageMs;
    const previousAgeMs = agesMs[index - 1];
    if (previousAgeMs !== undefined) {
      climate = advanceClimate(climate, previousAgeMs - ageMs, channels, definition.wiring, profile);
    }
    executeProfile(profile, channels, definition.wiring, wallClock.getMinuteOfDay(timeMs), false);
    // The first sample is settled. In later ones, only the light follows a switch at once.
    climate = advanceClimate(climate, index === 0 ? DAY_MS : 0, channels, definition.wiring, profile);
    climate.soil = getPastSoil(definition, ageMs);
    return { timeMs, climate };
  });
}

function listAgesMs(newestAgeMs: number, spanMs: number, intervalMs: number): number[] {
  const count = Math.ceil(spanMs / intervalMs) + 1;
  return Array.from({ length: count }, (_, index) => newestAgeMs + (count - 1 - index) * intervalMs);
}

/** Returns the climate at `startMs`, where the initial history ends. */
export function createInitialClimate(
  definition: ControllerDefinition,
  wallClock: WallClock,
  startMs: number,
): Climate {
  const agesMs = listAgesMs(0, SETTLING_TIME_MS, MINUTE_MS);
  return replayProfile(definition, wallClock, startMs, agesMs).at(-1)?.climate ?? ARBITRARY_CLIMATE;
}

/** Returns the samples up to `startMs`, at multiples of the history interval. */
export function createInitialHistory(
  definition: ControllerDefinition,
  wallClock: WallClock,
  startMs: number,
): ClimateSample[] {
  const { historyIntervalMs, historyDayCount } = definition;
  if (historyDayCount === 0) {
    return [];
  }
  const agesMs = listAgesMs(startMs % historyIntervalMs, historyDayCount * DAY_MS, historyIntervalMs);
  return replayProfile(definition, wallClock, startMs, agesMs);
}
