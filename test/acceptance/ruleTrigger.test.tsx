import { screen, within } from '@testing-library/react-native';

import { openRuleList, openTemplate, selectOption } from '../screens/rules/ruleActions';
import { advanceTime } from '../support/advanceTime';
import { enterText, openTab, pressButton } from '../support/userActions';

async function createRuleAtHumidity(humidity: number) {
  const app = await openRuleList([]);
  app.simulator.faults.forceSensorValue('humidity', humidity);
  await openTemplate('Start from scratch');
  await selectOption('Sensor', 'Tent RH');
  await enterText('Value', '70');
  await enterText('For at least', '0');
  await selectOption('Channel', 'Fan 1');
  await enterText('Name', 'Exhaust');
  await pressButton('Save');
  return app;
}

async function raiseHumidityTo72() {
  const { simulator } = await createRuleAtHumidity(70);
  simulator.faults.forceSensorValue('humidity', 72);
  await advanceTime(6000);
}

describe('Rule trigger', () => {
  it('leaves Fan 1 off at a humidity of 70', async () => {
    await createRuleAtHumidity(70);
    await advanceTime(6000);

    await openTab('Control');

    expect(screen.getByRole('switch', { name: 'Fan 1' })).not.toBeChecked();
  });

  it('turns Fan 1 on with the Rule tag when humidity rises to 72', async () => {
    await raiseHumidityTo72();

    await openTab('Control');

    const fanCard = within(screen.getByTestId('channel-fan1'));
    expect(fanCard.getByRole('switch')).toBeChecked();
    expect(fanCard.getByText('Rule')).toBeVisible();
  });

  it('updates the last-triggered time when humidity rises to 72', async () => {
    await raiseHumidityTo72();

    expect(screen.getByText('Last triggered 14:02')).toBeVisible();
  });
});
