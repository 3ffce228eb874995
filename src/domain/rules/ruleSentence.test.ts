import { createFormatter } from '../../../test/support/createFormatter';
import { createRule, EQUIPMENT } from '../../../test/support/ruleFixtures';
import type { PartialRule } from './partialRule';
import { describeRule } from './ruleSentence';
import { BLANK_RULE } from './ruleTemplates';

function formatSentence(rule: PartialRule, formatter = createFormatter()) {
  return describeRule(rule, EQUIPMENT, formatter)
    .map((part) => (typeof part === 'string' ? part : part.text))
    .join('');
}

it.each<[Partial<PartialRule>, string]>([
  [{}, 'When Tent RH is above 70 %, turn Fan 1 on.'],
  [{ holdSec: 30, durationMin: 10 }, 'When Tent RH is above 70 % for 30 s, turn Fan 1 on for 10 min.'],
  [{ operator: '<', holdSec: 300, action: 'Off' }, 'When Tent RH is below 70 % for 5 min, turn Fan 1 off.'],
  [
    { operator: '>=', action: 'SetLevel', level: 40, durationMin: 90 },
    'When Tent RH is at least 70 %, set Fan 1 to 40 % for 1 h 30 min.',
  ],
  [
    { operator: '<=', activeFrom: '23:00', activeTo: '05:00' },
    'From 23:00 to 05:00, when Tent RH is at most 70 %, turn Fan 1 on.',
  ],
  [
    { sensorId: 'removed', channelId: 'removed' },
    'When a missing sensor is above 70, turn a missing channel on.',
  ],
  [{ sensorId: 'probe', threshold: 86 }, 'When Probe is above 30 °C, turn Fan 1 on.'],
])('describes %j', (overrides, expected) => {
  expect(formatSentence(createRule(overrides))).toBe(expected);
});

it('shows a threshold in the temperature unit of the grower', () => {
  const rule = createRule({ sensorId: 'temperature', threshold: 25.56 });

  expect(formatSentence(rule, createFormatter({ temperatureUnit: 'F' }))).toBe(
    'When Air is above 78 °F, turn Fan 1 on.',
  );
});

it('marks the incomplete parts of a blank rule', () => {
  expect(formatSentence(BLANK_RULE)).toBe('When a sensor is above …, turn a channel on.');
});
