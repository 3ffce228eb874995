import type { SensorDefinition } from './definitions';
import { readSample, type Device } from './device';
import { isWithinGap } from './disturbance';
import { createInitialHistory } from './initialHistory';
import { formatTimestamp } from './wireFormat';

export interface HistoryPoint {
  t: string;
  value: number;
}

export function recordSample(device: Device): void {
  const faultValues = new Map(device.forcedValues);
  device.frozenSensorIds.forEach((sensorId) => faultValues.set(sensorId, null));
  device.recordedSamples.push({ timeMs: device.timeMs, climate: device.climate, faultValues });
}

/** `fromMs` and `toMs` are inclusive and on the controller's clock. */
export function listHistoryPoints(
  device: Device,
  sensor: SensorDefinition,
  fromMs: number,
  toMs: number,
): HistoryPoint[] {
  device.initialSamples ??= createInitialHistory(device.definition, device.wallClock, device.startMs);
  const { initialSamples, recordedSamples, clockOffsetMs, disturbances } = device;
  const firstMs = fromMs - clockOffsetMs;
  const lastMs = Math.min(toMs - clockOffsetMs, device.timeMs);
  return initialSamples
    .concat(recordedSamples)
    .filter(({ timeMs }) => timeMs >= firstMs && timeMs <= lastMs && !isWithinGap(disturbances, timeMs))
    .flatMap((sample) => {
      const value = readSample(device, sensor, sample);
      return value === null ? [] : { t: formatTimestamp(sample.timeMs + clockOffsetMs), value };
    });
}
