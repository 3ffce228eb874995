import { roundTo } from '../number';
import { getPlausibleRange, type SensorType, type ValueRange } from '../sensor';
import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from '../temperature';
import type { RuleSensor } from './equipment';

/** Enough for a sensor of unknown scale, such as conductivity. */
export const THRESHOLD_DECIMAL_COUNT = 4;
const TEMPERATURE_DECIMAL_COUNT = 2;

const DEFAULT_LIMITS: ValueRange = { min: -1_000_000, max: 1_000_000 };

const THRESHOLD_LIMITS: Record<SensorType, ValueRange> = {
  Temperature: getPlausibleRange('Temperature'),
  Humidity: { min: 0, max: 100 },
  CO2: getPlausibleRange('CO2'),
  VPD: { min: 0, max: 10 },
  Light: { min: 0, max: DEFAULT_LIMITS.max },
  SoilMoisture: { min: 0, max: 100 },
  Other: DEFAULT_LIMITS,
};

function getReportedUnit({ reportsFahrenheit }: RuleSensor): TemperatureUnit {
  return reportsFahrenheit ? 'F' : 'C';
}

function convertTemperature(value: number, fromUnit: TemperatureUnit, toUnit: TemperatureUnit): number {
  return fromUnit === toUnit
    ? value
    : roundTo(convertFromCelsius(convertToCelsius(value, fromUnit), toUnit), TEMPERATURE_DECIMAL_COUNT);
}

/** Converts a stored threshold to `unit`. Without a temperature sensor, it is unchanged. */
export function toDisplayThreshold(
  threshold: number,
  sensor: RuleSensor | undefined,
  unit: TemperatureUnit,
): number {
  if (sensor?.type !== 'Temperature' || getReportedUnit(sensor) === unit) {
    return threshold;
  }
  // Two stored decimals resolve only one after conversion: 78 °F is stored as 25.56 °C, which is 78.008 °F.
  return roundTo(convertTemperature(threshold, getReportedUnit(sensor), unit), 1);
}

/** Converts `value` from `unit` to the unit that the controller reports for `sensor`. */
export function toStoredThreshold(
  value: number,
  sensor: RuleSensor | undefined,
  unit: TemperatureUnit,
): number {
  return sensor?.type === 'Temperature' ? convertTemperature(value, unit, getReportedUnit(sensor)) : value;
}

/** Converts a stored threshold to the unit of the sensor's history, without rounding. */
export function toHistoryThreshold(threshold: number, sensor: RuleSensor): number {
  return convertToCelsius(threshold, getReportedUnit(sensor));
}

/** Returns the accepted thresholds, with temperatures in `unit`. */
export function getThresholdLimits(sensor: RuleSensor | undefined, unit: TemperatureUnit): ValueRange {
  const { min, max } = THRESHOLD_LIMITS[sensor?.type ?? 'Other'];
  return sensor?.type === 'Temperature'
    ? { min: convertTemperature(min, 'C', unit), max: convertTemperature(max, 'C', unit) }
    : { min, max };
}
