export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FAHRENHEIT_OFFSET = 32;

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'F' ? celsius * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_OFFSET : celsius;
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'F' ? (value - FAHRENHEIT_OFFSET) / FAHRENHEIT_PER_CELSIUS : value;
}

export function convertDifferenceFromCelsius(differenceC: number, unit: TemperatureUnit): number {
  return unit === 'F' ? differenceC * FAHRENHEIT_PER_CELSIUS : differenceC;
}

export function convertDifferenceToCelsius(difference: number, unit: TemperatureUnit): number {
  return unit === 'F' ? difference / FAHRENHEIT_PER_CELSIUS : difference;
}
