import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectTime } from '../../support/userActions';
import { openRuleEditor, openRuleList, openTemplate, selectOption } from './ruleActions';

it('names another rule that drives the channel', async () => {
  await openRuleList([{ name: 'Keep dry' }]);

  await openTemplate('Cool when hot');

  expect(screen.getByText('“Keep dry” also drives Fan 1.')).toBeVisible();
  expect(screen.getByText('The rule that triggered last wins.')).toBeVisible();
});

it('does not report a rule as conflicting with itself', async () => {
  await openRuleEditor();

  expect(screen.queryByText(/also drives/)).toBeNull();
});

it('warns about a light that can turn on in the dark period', async () => {
  await openRuleEditor();

  await selectOption('Channel', 'Light 2');

  expect(screen.getByText('This can turn Light 2 on in the dark period.')).toBeVisible();
});

it('removes the dark period warning when the active hours are in the light period', async () => {
  await openRuleEditor({ channelId: 'light2' });

  await selectTime('From', '05:00');
  await selectTime('Until', '23:00');

  expect(screen.queryByText(/dark period/)).toBeNull();
});

it('sets active hours in which every run ends by lights off, in one tap', async () => {
  const { simulator } = await openRuleEditor({ channelId: 'light2', durationMin: 30 });

  await pressButton('Limit to light hours');
  await pressButton('Save');

  expect(simulator.state.rules).toMatchObject([{ activeFrom: '05:00', activeTo: '22:30' }]);
});

it('offers no active hours for a run that is as long as the light period', async () => {
  await openRuleEditor({ channelId: 'light2', durationMin: 18 * 60 });

  expect(screen.getByText('No run fits within the light hours of “Basil 18/6”.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Limit to light hours' })).toBeNull();
});

it('warns about a relay without a duration', async () => {
  await openRuleEditor({ channelId: 'relay1', durationMin: 1 });

  await enterText('Duration', '');

  expect(screen.getByText('Pump has no time limit.')).toBeVisible();
});

it('warns about a relay whose runs can follow one another without a pause', async () => {
  await openRuleEditor({ channelId: 'relay1', durationMin: 1, cooldownMin: 60 });

  await enterText('Cooldown', '0');

  expect(screen.getByText('Pump can run without a pause.')).toBeVisible();
});

it('warns about two rules that would switch a channel back and forth', async () => {
  await openRuleList([{}, { id: 'stop', name: 'Stop', operator: '<', threshold: 65, action: 'Off' }]);
  await pressButton(/^Vent/);

  await enterText('Value', '60');

  expect(screen.getByText('Fan 1 could switch back and forth.')).toBeVisible();
});

it('saves a rule that has a warning', async () => {
  const { simulator } = await openRuleEditor();
  await selectOption('Channel', 'Pump');
  await enterText('Duration', '');

  await pressButton('Save');

  expect(simulator.state.rules[0]).toMatchObject({ channelId: 'relay1', durationMin: null });
});
