import { clampNumber, roundTo } from '../../src/domain/number';
import { convertFromCelsius } from '../../src/domain/temperature';
import { MINUTE_MS } from '../../src/domain/time';
import { calculateVpd } from '../../src/domain/vpd';
import { interpolateValue, type Climate } from './climate';
import type { SensorDefinition } from './definitions';

const SLOW_NOISE_PERIOD_MS = 170 * MINUTE_MS;
const FAST_NOISE_PERIOD_MS = 7 * MINUTE_MS;
const OTHER_SENSOR_VALUE = 6.2;

/** Maps two integers to a pseudo-random number in [-1, 1). */
function hashToUnitRange(seed: number, index: number): number {
  const value = Math.sin(seed * 78.233 + index * 12.9898) * 43_758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}

function getValueNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  return interpolateValue(hashToUnitRange(seed, index), hashToUnitRange(seed, index + 1), position - index);
}

/** Returns noise in [-1, 1] that is continuous in `timeMs`, so history and live values join. */
function getNoise(seed: number, timeMs: number): number {
  return (
    0.75 * getValueNoise(seed, timeMs / SLOW_NOISE_PERIOD_MS) +
    0.25 * getValueNoise(seed, timeMs / FAST_NOISE_PERIOD_MS)
  );
}

function measureTemperatureC(climate: Climate, timeMs: number, seed: number): number {
  return climate.temperatureC + 0.4 * getNoise(seed, timeMs);
}

function measureHumidity(climate: Climate, timeMs: number, seed: number): number {
  return clampNumber(climate.humidity + 1.5 * getNoise(seed + 1, timeMs), 0, 100);
}

/** Returns what a working sensor reports, in its own unit. */
export function measureClimate(
  { type, unit }: SensorDefinition,
  climate: Climate,
  timeMs: number,
  seed: number,
): number {
  switch (type) {
    case 'Temperature':
      return roundTo(
        convertFromCelsius(measureTemperatureC(climate, timeMs, seed), unit === '°F' ? 'F' : 'C'),
        1,
      );
    case 'Humidity':
      return roundTo(measureHumidity(climate, timeMs, seed), 1);
    case 'VPD':
      return roundTo(
        calculateVpd(measureTemperatureC(climate, timeMs, seed), measureHumidity(climate, timeMs, seed)),
        2,
      );
    case 'CO2':
      return Math.round(climate.co2 + 45 * getNoise(seed + 2, timeMs));
    case 'Light':
      return Math.round(climate.ppfd * (1 + 0.015 * getNoise(seed + 3, timeMs)));
    case 'SoilMoisture':
      return roundTo(climate.soil + 0.3 * getNoise(seed + 4, timeMs), 1);
    default:
      return roundTo(OTHER_SENSOR_VALUE + 0.2 * getNoise(seed + 5, timeMs), 2);
  }
}
