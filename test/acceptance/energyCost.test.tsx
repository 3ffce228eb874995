import { screen, within } from '@testing-library/react-native';

import { createRecord } from '../support/energyFixtures';
import { renderApp } from '../support/renderApp';
import { enterText, openTab, pressButton } from '../support/userActions';

describe('Energy cost', () => {
  it.each(['0.30', '0,30'])(
    'shows 0.60 for a channel with 2 kWh today at a price typed as %s',
    async (price) => {
      const { simulator } = await renderApp();
      simulator.state.energy = [createRecord({ channelId: 'relay2', kWh: 2 })];
      await pressButton('Settings');
      await pressButton(/Energy price/);
      await enterText('Price per kWh', price);
      await pressButton('Save');
      await pressButton('Back');

      await openTab('Energy');

      expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
      expect(within(screen.getByRole('button', { name: /^Heater/ })).getByText('€0.60')).toBeOnTheScreen();
    },
  );
});
