import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { enterText, pressButton } from '../../support/userActions';
import { getRuleRequests, openRuleEditor, openRuleList, openTemplate } from './ruleActions';

it('shows a 422 message at its field', async () => {
  const app = await openRuleEditor();
  stubResponse(app.simulator, 'PUT', 422, { errors: { holdSec: 'At most 600 on this model' } });

  await enterText('For at least', '900');
  await pressButton('Save');

  expect(screen.getByLabelText('For at least')).toHaveProp('accessibilityHint', 'At most 600 on this model');
});

it.each(['level', 'enabled', 'storage'])('shows a 422 message for "%s" at form level', async (errorKey) => {
  const app = await openRuleEditor();
  stubResponse(app.simulator, 'PUT', 422, { errors: { [errorKey]: 'Not supported' } });

  await enterText('Value', '75');
  await pressButton('Save');

  expect(screen.getByText('Not supported')).toBeVisible();
});

describe('an offline save', () => {
  async function saveWhileOffline() {
    const app = await openRuleEditor();
    await enterText('Value', '75');
    app.simulator.faults.powerOff();
    await advanceTime(45_000);
    await pressButton('Save');
    return app;
  }

  it('shows a toast and keeps the typed text', async () => {
    const { services } = await saveWhileOffline();

    expect(services.toaster.toasts).toEqual([{ title: 'Rule not saved', kind: 'error' }]);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('75');
  });

  it('is not sent after the controller returns', async () => {
    const app = await saveWhileOffline();

    app.simulator.faults.powerOn();
    await advanceTime(15_000);

    expect(getRuleRequests(app, 'PUT')).toEqual([]);
  });
});

it('creates one rule on a double tap', async () => {
  const app = await openRuleList([]);
  await openTemplate('Vent when humid');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');

  expect(getRuleRequests(app, 'POST')).toHaveLength(1);
});

it('finds a created rule by its name when the response is lost', async () => {
  const app = await openRuleList([]);
  await openTemplate('Vent when humid');
  app.simulator.faults.dropNextResponse('POST');

  await pressButton('Save');
  await advanceTime(5000);

  expect(getRuleRequests(app, 'POST')).toHaveLength(1);
  expect(app.services.toaster.toasts).toEqual([{ title: 'Rule saved', kind: 'success' }]);
});

it('asks before leaving with unsaved changes', async () => {
  await openRuleEditor();
  await enterText('Value', '75');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('leaves without asking when nothing was changed', async () => {
  await openRuleEditor();

  await pressButton('Back');

  expect(screen.getByRole('switch', { name: 'Vent' })).toBeVisible();
});

describe('a change on the controller during an edit', () => {
  it('is not a conflict when the rule only triggered', async () => {
    const { simulator } = await openRuleEditor();
    await enterText('Cooldown', '5');
    simulator.faults.forceSensorValue('humidity', 90);
    await advanceTime(6000);

    await pressButton('Save');

    expect(simulator.state.rules[0]).toMatchObject({ cooldownMin: 5, lastTriggeredAt: expect.any(String) });
  });

  it('can be loaded into the form', async () => {
    const { simulator } = await openRuleEditor();
    await enterText('Value', '75');
    simulator.state.rules[0]!.threshold = 90;
    await pressButton('Save');

    await pressButton(/^Load the other version/);

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('90');
    expect(screen.getByText('When Tent RH is above 90 %, turn Fan 1 on.')).toBeVisible();
  });

  it('offers to save a deleted rule as new', async () => {
    const { simulator } = await openRuleEditor();
    await enterText('Value', '75');
    simulator.state.rules = [];
    await pressButton('Save');

    await pressButton('Save as new');

    expect(simulator.state.rules).toMatchObject([{ name: 'Vent', threshold: 75 }]);
  });

  it('blocks the save when the sensor was removed', async () => {
    const { simulator } = await openRuleEditor();
    simulator.faults.removeSensor('humidity');
    await advanceTime(6000);

    await pressButton('Save');

    expect(screen.getByText('Choose a sensor.')).toBeVisible();
  });
});
