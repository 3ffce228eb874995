import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { openTab, pressButton, pressElement } from '../../support/userActions';
import { openRuleList } from './ruleActions';

const SHADE_RULE = {
  name: 'Shade',
  sensorId: 'temperature',
  threshold: 30,
  channelId: 'light1',
  action: 'Off',
} as const;

/** The active profile has Light 1 on, and the triggered rule turns it off. */
async function openControlWithRunningRule() {
  const app = await openRuleList([SHADE_RULE], { settings: { defaultOverrideMin: 5 } });
  app.simulator.faults.forceSensorValue('temperature', 35);
  await openTab('Control');
  await advanceTime(6000);
  return app;
}

function getLightState() {
  const card = within(screen.getByTestId('channel-light1'));
  const mode = ['Manual', 'Rule', 'Profile'].find((label) => card.queryByText(label));
  return { mode, isOn: card.queryByRole('switch', { checked: true }) !== null };
}

it('gives a rule priority over the profile', async () => {
  await openControlWithRunningRule();

  expect(getLightState()).toEqual({ mode: 'Rule', isOn: false });
});

it('names the rule that drives the channel', async () => {
  await openControlWithRunningRule();

  expect(within(screen.getByTestId('channel-light1')).getByText('Shade')).toBeVisible();
});

it('returns the channel to the profile when the condition ends', async () => {
  const { simulator } = await openControlWithRunningRule();

  simulator.faults.forceSensorValue('temperature', 25);
  await advanceTime(6000);

  expect(getLightState()).toEqual({ mode: 'Profile', isOn: true });
});

it('gives a manual override priority over the rule until it expires', async () => {
  await openControlWithRunningRule();

  await pressElement('switch', 'Light 1');
  await advanceTime(5 * MINUTE_MS - 10_000, 5000);

  expect(getLightState()).toEqual({ mode: 'Manual', isOn: true });
});

it('returns the channel to the rule when the override expires', async () => {
  await openControlWithRunningRule();
  await pressElement('switch', 'Light 1');

  await advanceTime(5 * MINUTE_MS + 10_000, 5000);

  expect(getLightState()).toEqual({ mode: 'Rule', isOn: false });
});

it('returns the channel to the rule when the override is released', async () => {
  await openControlWithRunningRule();
  await pressElement('switch', 'Light 1');

  await pressButton('Release Light 1');

  expect(getLightState()).toEqual({ mode: 'Rule', isOn: false });
});

it('gives the last triggered of two rules priority', async () => {
  const { simulator } = await openRuleList([
    { id: 'dry', name: 'Dry', channelId: 'light1', action: 'On' },
    SHADE_RULE,
  ]);
  await openTab('Control');
  simulator.faults.forceSensorValue('temperature', 35);
  await advanceTime(6000);

  simulator.faults.forceSensorValue('humidity', 90);
  await advanceTime(6000);

  expect(getLightState()).toEqual({ mode: 'Rule', isOn: true });
});
