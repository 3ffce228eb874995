import { DAY_MS, SECOND_MS } from '../../src/domain/time';
import { runAutomation } from './automation';
import { advanceClimate } from './climate';
import { getControllerTimeMs, readSensor, type Device } from './device';
import { formatEpochDay, recordEnergy } from './energy';
import { recordSample } from './history';
import { findActiveProfile, formatTimestamp } from './wireFormat';

const STEP_MS = 10 * SECOND_MS;
/** Of a longer clock jump, only the last part is simulated. */
const MAX_SIMULATED_SPAN_MS = 8 * DAY_MS;

function getNextMultiple(value: number, factor: number): number {
  return (Math.floor(value / factor) + 1) * factor;
}

function updateClimate(device: Device, elapsedMs: number): void {
  const { climate, state, definition } = device;
  device.climate = advanceClimate(
    climate,
    elapsedMs,
    state.channels,
    definition.wiring,
    findActiveProfile(state),
  );
}

function updateChannels(device: Device): void {
  if (device.isPoweredOn) {
    runAutomation(device);
  }
  // Light follows the channels without a lag.
  updateClimate(device, 0);
}

function runStep(device: Device, endMs: number): void {
  const { state, definition, wallClock } = device;
  const elapsedMs = endMs - device.timeMs;
  const date = formatEpochDay(wallClock.getEpochDay(getControllerTimeMs(device)));
  recordEnergy(state, definition.hasEnergyMetering, date, elapsedMs);
  updateClimate(device, elapsedMs);
  device.timeMs = endMs;
  updateChannels(device);
  const isNewSample = endMs > (device.recordedSamples.at(-1)?.timeMs ?? device.startMs);
  if (device.isPoweredOn && endMs % definition.historyIntervalMs === 0 && isNewSample) {
    recordSample(device);
  }
}

function publishReadings(device: Device): void {
  const updatedAt = formatTimestamp(getControllerTimeMs(device));
  for (const sensor of device.state.sensors.filter(({ id }) => !device.frozenSensorIds.has(id))) {
    sensor.value = readSensor(device, sensor);
    sensor.updatedAt = updatedAt;
  }
}

/** Applies changes made since the last call, then simulates up to `nowMs`, which may be in the past. */
export function advanceDevice(device: Device, nowMs: number): void {
  device.timeMs = Math.min(Math.max(device.timeMs, nowMs - MAX_SIMULATED_SPAN_MS), nowMs);
  updateChannels(device);
  while (device.timeMs < nowMs) {
    const nextSampleMs = getNextMultiple(device.timeMs, device.definition.historyIntervalMs);
    runStep(device, Math.min(getNextMultiple(device.timeMs, STEP_MS), nextSampleMs, nowMs));
  }
  if (device.isPoweredOn) {
    publishReadings(device);
  }
}
