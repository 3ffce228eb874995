import type { Device } from './device';
import type { Disturbance } from './disturbance';
import { createScenarioDisturbance, type ScenarioName } from './scenarios';
import { formatTimestamp } from './wireFormat';

export interface DeviceFaults {
  /** Refuses requests, resets those in flight, turns every channel off and records no history. */
  powerOff(): void;
  /** Records and tokens survive a power cut. Overrides and rule runs do not. */
  powerOn(): void;
  reboot(): void;
  revokeTokens(): void;
  /** Sets controller time minus true time. It shifts every timestamp and the schedules. */
  setClockOffset(offsetMs: number): void;
  /** `value` is in the sensor's unit. Rules and history see it too. */
  forceSensorValue(sensorId: string, value: number | null): void;
  /** The sensor keeps its current value and `updatedAt`, and records no history. */
  freezeSensor(sensorId: string): void;
  /** Undoes `forceSensorValue` and `freezeSensor`. */
  restoreSensor(sensorId: string): void;
  /** Also disables the rules that reference the sensor. */
  removeSensor(sensorId: string): void;
  addDisturbance(disturbance: Disturbance): void;
  /** Adds a named disturbance and returns it. By default it is in the recent past. */
  injectScenario(name: ScenarioName, startMs?: number): Disturbance;
}

/** `getDevice` advances the device to the clock, so that a fault never applies retroactively. */
export function createDeviceFaults(getDevice: () => Device, resetConnections: () => void): DeviceFaults {
  function getDeviceWithSensor(sensorId: string): Device {
    const device = getDevice();
    if (!device.state.sensors.some(({ id }) => id === sensorId)) {
      throw new Error(`${device.definition.name} has no sensor with the id "${sensorId}".`);
    }
    return device;
  }

  function powerOff(): void {
    const device = getDevice();
    device.isPoweredOn = false;
    device.ruleStates.clear();
    for (const channel of device.state.channels) {
      Object.assign(channel, { on: false, mode: 'Profile', overrideUntil: null });
    }
    resetConnections();
  }

  function powerOn(): void {
    getDevice().isPoweredOn = true;
  }

  return {
    powerOff,
    powerOn,
    reboot() {
      powerOff();
      powerOn();
    },
    revokeTokens() {
      getDevice().tokens.clear();
    },
    setClockOffset(offsetMs) {
      const device = getDevice();
      const shiftMs = offsetMs - device.clockOffsetMs;
      const shiftTimestamp = (timestamp: string): string => formatTimestamp(Date.parse(timestamp) + shiftMs);
      device.clockOffsetMs = offsetMs;
      for (const sensor of device.state.sensors) {
        sensor.updatedAt = shiftTimestamp(sensor.updatedAt);
      }
      for (const channel of device.state.channels) {
        channel.overrideUntil &&= shiftTimestamp(channel.overrideUntil);
      }
      for (const rule of device.state.rules) {
        rule.lastTriggeredAt &&= shiftTimestamp(rule.lastTriggeredAt);
      }
    },
    forceSensorValue(sensorId, value) {
      getDeviceWithSensor(sensorId).forcedValues.set(sensorId, value);
    },
    freezeSensor(sensorId) {
      getDeviceWithSensor(sensorId).frozenSensorIds.add(sensorId);
    },
    restoreSensor(sensorId) {
      const { forcedValues, frozenSensorIds } = getDeviceWithSensor(sensorId);
      forcedValues.delete(sensorId);
      frozenSensorIds.delete(sensorId);
    },
    removeSensor(sensorId) {
      const { state } = getDeviceWithSensor(sensorId);
      state.sensors = state.sensors.filter(({ id }) => id !== sensorId);
      for (const rule of state.rules) {
        rule.enabled &&= rule.sensorId !== sensorId;
      }
    },
    addDisturbance(disturbance) {
      getDevice().disturbances.push(disturbance);
    },
    injectScenario(name, startMs) {
      const device = getDevice();
      const disturbance = createScenarioDisturbance(device, name, startMs);
      device.disturbances.push(disturbance);
      return disturbance;
    },
  };
}
