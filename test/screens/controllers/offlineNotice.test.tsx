import { screen } from '@testing-library/react-native';

import { SCAN_DURATION_MS } from '../../../src/state/discovery/controllerScan';
import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressElement } from '../../support/userActions';
import { queryBadge, waitUntilOffline } from './controllerActions';

/** Resolves during the automatic scan. */
async function renderOffline() {
  const app = await renderApp({
    beforeLaunch({ simulator, services }) {
      simulator.faults.powerOff();
      services.discovery.controllers = [];
      jest.spyOn(services.discovery, 'startScan');
    },
  });
  await advanceTime(11_000);
  return { ...app, discovery: app.services.discovery };
}

describe('Try again', () => {
  it('reconnects without waiting for the next poll', async () => {
    const app = await renderOffline();
    app.simulator.faults.powerOn();

    await pressButton('Try again');

    expect(queryBadge('Online')).toBeOnTheScreen();
  });

  it('is busy while the controller has not answered', async () => {
    const app = await renderOffline();
    app.simulator.faults.powerOn();
    app.simulator.faults.setHang(true);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
  });

  it('says when it tried, after a failure', async () => {
    await renderOffline();

    await pressButton('Try again');

    expect(screen.getByText(/Tried again at 14:02\./)).toBeOnTheScreen();
  });
});

describe('Find on network', () => {
  it('is busy during the scan', async () => {
    await renderOffline();

    await pressButton('Find on network');

    expect(screen.getByRole('button', { name: 'Find on network' })).toBeBusy();
  });

  it('says when the controller was not found', async () => {
    await renderOffline();

    await pressButton('Find on network');
    await advanceTime(SCAN_DURATION_MS, 5000);

    expect(screen.getByText(/It wasn’t found on this Wi-Fi\./)).toBeOnTheScreen();
  });

  it('leads to the system settings when local network access is denied', async () => {
    const app = await renderOffline();
    app.discovery.access = 'denied';

    await pressButton('Find on network');
    await pressButton('Open settings');

    expect(app.services.deviceSettings.systemSettingsOpenCount).toBe(1);
  });
});

describe('the automatic scan', () => {
  it('runs once per episode, however many tabs are opened', async () => {
    const { discovery } = await renderOffline();

    await openTab('Control');
    await openTab('Automation');
    await pressElement('tab', 'Rules');
    await advanceTime(60_000, 5000);

    expect(discovery.startScan).toHaveBeenCalledTimes(1);
  });

  it('ends after its duration', async () => {
    const { discovery } = await renderOffline();
    expect(discovery.activeScanCount).toBe(1);

    await advanceTime(SCAN_DURATION_MS, 5000);

    expect(discovery.activeScanCount).toBe(0);
  });

  it('stops in the background', async () => {
    const app = await renderOffline();

    await app.enterBackground();

    expect(app.discovery.activeScanCount).toBe(0);
  });

  it('stops when the controller answers', async () => {
    const app = await renderOffline();

    app.simulator.faults.powerOn();
    await advanceTime(5000);

    expect(app.discovery.activeScanCount).toBe(0);
  });

  it('runs again in the next episode', async () => {
    const app = await renderOffline();
    app.simulator.faults.powerOn();
    await advanceTime(5000);

    app.simulator.faults.powerOff();
    await waitUntilOffline();

    expect(app.discovery.startScan).toHaveBeenCalledTimes(2);
  });
});
