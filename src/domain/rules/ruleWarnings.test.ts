import { createLightSchedule, MAIN_TENT } from '../../../dev/simulator/definitions';
import { createRule, EQUIPMENT } from '../../../test/support/ruleFixtures';
import { findRuleChannel } from './equipment';
import type { Rule } from './rule';
import { findRuleWarnings } from './ruleWarnings';

const NIGHT_PROFILE = { ...MAIN_TENT.profiles[0]!, lightSchedule: createLightSchedule('18:00', '10:00', 80) };

type Case = [description: string, overrides: Partial<Rule>, isExpected: boolean];

function findWarningKinds(overrides: Partial<Rule>, otherRules: Rule[] = []) {
  const rule = createRule(overrides);
  const channel = findRuleChannel(rule, EQUIPMENT)!;
  return findRuleWarnings(rule, { channel, otherRules, activeProfile: NIGHT_PROFILE }).map(
    ({ kind }) => kind,
  );
}

it.each<Case>([
  ['is enabled', {}, true],
  ['is disabled', { enabled: false }, false],
  ['has another channel', { channelId: 'fan2' }, false],
])('shared channel: the other rule %s', (_description, overrides, isExpected) => {
  expect(findWarningKinds({}, [createRule(overrides)]).includes('sharedChannel')).toBe(isExpected);
});

it.each<Case>([
  ['turns on without a duration', {}, true],
  ['turns on with a duration', { durationMin: 1 }, false],
  ['turns off', { action: 'Off' }, false],
  ['drives a fan instead', { channelId: 'fan1' }, false],
])('unlimited relay: the rule %s', (_description, overrides, isExpected) => {
  expect(findWarningKinds({ channelId: 'relay1', ...overrides }).includes('unlimitedRelay')).toBe(isExpected);
});

it.each<Case>([
  ['has a cooldown of 0', { cooldownMin: 0 }, true],
  ['has a cooldown of 1 min', { cooldownMin: 1 }, false],
  ['turns off', { cooldownMin: 0, action: 'Off' }, false],
])('relay without a cooldown: a rule with a duration %s', (_description, overrides, isExpected) => {
  const kinds = findWarningKinds({ channelId: 'relay1', durationMin: 1, ...overrides });

  expect(kinds.includes('relayWithoutCooldown')).toBe(isExpected);
});

it.each<Case>([
  ['has no active hours', {}, true],
  ['is active exactly in the light period', { activeFrom: '18:00', activeTo: '10:00' }, false],
  ['is active 1 min early', { activeFrom: '17:59', activeTo: '10:00' }, true],
  [
    'has a run that ends with the light period',
    { activeFrom: '18:00', activeTo: '09:30', durationMin: 30 },
    false,
  ],
  [
    'has a run that outlasts the light period',
    { activeFrom: '18:00', activeTo: '09:30', durationMin: 31 },
    true,
  ],
  ['has a run of a whole day', { activeFrom: '19:00', activeTo: '20:00', durationMin: 1440 }, true],
  ['turns off', { action: 'Off' }, false],
  ['sets level 0', { action: 'SetLevel', level: 0 }, false],
])('dark period from 10:00 to 18:00: the rule %s', (_description, overrides, isExpected) => {
  expect(findWarningKinds({ channelId: 'light1', ...overrides }).includes('darkPeriod')).toBe(isExpected);
});

it('suggests active hours across midnight for a light period from 18:00 to 10:00', () => {
  const rule = createRule({ channelId: 'light1', durationMin: 30 });
  const channel = findRuleChannel(rule, EQUIPMENT)!;

  const warnings = findRuleWarnings(rule, { channel, otherRules: [], activeProfile: NIGHT_PROFILE });

  expect(warnings).toMatchObject([{ lightHours: { activeFrom: '18:00', activeTo: '09:30' } }]);
});

it.each<Case>([
  ['turns off below 75', { operator: '<', threshold: 75 }, true],
  ['turns off below 70', { operator: '<', threshold: 70 }, true],
  ['turns off below 65', { operator: '<', threshold: 65 }, false],
  ['turns off above 80', { threshold: 80 }, true],
  ['turns off on another sensor', { sensorId: 'temperature', operator: '<', threshold: 18 }, true],
  ['turns off in other hours', { activeFrom: '20:00', activeTo: '08:00' }, false],
  ['also turns on', { action: 'On' }, false],
])('oscillation with "on above 70": the other rule %s', (_description, overrides, isExpected) => {
  const otherRule = createRule({ action: 'Off', ...overrides });

  const kinds = findWarningKinds({ activeFrom: '08:00', activeTo: '20:00' }, [otherRule]);

  expect(kinds.includes('oscillation')).toBe(isExpected);
});
