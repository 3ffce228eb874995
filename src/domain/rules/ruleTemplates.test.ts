import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { EQUIPMENT } from '../../../test/support/ruleFixtures';
import type { ChannelKind } from '../channel';
import { createRuleFromTemplate, type TemplateContext } from './ruleTemplates';

const CONTEXT: TemplateContext = {
  sensors: EQUIPMENT.sensors.filter(({ id }) => id !== 'probe'),
  channels: EQUIPMENT.channels,
  activeProfile: null,
};

function createContextWithChannels(kind: ChannelKind, labels: string[]) {
  return { ...CONTEXT, channels: labels.map((label) => ({ id: label, kind, label, dimmable: false })) };
}

it('waters for 1 min after 300 s, with a cooldown of 120 min', () => {
  expect(createRuleFromTemplate('water', CONTEXT)).toMatchObject({
    sensorId: 'soil',
    operator: '<',
    threshold: 30,
    holdSec: 300,
    channelId: 'relay1',
    action: 'On',
    durationMin: 1,
    cooldownMin: 120,
  });
});

it.each(['Pump', 'water pump', 'Irrigation', 'Drip 1'])('selects the relay "%s" for watering', (label) => {
  const context = createContextWithChannels('Relay', ['Heater', label]);

  expect(createRuleFromTemplate('water', context).channelId).toBe(label);
});

it.each([
  [['Relay 1']],
  [['Heat pump']],
  [['Air pump']],
  [['Water heater']],
  [['Drain pump']],
  [['Pump 1', 'Pump 2']],
])('selects no relay for watering from %j', (labels) => {
  expect(createRuleFromTemplate('water', createContextWithChannels('Relay', labels)).channelId).toBe('');
});

it('selects no sensor for watering when there are two soil sensors', () => {
  const sensors = CONTEXT.sensors.flatMap((sensor) => [sensor, { ...sensor, id: `${sensor.id}2` }]);

  expect(createRuleFromTemplate('water', { ...CONTEXT, sensors }).sensorId).toBe('');
});

it('prefers an exhaust fan for venting', () => {
  const context = createContextWithChannels('Fan', ['Clip fan', 'Exhaust']);

  expect(createRuleFromTemplate('vent', context).channelId).toBe('Exhaust');
});

it.each([
  ['vent', 68],
  ['cool', 27],
  ['water', 35],
] as const)('takes the threshold of "%s" from the ranges of the active profile', (templateId, expected) => {
  const activeProfile = MAIN_TENT.profiles[0]!;

  expect(createRuleFromTemplate(templateId, { ...CONTEXT, activeProfile }).threshold).toBe(expected);
});

it('converts the threshold for a sensor that reports °F', () => {
  const sensors = EQUIPMENT.sensors.filter(({ id }) => id === 'probe');

  expect(createRuleFromTemplate('cool', { ...CONTEXT, sensors }).threshold).toBe(86);
});
