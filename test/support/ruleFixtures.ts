import { HUMIDITY_RULE } from '../../dev/simulator/testFixture';
import type { WireRule } from '../../dev/simulator/wireFormat';
import type { Equipment } from '../../src/domain/rules/equipment';
import type { Rule } from '../../src/domain/rules/rule';

export const EQUIPMENT: Equipment = {
  sensors: [
    { id: 'temperature', type: 'Temperature', label: 'Air', unit: '°C', reportsFahrenheit: false },
    { id: 'humidity', type: 'Humidity', label: 'Tent RH', unit: '%', reportsFahrenheit: false },
    { id: 'soil', type: 'SoilMoisture', label: 'Soil', unit: '%', reportsFahrenheit: false },
    { id: 'probe', type: 'Temperature', label: 'Probe', unit: '°C', reportsFahrenheit: true },
  ],
  channels: [
    { id: 'light1', kind: 'Light', label: 'Light 1', dimmable: true },
    { id: 'fan1', kind: 'Fan', label: 'Fan 1', dimmable: true },
    { id: 'relay1', kind: 'Relay', label: 'Pump', dimmable: false },
  ],
};

export function createWireRule(overrides: Partial<WireRule> = {}): WireRule {
  return { ...HUMIDITY_RULE, ...overrides };
}

export function createRule(overrides: Partial<Rule> = {}): Rule {
  const { lastTriggeredAt, ...rule } = HUMIDITY_RULE;
  return { ...rule, lastTriggeredAtMs: null, ...overrides };
}
