import { MAIN_TENT, type ControllerDefinition } from '../../dev/simulator/definitions';

/** Returns a name with the maximum length of 40 characters. */
function extendName(name: string): string {
  return `${name} on the north wall behind the propagation bench`.slice(0, 40).trim();
}

export const LONG_NAME_TENT: ControllerDefinition = {
  ...MAIN_TENT,
  name: extendName(MAIN_TENT.name),
  sensors: MAIN_TENT.sensors.map((sensor) => ({ ...sensor, label: extendName(sensor.label) })),
  channels: MAIN_TENT.channels.map((channel) => ({ ...channel, label: extendName(channel.label) })),
  profiles: MAIN_TENT.profiles.map((profile) => ({ ...profile, name: extendName(profile.name) })),
  rules: MAIN_TENT.rules.map((rule) => ({ ...rule, name: extendName(rule.name) })),
};

/** Returns the main tent with soil probes added until it has `sensorCount` sensors. */
export function createTentWithSensors(sensorCount: number): ControllerDefinition {
  const probes = Array.from({ length: sensorCount - MAIN_TENT.sensors.length }, (_, index) => ({
    id: `probe${index}`,
    type: 'SoilMoisture' as const,
    label: `Probe ${index + 1}`,
    unit: '%',
  }));
  return { ...MAIN_TENT, sensors: [...MAIN_TENT.sensors, ...probes] };
}
