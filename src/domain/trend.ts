import { getValidValue, type Sensor, type SensorType } from './sensor';
import { MINUTE_MS } from './time';

export const TREND_WINDOW_MS = 20 * MINUTE_MS;
const SAMPLE_INTERVAL_MS = MINUTE_MS;

/** Changes up to this size are steady. Other types have no fixed scale and use `RELATIVE_DEADBAND`. */
const DEADBANDS: Partial<Record<SensorType, number>> = {
  Temperature: 0.3,
  Humidity: 1.5,
  CO2: 40,
  VPD: 0.05,
  SoilMoisture: 1,
};
const RELATIVE_DEADBAND = 0.05;

export type Trend = 'rising' | 'falling' | 'steady';

export interface Sample {
  timeMs: number;
  value: number;
}

/** Drops samples outside the trend window, and adds the sensor's value at most once per sample interval. */
export function appendSample(samples: Sample[], sensor: Sensor, nowMs: number): Sample[] {
  // After the phone's clock is set back, a sample in the future would block new ones.
  const recentSamples = samples.filter(({ timeMs }) => timeMs >= nowMs - TREND_WINDOW_MS && timeMs <= nowMs);
  const value = getValidValue(sensor);
  const lastTimeMs = recentSamples.at(-1)?.timeMs ?? -Infinity;
  if (value === null || sensor.updatedAtMs === null || sensor.updatedAtMs - lastTimeMs < SAMPLE_INTERVAL_MS) {
    return recentSamples;
  }
  return [...recentSamples, { timeMs: sensor.updatedAtMs, value }];
}

/** Returns the oldest value in the trend window, or null when no sample is old enough to compare with. */
export function findBaseline(samples: Sample[], nowMs: number): number | null {
  const candidates = samples.filter(
    ({ timeMs }) => timeMs >= nowMs - TREND_WINDOW_MS && timeMs <= nowMs - SAMPLE_INTERVAL_MS,
  );
  return candidates.sort((a, b) => a.timeMs - b.timeMs)[0]?.value ?? null;
}

export function getTrend(type: SensorType, value: number, baseline: number): Trend {
  const deadband = DEADBANDS[type] ?? Math.abs(baseline) * RELATIVE_DEADBAND;
  if (Math.abs(value - baseline) <= deadband) {
    return 'steady';
  }
  return value > baseline ? 'rising' : 'falling';
}
