import type { Page } from 'playwright-core';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { AppSession } from '../../browser/AppSession';
import { fillField, pressButtons } from '../../browser/pageActions';
import type { Scene } from '../scene';

const LONG_NAME = 'North greenhouse, tomatoes and peppers 2';

async function scanFor(
  { page, jumpTime }: AppSession,
  durationMs: number,
  expectedText: string,
): Promise<void> {
  await pressButtons(page, 'Find controllers');
  await page.getByText('Enter address manually').nth(1).waitFor();
  await jumpTime(durationMs);
  await page.getByText(expectedText).waitFor();
}

async function openPairScreen(page: Page): Promise<void> {
  await pressButtons(page, 'Find controllers');
  await pressButtons(page, /Main tent/);
  await page.getByText('Pair controller').waitFor();
}

async function submitPassword(page: Page, password: string, expectedText: string): Promise<void> {
  await fillField(page, 'Password', password);
  await pressButtons(page, 'Pair');
  await page.getByText(expectedText).waitFor();
}

async function submitAddress(page: Page, host: string, port: string): Promise<void> {
  await fillField(page, 'Host', host);
  await fillField(page, 'Port', port);
  await pressButtons(page, 'Continue');
}

function createFailureScene(
  name: string,
  expectedText: string,
  injectFault: (app: AppSession) => unknown,
): Scene {
  return {
    name,
    async prepareScreen(app) {
      await openPairScreen(app.page);
      await injectFault(app);
      await submitPassword(app.page, MAIN_TENT.password, expectedText);
    },
  };
}

async function openRepairScreen({ page, simulator, advanceTime }: AppSession): Promise<void> {
  await page.getByText('Online').waitFor();
  simulator.faults.revokeTokens();
  await advanceTime(5000);
  await pressButtons(page, 'Enter password');
  await page.getByRole('heading', { name: 'Pair again' }).waitFor();
}

async function openRemoteAddressScreen({ page, simulator, advanceTime }: AppSession): Promise<void> {
  await page.getByText('Online').waitFor();
  simulator.faults.powerOff();
  await advanceTime(50_000);
  await pressButtons(page, 'Add remote address');
  await page.getByText('With a port forward').waitFor();
}

