import { clampNumber } from '../../src/domain/number';
import type { ProfileDraft } from '../../src/domain/profiles/profile';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { ControllerDefinition } from './definitions';
import type { WireChannel } from './wireFormat';

/** The true conditions in the tent, before sensor noise. */
export interface Climate {
  temperatureC: number;
  humidity: number;
  co2: number;
  ppfd: number;
  soil: number;
}

type ClimateTargets = Omit<ProfileDraft, 'name' | 'phase' | 'vpdMin' | 'vpdMax'>;

/** The climate without an active profile. */
export const ROOM_CLIMATE: ClimateTargets = {
  lightSchedule: [],
  tempDayC: 25,
  tempNightC: 21,
  humDay: 50,
  humNight: 55,
  co2Target: 450,
  soilMin: 30,
  soilMax: 60,
};

export const SOIL_DRYING_PER_MS = 0.6 / HOUR_MS;
export const SOIL_WETTING_PER_MS = 4 / MINUTE_MS;
const SOIL_RANGE = { min: 5, max: 95 };
const AIR_TIME_CONSTANT_MS = 8 * MINUTE_MS;
const NIGHT_CO2_PPM = 480;
const PPFD_PER_LIGHT = 130;
const LIGHT_COUNT = 4;

// The tent settles slightly cooler and more humid than its targets, which keeps VPD mid-range.
const TEMPERATURE_BIAS_C = -0.4;
const HUMIDITY_BIAS = 2;

// The change of the settled value with the appliance at full output.
const HEATER_WARMING_C = 5;
const EXHAUST_COOLING_C = 2;
const EXHAUST_DRYING = 14;
const CIRCULATION_DRYING = 0.5;

/** Returns the channel's output from 0 to 1. */
export function getOutputFraction(channel: WireChannel | undefined): number {
  return channel?.on ? (channel.level ?? 100) / 100 : 0;
}

/** Returns the climate after `elapsedMs` with `channels` unchanged. The air approaches its settled values exponentially. */
export function advanceClimate(
  climate: Climate,
  elapsedMs: number,
  channels: WireChannel[],
  wiring: ControllerDefinition['wiring'],
  targets: ClimateTargets = ROOM_CLIMATE,
): Climate {
  const getOutput = (channelId: string): number =>
    getOutputFraction(channels.find(({ id }) => id === channelId));
  const lightOutput = channels.reduce(
    (total, channel) => total + (channel.kind === 'Light' ? getOutputFraction(channel) : 0),
    0,
  );
  const scheduledOutput = targets.lightSchedule.reduce((total, { level }) => total + level / 100, 0);
  // 0 in the dark, 1 with every light at its scheduled level.
  const dayFraction = Math.min(lightOutput / (scheduledOutput || LIGHT_COUNT), 1.5);
  const exhaustOutput = getOutput(wiring.exhaustFan);

  const settledTemperatureC =
    interpolateValue(targets.tempNightC, targets.tempDayC, dayFraction) +
    TEMPERATURE_BIAS_C +
    HEATER_WARMING_C * getOutput(wiring.heater) -
    EXHAUST_COOLING_C * exhaustOutput;
  const settledHumidity =
    interpolateValue(targets.humNight, targets.humDay, dayFraction) +
    HUMIDITY_BIAS -
    EXHAUST_DRYING * exhaustOutput -
    CIRCULATION_DRYING * getOutput(wiring.circulationFan);
  const settledCo2 = interpolateValue(NIGHT_CO2_PPM, targets.co2Target, Math.min(dayFraction, 1));
  const soilRate = getOutput(wiring.pump) > 0 ? SOIL_WETTING_PER_MS : -SOIL_DRYING_PER_MS;

  const progress = 1 - Math.exp(-elapsedMs / AIR_TIME_CONSTANT_MS);
  return {
    temperatureC: interpolateValue(climate.temperatureC, settledTemperatureC, progress),
    humidity: interpolateValue(climate.humidity, settledHumidity, progress),
    co2: interpolateValue(climate.co2, settledCo2, progress),
    ppfd: PPFD_PER_LIGHT * lightOutput,
    soil: clampNumber(climate.soil + soilRate * elapsedMs, SOIL_RANGE.min, SOIL_RANGE.max),
  };
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
