import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/userActions';
import { openRuleEditor, selectOption } from './ruleActions';

it('limits the runs of a rule that is changed to turn a relay on', async () => {
  const { simulator } = await openRuleEditor();

  await selectOption('Channel', 'Pump');
  await pressButton('Save');

  expect(simulator.state.rules).toMatchObject([{ channelId: 'relay1', durationMin: 1, cooldownMin: 120 }]);
});

it('removes those limits when the rule is changed to turn the relay off', async () => {
  const { simulator } = await openRuleEditor();
  await selectOption('Channel', 'Heater');

  await selectOption('Action', 'Turn off');
  await pressButton('Save');

  expect(simulator.state.rules).toMatchObject([{ action: 'Off', durationMin: null, cooldownMin: 0 }]);
});

it.each(['Duration', 'Cooldown'])('keeps a typed %s when a relay is selected', async (label) => {
  await openRuleEditor();
  await enterText(label, '7');

  await selectOption('Channel', 'Pump');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('7');
});