export const scenes: Scene[] = [
  { name: 'welcome', prepareScreen: ({ page }) => page.getByText('Find controllers').waitFor() },
  {
    name: 'discovery-searching',
    fakeSettings: { discoveredControllers: [] },
    prepareScreen: (app) => scanFor(app, 2000, 'Searching your Wi-Fi'),
  },
  { name: 'discovery-results', prepareScreen: (app) => scanFor(app, 5000, '2 controllers found') },
  {
    name: 'discovery-finished',
    definitions: [{ ...MAIN_TENT, name: LONG_NAME }, SEEDLING_SHELF],
    async prepareScreen(app) {
      await scanFor(app, 0, '2 controllers found');
      await app.jumpTime(15_000);
      await app.page.getByText('Search again').waitFor();
    },
  },
  {
    name: 'discovery-nothing-found',
    fakeSettings: { discoveredControllers: [] },
    prepareScreen: (app) => scanFor(app, 15_000, 'No controllers found'),
  },
  {
    name: 'discovery-permission-denied',
    fakeSettings: { localNetworkAccess: 'denied' },
    prepareScreen: (app) => scanFor(app, 0, 'Local network access is off'),
  },
  {
    name: 'discovery-unavailable',
    fakeSettings: { discoveryFailure: 'unavailable' },
    prepareScreen: (app) => scanFor(app, 0, 'Can’t search this network'),
  },
  {
    name: 'manual-address',
    async prepareScreen({ page }) {
      await pressButtons(page, 'Enter address manually');
      await page.getByText('Where to find the address').waitFor();
    },
  },
  {
    name: 'manual-address-invalid',
    async prepareScreen({ page }) {
      await pressButtons(page, 'Enter address manually');
      await submitAddress(page, '192.168.001.010', '70000');
      await page.getByText('Leave out leading zeros').waitFor();
    },
  },
  { name: 'pair', prepareScreen: ({ page }) => openPairScreen(page) },
  {
    name: 'pair-pending',
    async prepareScreen({ page, simulator }) {
      await openPairScreen(page);
      simulator.faults.setHang(true);
      await fillField(page, 'Password', MAIN_TENT.password);
      await pressButtons(page, 'Pair');
    },
  },
  {
    name: 'pair-wrong-password',
    async prepareScreen({ page }) {
      await openPairScreen(page);
      await submitPassword(page, 'incorrect', 'Wrong password');
    },
  },
  createFailureScene('pair-unreachable', 'Can’t reach the controller', ({ simulator }) =>
    simulator.faults.powerOff(),
  ),
  createFailureScene(
    'pair-permission-denied',
    'Local network access is off',
    ({ simulator, configureFakes }) => {
      simulator.faults.powerOff();
      return configureFakes({ localNetworkAccess: 'denied' });
    },
  ),
  createFailureScene('pair-not-a-controller', 'isn’t a grow controller', ({ simulator }) =>
    simulator.faults.setInterceptor(() => new Response('<html>Router</html>')),
  ),
  createFailureScene('pair-storage-failure', 'Can’t save to this phone', ({ configureFakes }) =>
    configureFakes({ tokenStoreFailure: 'write' }),
  ),
  {
    name: 'discovery-already-paired',
    pairedCount: 2,
    async prepareScreen({ page, addresses, configureFakes }) {
      await page.getByText('Online').waitFor();
      await configureFakes({
        discoveredControllers: addresses.map((address, index) =>
          index === 0 ? address : { ...address, host: 'localhost' },
        ),
      });
      await pressButtons(page, /switch controller/);
      await pressButtons(page, 'Add controller');
      await page.getByText('2 controllers found').waitFor();
    },
  },
  { name: 'manual-address-remote', pairedCount: 1, prepareScreen: openRemoteAddressScreen },
  {
    name: 'pair-confirm-address',
    pairedCount: 1,
    async prepareScreen(app) {
      await openRemoteAddressScreen(app);
      await submitAddress(app.page, 'https://garden.example.net', '8443');
      await app.page.getByText('Confirm address').waitFor();
    },
  },
  {
    name: 'pair-saved-serial',
    pairedCount: 1,
    definitions: [MAIN_TENT, SEEDLING_SHELF],
    async prepareScreen({ page, addresses, simulators }) {
      // The second simulator stands for the first one's VPN address.
      simulators[1]!.faults.setInterceptor(() => Response.json({ token: 'token', serial: MAIN_TENT.serial }));
      await pressButtons(page, /switch controller/);
      await pressButtons(page, 'Add controller');
      await pressButtons(page, 'Enter address manually');
      await submitAddress(page, addresses[1]!.host, String(addresses[1]!.port));
      await submitPassword(page, MAIN_TENT.password, 'Main tent is already paired');
    },
  },
  { name: 'pair-again', pairedCount: 1, prepareScreen: openRepairScreen },
  {
    name: 'pair-different-controller',
    pairedCount: 1,
    async prepareScreen(app) {
      await openRepairScreen(app);
      app.simulator.faults.setInterceptor(() =>
        Response.json({ token: 'token', serial: SEEDLING_SHELF.serial }),
      );
      await submitPassword(app.page, SEEDLING_SHELF.password, 'This is a different controller');
    },
  },
  {
    // The scene never confirms, so no request is sent.
    name: 'pair-unencrypted',
    async prepareScreen({ page }) {
      await pressButtons(page, 'Enter address manually');
      await submitAddress(page, 'garden.example.net', '8080');
      await submitPassword(page, MAIN_TENT.password, 'Send the password unencrypted?');
    },
  },
];
