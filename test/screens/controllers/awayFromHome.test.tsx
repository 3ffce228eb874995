import { screen } from '@testing-library/react-native';

import type { Location, SavedController } from '../../../src/domain/controller';
import { advanceTime } from '../../support/advanceTime';
import { getSimulatorAddress } from '../../support/fixture';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';
import { submitAddressForm, submitPairForm } from '../pairing/pairingActions';
import {
  getRequestsTo,
  openControllerDetail,
  openSwitcher,
  queryBadge,
  waitUntilOffline,
} from './controllerActions';
import { REMOTE_ADDRESS, TWO_CONTROLLERS } from './controllerFixtures';

const HOME_ADDRESS = getSimulatorAddress(0);

/** Launches the app on a network where only the remote address answers, and waits for Offline. */
async function renderAwayFromHome(
  savedController: Partial<SavedController> = { remoteAddress: REMOTE_ADDRESS },
) {
  const app = await renderApp({
    savedController,
    beforeLaunch({ network, services, simulator }) {
      network.detach(HOME_ADDRESS);
      network.attach(REMOTE_ADDRESS, simulator);
      services.discovery.controllers = [];
    },
  });
  await advanceTime(11_000);
  return app;
}

/** Launches the app on the home network, where the remote address does not answer. */
function renderAtHome(location: Location) {
  return renderApp({
    definitions: TWO_CONTROLLERS,
    savedController: { remoteAddress: REMOTE_ADDRESS, location },
  });
}

describe('away from home', () => {
  it('sends nothing to the remote address on its own', async () => {
    const app = await renderAwayFromHome();

    await waitUntilOffline();

    expect(getRequestsTo(app, REMOTE_ADDRESS)).toEqual([]);
  });

  it('connects with one tap in the Offline notice', async () => {
    await renderAwayFromHome();

    await pressButton('Switch to Away');

    expect(queryBadge('Online')).toBeOnTheScreen();
  });

  it('connects with one tap in the switcher', async () => {
    await renderAwayFromHome();
    await openSwitcher();

    await pressElement('tab', 'Away');

    expect(screen.getByRole('radio', { name: /^Main tent, Online/ })).toBeOnTheScreen();
  });

  it('adds a remote address from the Offline notice', async () => {
    await renderAwayFromHome({});

    await pressButton('Add remote address');
    await submitAddressForm('100.64.0.7', '8080');
    await submitPairForm();
    await pressButton('Switch to Away');

    expect(queryBadge('Online')).toBeOnTheScreen();
  });

  it('names Away as a cause when the remote address does not answer', async () => {
    const app = await renderAwayFromHome({ remoteAddress: REMOTE_ADDRESS, location: 'Away' });
    app.simulator.faults.powerOff();

    await waitUntilOffline();

    expect(screen.getByText(/set to Away, so check your VPN/)).toBeOnTheScreen();
  });

  it('stays at Home when the switch cannot be saved', async () => {
    const app = await renderAwayFromHome();
    app.services.keyValueStore.writeError = new Error('Disk full');

    await pressButton('Switch to Away');

    expect(app.services.toaster.toasts).toEqual([{ title: 'Can’t save to this phone', kind: 'error' }]);
    expect(getRequestsTo(app, REMOTE_ADDRESS)).toEqual([]);
  });
});

describe('back at home while set to Away', () => {
  it('sends nothing to the home address on its own', async () => {
    const app = await renderAtHome('Away');

    await waitUntilOffline();

    expect(getRequestsTo(app, HOME_ADDRESS)).toEqual([]);
  });

  it('finds the controller on the Wi-Fi and offers Home', async () => {
    await renderAtHome('Away');
    await advanceTime(11_000);
    expect(screen.getByText('Main tent is on this Wi-Fi')).toBeOnTheScreen();

    await pressButton('Switch to Home');

    expect(queryBadge('Online')).toBeOnTheScreen();
  });
});

describe('editing addresses', () => {
  it('changes the home address after a login there', async () => {
    const app = await renderAtHome('Home');
    app.network.attach({ host: '192.168.1.90', port: 80 }, app.simulator);
    await openControllerDetail('Main tent');

    await pressButton(/^Home address/);
    await submitAddressForm('192.168.1.90');
    await submitPairForm();

    expect(screen.getByRole('button', { name: 'Home address' })).toHaveTextContent(/192\.168\.1\.90/);
  });

  it('keeps the remote address when another serial answers at the new one', async () => {
    const app = await renderAtHome('Home');
    await openControllerDetail('Main tent');

    await pressButton(/^Remote address/);
    await submitAddressForm(getSimulatorAddress(1).host, '80');
    await submitPairForm('sprout');

    expect((await app.getSavedControllers())[0]?.remoteAddress).toEqual(REMOTE_ADDRESS);
  });

  it('returns to Home when the remote address in use is removed', async () => {
    const app = await renderAtHome('Away');
    await openControllerDetail('Main tent');

    await pressButton('Remove remote address');
    await pressButton('Remove');

    expect((await app.getSavedControllers())[0]).toMatchObject({ remoteAddress: null, location: 'Home' });
  });
});
