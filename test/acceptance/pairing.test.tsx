import { screen } from '@testing-library/react-native';

import { openDiscoveredController, submitPairForm } from '../screens/pairing/pairingActions';
import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';

async function pairController() {
  const app = await renderApp({ isPaired: false });
  app.simulator.faults.forceSensorValue('co2', 777);
  await openDiscoveredController();
  await submitPairForm();
  return app;
}

describe('Pairing', () => {
  it('opens the Dashboard with an Online badge', async () => {
    await pairController();

    expect(screen.getByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('shows live sensor tiles', async () => {
    const app = await pairController();
    expect(screen.getByRole('button', { name: /CO₂.*777/ })).toBeOnTheScreen();

    app.simulator.faults.forceSensorValue('co2', 888);
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: /CO₂.*888/ })).toBeOnTheScreen();
  });

  it('stays paired after a relaunch', async () => {
    const app = await pairController();

    await app.relaunch();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });
});
