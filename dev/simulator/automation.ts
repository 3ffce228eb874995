import { getActiveWindow } from '../../src/domain/rules/activeHours';
import { createRuleState, evaluateRule } from '../../src/domain/rules/ruleEvaluation';
import { isWithinWindow } from '../../src/domain/timeWindow';
import { getControllerTimeMs, readSensor, type Device } from './device';
import { executeProfile, getIrrigationRange } from './profileExecution';
import { findActiveProfile, formatTimestamp, type WireChannel, type WireRule } from './wireFormat';

/** Evaluates every rule and returns the running ones, the last triggered last. */
function evaluateRules(device: Device, minuteOfDay: number): WireRule[] {
  const runs: { rule: WireRule; startMs: number }[] = [];
  const valuesBySensorId = new Map<string, number | null>();
  for (const rule of device.state.rules) {
    const sensor = device.state.sensors.find(({ id }) => id === rule.sensorId);
    if (!rule.enabled || !sensor) {
      device.ruleStates.delete(rule.id);
      continue;
    }
    const ruleState = device.ruleStates.get(rule.id) ?? createRuleState();
    device.ruleStates.set(rule.id, ruleState);
    const value = valuesBySensorId.get(sensor.id) ?? readSensor(device, sensor);
    valuesBySensorId.set(sensor.id, value);
    const isWithinActiveHours = isWithinWindow(minuteOfDay, getActiveWindow(rule));
    if (evaluateRule(rule, ruleState, device.timeMs, value, isWithinActiveHours)) {
      rule.lastTriggeredAt = formatTimestamp(getControllerTimeMs(device));
    }
    if (ruleState.isRunning) {
      runs.push({ rule, startMs: ruleState.runStartMs });
    }
  }
  return runs.sort((first, second) => first.startMs - second.startMs).map(({ rule }) => rule);
}

function applyRuleAction({ action, level }: WireRule, channel: WireChannel): void {
  channel.mode = 'Rule';
  channel.on = action === 'SetLevel' ? level !== 0 : action === 'On';
  if (action === 'SetLevel') {
    channel.level = level;
  } else if (action === 'On' && channel.level === 0) {
    channel.level = 100;
  }
}

function isOverridden({ mode, overrideUntil }: WireChannel, controllerTimeMs: number): boolean {
  return mode === 'Manual' && (overrideUntil === null || controllerTimeMs < Date.parse(overrideUntil));
}

/** Sets every channel by priority: a manual override, then the last triggered rule, then the active profile. */
export function runAutomation(device: Device): void {
  const controllerTimeMs = getControllerTimeMs(device);
  const minuteOfDay = device.wallClock.getMinuteOfDay(controllerTimeMs);
  const profile = findActiveProfile(device.state);
  const irrigationRange = profile && getIrrigationRange(profile);
  device.isIrrigating =
    irrigationRange !== undefined &&
    device.climate.soil < irrigationRange[device.isIrrigating ? 'max' : 'min'];

  const channels = device.state.channels.filter((channel) => !isOverridden(channel, controllerTimeMs));
  for (const channel of channels) {
    channel.overrideUntil = null;
  }
  executeProfile(profile, channels, device.definition.wiring, minuteOfDay, device.isIrrigating);
  for (const rule of evaluateRules(device, minuteOfDay)) {
    const channel = channels.find(({ id }) => id === rule.channelId);
    if (channel) {
      applyRuleAction(rule, channel);
    }
  }
}
