import { createRule } from '../../../test/support/ruleFixtures';
import type { Channel } from '../channel';
import { MINUTE_MS } from '../time';
import { findDrivingRule } from './drivingRule';
import type { Rule } from './rule';

const FAN: Channel = {
  id: 'fan1',
  kind: 'Fan',
  index: 1,
  label: 'Fan 1',
  on: true,
  level: 60,
  dimmable: true,
  ratedWatts: 35,
  mode: 'Rule',
  overrideUntilMs: null,
};

function createTriggeredRule(minute: number, overrides: Partial<Rule> = {}) {
  return createRule({ lastTriggeredAtMs: minute * MINUTE_MS, ...overrides });
}

it('returns the only rule of the channel before its trigger time is known', () => {
  const rule = createRule();

  expect(findDrivingRule(FAN, [createRule({ channelId: 'fan2' }), rule])).toBe(rule);
});

it.each(['Manual', 'Profile'] as const)('returns null in %s mode', (mode) => {
  expect(findDrivingRule({ ...FAN, mode }, [createRule()])).toBeNull();
});

it.each<[string, Partial<Rule>]>([
  ['is disabled', { enabled: false }],
  ['turns the channel off', { action: 'Off' }],
  ['sets another level', { action: 'SetLevel', level: 30 }],
])('ignores a later rule that %s', (_description, overrides) => {
  const rule = createTriggeredRule(0);

  expect(findDrivingRule(FAN, [rule, createTriggeredRule(5, overrides)])).toBe(rule);
});

it('returns the last triggered rule when its run ends last', () => {
  const rule = createTriggeredRule(5, { durationMin: 10 });

  expect(findDrivingRule(FAN, [rule, createTriggeredRule(0, { durationMin: 10 })])).toBe(rule);
});

it('returns null when an earlier run can outlast the latest run', () => {
  const rules = [createTriggeredRule(0, { durationMin: 60 }), createTriggeredRule(5, { durationMin: 10 })];

  expect(findDrivingRule(FAN, rules)).toBeNull();
});

it('returns null when none of several rules has triggered', () => {
  expect(findDrivingRule(FAN, [createRule(), createRule()])).toBeNull();
});
