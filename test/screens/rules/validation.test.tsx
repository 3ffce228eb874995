import { screen } from '@testing-library/react-native';

import type { WireRule } from '../../../dev/simulator/wireFormat';
import { enterText, pressButton, selectTime } from '../../support/userActions';
import { getRuleRequests, openRuleEditor, openRuleList, selectOption } from './ruleActions';

const LEVEL_RULE = { action: 'SetLevel', level: 50, holdSec: 10, durationMin: 10, cooldownMin: 10 } as const;
const FORMAT_MESSAGE = 'Use digits only, with one comma or point for decimals.';

it.each<[string, string, Partial<WireRule>]>([
  ['Name', 'A', { name: 'A' }],
  ['Name', 'A'.repeat(40), { name: 'A'.repeat(40) }],
  ['Value', '0', { threshold: 0 }],
  ['Value', '100', { threshold: 100 }],
  ['For at least', '0', { holdSec: 0 }],
  ['For at least', '3600', { holdSec: 3600 }],
  ['Level', '0', { level: 0 }],
  ['Level', '100', { level: 100 }],
  ['Duration', '', { durationMin: null }],
  ['Duration', '1', { durationMin: 1 }],
  ['Duration', '1440', { durationMin: 1440 }],
  ['Cooldown', '0', { cooldownMin: 0 }],
  ['Cooldown', '1440', { cooldownMin: 1440 }],
])('accepts %s "%s"', async (label, text, expected) => {
  const { simulator } = await openRuleEditor(LEVEL_RULE);

  await enterText(label, text);
  await pressButton('Save');

  expect(simulator.state.rules[0]).toMatchObject(expected);
});

it.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'A'.repeat(41), 'Use at most 40 characters.'],
  ['Value', '-0.1', 'Enter 0 to 100 %.'],
  ['Value', '100.1', 'Enter 0 to 100 %.'],
  ['Value', '', 'Enter a number.'],
  ['Value', '1,2,3', FORMAT_MESSAGE],
  ['Value', '12abc', FORMAT_MESSAGE],
  ['For at least', '-1', 'Enter 0 to 3600 s.'],
  ['For at least', '3601', 'Enter 0 to 3600 s.'],
  ['For at least', '1.5', 'Enter a whole number.'],
  ['Level', '-1', 'Enter 0 to 100 %.'],
  ['Level', '101', 'Enter 0 to 100 %.'],
  ['Level', '', 'Enter a number.'],
  ['Duration', '0', 'Enter 1 to 1440 min.'],
  ['Duration', '1441', 'Enter 1 to 1440 min.'],
  ['Cooldown', '-1', 'Enter 0 to 1440 min.'],
  ['Cooldown', '1441', 'Enter 0 to 1440 min.'],
])('rejects %s "%s" at the field', async (label, text, message) => {
  const app = await openRuleEditor(LEVEL_RULE);

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
  expect(getRuleRequests(app, 'PUT')).toEqual([]);
});

it('states the temperature limits in the unit of the grower', async () => {
  await openRuleEditor({ sensorId: 'temperature' }, { settings: { temperatureUnit: 'F' } });

  await enterText('Value', '176.1');
  await pressButton('Save');

  expect(screen.getByText('Enter -40 to 176 °F.')).toBeVisible();
});

it('rejects the name of another rule, ignoring case', async () => {
  await openRuleList([{}, { id: 'heat', name: 'Heating' }]);
  await pressButton(/^Vent/);

  await enterText('Name', 'HEATING ');
  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'That name is already in use.');
});

it('requires another sensor for a rule whose sensor is missing', async () => {
  await openRuleEditor({ sensorId: 'removed', enabled: false });

  await pressButton('Save');

  expect(screen.getByText('Choose a sensor.')).toBeVisible();
});

it('ignores an invalid level once the action does not use it', async () => {
  const { simulator } = await openRuleEditor(LEVEL_RULE);
  await enterText('Level', '500');

  await selectOption('Action', 'Turn on');
  await pressButton('Save');

  expect(simulator.state.rules[0]).toMatchObject({ action: 'On', level: null });
});

describe('a level for a channel that is not dimmable', () => {
  beforeEach(async () => {
    await openRuleEditor(LEVEL_RULE);
    await selectOption('Channel', 'Fan 2');
    await pressButton('Save');
  });

  it('is rejected', () => {
    expect(screen.getByText('This channel only turns on or off.')).toBeVisible();
  });

  it('loses its error when a dimmable channel is selected', async () => {
    await selectOption('Channel', 'Light 1');

    expect(screen.queryByText('This channel only turns on or off.')).toBeNull();
  });
});

describe('active hours', () => {
  it.each(['From', 'Until'])('rejects "%s" alone', async (label) => {
    await openRuleEditor();

    await selectTime(label, '08:00');
    await pressButton('Save');

    expect(screen.getByText('Set both times, or clear both.')).toBeVisible();
  });

  it('rejects equal times', async () => {
    await openRuleEditor({ activeFrom: '08:00', activeTo: '20:00' });

    await selectTime('Until', '08:00');
    await pressButton('Save');

    expect(screen.getByText('Choose two different times.')).toBeVisible();
  });

  it('saves cleared times as null', async () => {
    const { simulator } = await openRuleEditor({ activeFrom: '08:00', activeTo: '20:00' });

    await pressButton('Clear From');
    await pressButton('Clear Until');
    await pressButton('Save');

    expect(simulator.state.rules[0]).toMatchObject({ activeFrom: null, activeTo: null });
  });
});
