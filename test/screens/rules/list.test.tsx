import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import type { TestApp } from '../../support/renderApp';
import { stubResponse } from '../../support/stubResponse';
import { openTab, pressButton, pressElement } from '../../support/userActions';
import { getRuleRequests, openRuleList, selectOption } from './ruleActions';

function getRuleSwitch() {
  return screen.getByRole('switch', { name: 'Vent' });
}

it('shows a rule as a sentence', async () => {
  await openRuleList([{ holdSec: 30, durationMin: 10 }]);

  expect(screen.getByText('When Tent RH is above 70 % for 30 s, turn Fan 1 on for 10 min.')).toBeVisible();
});

it('offers a new rule when there are none', async () => {
  await openRuleList([]);

  expect(screen.getByText('No rules yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New rule' })).toBeEnabled();
});

it('shows a skeleton while the rules load', async () => {
  await openRuleList([{}], { beforeLaunch: ({ simulator }) => simulator.faults.setLatency(3000, '/rules') });

  expect(screen.getByLabelText('Loading rules')).toBeVisible();
});

it('loads the rules on a retry after a failure', async () => {
  const app = await openRuleList([{}], {
    beforeLaunch: ({ simulator }) => stubResponse(simulator, 'rules', 500),
  });
  expect(screen.getByText('Couldn’t load the rules')).toBeVisible();
  app.simulator.faults.setInterceptor(null);

  await pressButton('Try again');

  expect(getRuleSwitch()).toBeChecked();
});

it('shows cached rules with disabled switches after an offline launch', async () => {
  const app = await openRuleList();
  await app.enterBackground();
  app.simulator.faults.powerOff();

  await app.relaunch();
  await advanceTime(20_000);
  await openTab('Automation');
  await openTab('Rules');

  expect(screen.getByText('When Tent RH is above 70 %, turn Fan 1 on.')).toBeVisible();
  expect(getRuleSwitch()).toBeDisabled();
});

it('does not report a missing sensor while the sensors cannot be read', async () => {
  await openRuleList([{}], { beforeLaunch: ({ simulator }) => stubResponse(simulator, 'sensors', 500) });

  expect(screen.queryByText('sensor missing')).toBeNull();
});

describe('refresh', () => {
  it('requests the rules every 5 s while the list is visible', async () => {
    const app = await openRuleList();
    const initialCount = getRuleRequests(app, 'GET').length;

    await advanceTime(20_500);

    expect(getRuleRequests(app, 'GET')).toHaveLength(initialCount + 4);
  });

  it.each<[string, (app: TestApp) => Promise<void>]>([
    ['on the Profiles segment', () => openTab('Profiles')],
    ['on another tab', () => openTab('Energy')],
    ['behind the editor', () => pressButton(/^Vent/)],
    ['in the background', (app) => app.enterBackground()],
  ])('requests no rules %s', async (_description, hideList) => {
    const app = await openRuleList();
    await hideList(app);
    const initialCount = getRuleRequests(app, 'GET').length;

    await advanceTime(20_000);

    expect(getRuleRequests(app, 'GET')).toHaveLength(initialCount);
  });
});

describe('enable switch', () => {
  it('changes only the enabled field on the controller', async () => {
    const { simulator } = await openRuleList();
    simulator.state.rules[0]!.threshold = 85;

    await pressElement('switch', 'Vent');

    expect(simulator.state.rules[0]).toMatchObject({ enabled: false, threshold: 85 });
    expect(getRuleSwitch()).not.toBeChecked();
  });

  it('keeps its value and is busy until the controller confirms', async () => {
    const { simulator } = await openRuleList();
    simulator.faults.setLatency(2000, 'PUT');

    await pressElement('switch', 'Vent');

    expect(getRuleSwitch()).toBeChecked();
    expect(getRuleSwitch()).toBeBusy();
  });

  it('keeps its value and shows the cause when the controller refuses', async () => {
    const app = await openRuleList();
    stubResponse(app.simulator, 'PUT', 422, { errors: { enabled: 'Rule is locked' } });

    await pressElement('switch', 'Vent');

    expect(getRuleSwitch()).toBeChecked();
    expect(screen.getByText('Rule is locked')).toBeVisible();
  });

  it('shows the read-back state after a lost response, without sending again', async () => {
    const app = await openRuleList();
    app.simulator.faults.dropNextResponse('PUT');

    await pressElement('switch', 'Vent');
    await advanceTime(6000);

    expect(getRuleSwitch()).not.toBeChecked();
    expect(getRuleRequests(app, 'PUT')).toHaveLength(1);
  });
});

describe('missing equipment', () => {
  it('tags a rule whose sensor is removed, and does not let it be enabled', async () => {
    const { simulator } = await openRuleList();

    simulator.faults.removeSensor('humidity');
    await advanceTime(6000);

    expect(screen.getByText('sensor missing')).toBeVisible();
    expect(getRuleSwitch()).not.toBeChecked();
    expect(getRuleSwitch()).toBeDisabled();
  });

  it('lets a rule without a sensor be disabled when the controller left it enabled', async () => {
    const { simulator } = await openRuleList([{ sensorId: 'removed' }]);

    await pressElement('switch', 'Vent');

    expect(simulator.state.rules[0]?.enabled).toBe(false);
  });

  it('lets the rule be enabled once it has another sensor', async () => {
    const { simulator } = await openRuleList([{ sensorId: 'removed', enabled: false }]);
    await pressButton(/^Vent/);
    await selectOption('Sensor', 'Tent RH');
    await pressButton('Save');

    await pressElement('switch', 'Vent');

    expect(simulator.state.rules[0]).toMatchObject({ enabled: true, sensorId: 'humidity', threshold: 70 });
  });

  it('tags a rule whose channel is removed, and does not let it be enabled', async () => {
    await openRuleList([{ channelId: 'removed', enabled: false }]);

    expect(screen.getByText('channel missing')).toBeVisible();
    expect(getRuleSwitch()).toBeDisabled();
  });
});
