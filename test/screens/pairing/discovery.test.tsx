import { act, screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { findControllers } from './pairingActions';

async function renderWelcome() {
  const app = await renderApp({ isPaired: false, definitions: [MAIN_TENT, SEEDLING_SHELF] });
  return { app, discovery: app.services.discovery };
}

describe('a scan', () => {
  it('lists each controller as it arrives', async () => {
    const { discovery } = await renderWelcome();
    discovery.resultDelayMs = 900;

    await findControllers();
    expect(screen.getByText('Main tent')).toBeOnTheScreen();
    expect(screen.queryByText('Seedling shelf')).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText('Seedling shelf')).toBeOnTheScreen();
  });

  it('lists a repeated serial once, at its latest address', async () => {
    const { discovery } = await renderWelcome();
    discovery.controllers = ['192.168.1.50', '192.168.1.77'].map((host) => ({
      ...MAIN_TENT,
      host,
      port: 80,
    }));

    await findControllers();

    expect(screen.getByRole('button', { name: /Main tent/ })).toHaveTextContent(/192\.168\.1\.77/);
  });

  it('shows its progress over 15 s', async () => {
    await renderWelcome();

    await pressButton('Find controllers');
    await advanceTime(6000);

    expect(
      screen.getByRole('progressbar', { name: 'Search progress', value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  it('stops after 15 s and keeps its results', async () => {
    const { discovery } = await renderWelcome();

    await pressButton('Find controllers');
    await advanceTime(15_000);

    expect(discovery.activeScanCount).toBe(0);
    expect(screen.getByText('2 controllers found')).toBeOnTheScreen();
  });

  it.each(['Back', 'Enter address manually', /Main tent/])('stops on leaving through %s', async (button) => {
    const { discovery } = await renderWelcome();
    await findControllers();
    expect(discovery.activeScanCount).toBe(1);

    await pressButton(button);

    expect(discovery.activeScanCount).toBe(0);
  });

  it('runs only while the app is in the foreground', async () => {
    const { app, discovery } = await renderWelcome();
    await findControllers();

    await app.enterBackground();
    expect(discovery.activeScanCount).toBe(0);

    await app.enterForeground();
    expect(discovery.activeScanCount).toBe(1);
  });

  it('runs when the permission is unknown', async () => {
    const { discovery } = await renderWelcome();
    discovery.access = 'unknown';

    await findControllers();

    expect(screen.getByText('Main tent')).toBeOnTheScreen();
  });
});

describe('a scan without results', () => {
  it('says that both devices must be on the same Wi-Fi', async () => {
    const { discovery } = await renderWelcome();
    discovery.controllers = [];

    await pressButton('Find controllers');
    await advanceTime(15_000);

    expect(screen.getByText(/must be on the same Wi-Fi/)).toBeOnTheScreen();
  });

  it('says when discovery is unavailable', async () => {
    const { discovery } = await renderWelcome();
    discovery.failure = 'unavailable';

    await findControllers();

    expect(screen.getByText('Can’t search this network')).toBeOnTheScreen();
  });

  it('can be repeated', async () => {
    const { discovery } = await renderWelcome();
    const controllers = discovery.controllers.splice(0);
    await pressButton('Find controllers');
    await advanceTime(15_000);
    discovery.controllers = controllers;

    await pressButton('Search again');
    await advanceTime(1000);

    expect(screen.getByText('Main tent')).toBeOnTheScreen();
  });
});

describe('a denied local network permission', () => {
  async function denyPermission() {
    const { app, discovery } = await renderWelcome();
    discovery.access = 'denied';
    await findControllers();
    return { app, discovery };
  }

  it('offers the system settings', async () => {
    const { app } = await denyPermission();

    await pressButton('Open settings');

    expect(app.services.deviceSettings.systemSettingsOpenCount).toBe(1);
  });

  it.each(['background', 'inactive'] as const)('is checked again after the app was %s', async (state) => {
    const { app, discovery } = await denyPermission();

    await act(async () => app.services.appLifecycle.setState(state));
    discovery.access = 'granted';
    await app.enterForeground();
    await advanceTime(1000);

    expect(screen.getByText('Main tent')).toBeOnTheScreen();
  });

  it('does not open the permission dialog again on returning', async () => {
    const { app, discovery } = await denyPermission();
    const checkAccess = jest.spyOn(discovery, 'checkLocalNetworkAccess');

    await app.enterBackground();
    await app.enterForeground();
    await advanceTime(1000);

    expect(checkAccess).not.toHaveBeenCalled();
    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
  });
});
