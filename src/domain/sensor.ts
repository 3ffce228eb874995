export const SENSOR_TYPES = [
  'Temperature',
  'Humidity',
  'CO2',
  'VPD',
  'Light',
  'SoilMoisture',
  'Other',
] as const;
export type SensorType = (typeof SENSOR_TYPES)[number];

export interface Sensor {
  id: string;
  type: SensorType;
  label: string;
  /** Always `°C` for a temperature sensor. */
  unit: string;
  /** Whether the controller reports °F. `value` is converted to °C; rule thresholds are not. */
  reportsFahrenheit: boolean;
  value: number | null;
  /** On the phone's clock. Null when the controller sent no valid timestamp. */
  updatedAtMs: number | null;
}

/** An inclusive interval. */
export interface ValueRange {
  min: number;
  max: number;
}

const PLAUSIBLE_RANGES: Partial<Record<SensorType, ValueRange>> = {
  Temperature: { min: -40, max: 80 },
  Humidity: { min: 0, max: 110 },
  CO2: { min: 0, max: 40_000 },
};

/** Returns the range outside of which a value is a sensor fault. */
export function getPlausibleRange(type: SensorType): ValueRange {
  return PLAUSIBLE_RANGES[type] ?? { min: -Infinity, max: Infinity };
}

export function isFaultyValue(type: SensorType, value: number): boolean {
  const { min, max } = getPlausibleRange(type);
  return value < min || value > max;
}

/** Returns the sensor's value, or null when it is missing or a fault. */
export function getValidValue({ type, value }: Sensor): number | null {
  return value === null || isFaultyValue(type, value) ? null : value;
}

/** Returns whether the sensor measures photosynthetic photon flux density, in µmol/m²/s. */
export function isPpfdSensor({ type, unit }: Pick<Sensor, 'type' | 'unit'>): boolean {
  return type === 'Light' && /[µμu]mol|ppfd/i.test(unit);
}
