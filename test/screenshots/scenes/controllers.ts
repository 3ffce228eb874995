import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { AppSession } from '../../browser/AppSession';
import { pressButtons } from '../../browser/pageActions';
import {
  createTents,
  REMOTE_ADDRESS,
  TENT_WITH_TWO_THERMOMETERS,
} from '../../screens/controllers/controllerFixtures';
import type { Scene } from '../scene';

const LONG_NAME = 'Greenhouse behind the garage, west bench';
const LONG_ADDRESS = { protocol: 'https', host: 'greenhouse.garden-vpn.example.net', port: 8443 } as const;
const WITH_REMOTE_ADDRESS = { pairedCount: 2, controllerOverrides: [{ remoteAddress: REMOTE_ADDRESS }] };
const WITH_LONG_NAME = {
  pairedCount: 2,
  controllerOverrides: [{ name: LONG_NAME, remoteAddress: LONG_ADDRESS }],
};

async function waitUntilOnline({ page }: AppSession): Promise<void> {
  await page.getByRole('status', { name: 'Connection: Online' }).waitFor();
}

async function openSwitcher(app: AppSession): Promise<void> {
  await waitUntilOnline(app);
  await pressButtons(app.page, /switch controller$/);
  await app.waitForNetworkIdle();
}

async function openList(app: AppSession): Promise<void> {
  await openSwitcher(app);
  await pressButtons(app.page, 'Manage controllers');
}

async function openDetail(app: AppSession): Promise<void> {
  await openList(app);
  await app.page
    .getByRole('button', { name: /, Online, Temperature/ })
    .first()
    .click();
  await app.page.getByText('Home address').waitFor();
}

async function takeOffline(app: AppSession): Promise<void> {
  await waitUntilOnline(app);
  await app.waitForNetworkIdle();
  app.simulator.faults.powerOff();
  await app.advanceTime(45_000);
  await app.page.getByRole('status', { name: 'Connection: Offline' }).waitFor();
}

/** Leaves one controller with problems and an override, one healthy and one Offline. */
async function openMixedSwitcher(app: AppSession): Promise<void> {
  app.simulator.faults.forceSensorValue('temperature', 29.4);
  const pump = app.simulator.state.channels.find(({ label }) => label === 'Pump')!;
  const overrideUntil = new Date(app.getNowMs() + 600_000).toISOString();
  Object.assign(pump, { on: true, mode: 'Manual', overrideUntil });
  await openSwitcher(app);
  await app.page.getByRole('radio', { name: /^Tent 1, Online/ }).waitFor();
  app.simulators[2]!.faults.powerOff();
  await app.advanceTime(45_000);
  await app.page.getByRole('radio', { name: /^Tent 1, Offline/ }).waitFor();
}

const MIXED_CONTROLLERS = {
  ...WITH_REMOTE_ADDRESS,
  definitions: [MAIN_TENT, SEEDLING_SHELF, ...createTents(1)],
  pairedCount: 3,
};

/** Returns a scene that opens the first controller's screen, then presses `buttonNames` in order. */
function createDetailScene(
  name: string,
  buttonNames: (string | RegExp)[],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    ...WITH_REMOTE_ADDRESS,
    ...options,
    async prepareScreen(app) {
      await openDetail(app);
      for (const buttonName of buttonNames) {
        await pressButtons(app.page, buttonName);
      }
      await options.prepareScreen?.(app);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'switcher', ...MIXED_CONTROLLERS, prepareScreen: openMixedSwitcher },
  { name: 'switcher-twenty', definitions: createTents(20), pairedCount: 20, prepareScreen: openSwitcher },
  { name: 'switcher-long-name', ...WITH_LONG_NAME, prepareScreen: openSwitcher },
  {
    name: 'controllers-list',
    ...MIXED_CONTROLLERS,
    async prepareScreen(app) {
      await openMixedSwitcher(app);
      await pressButtons(app.page, 'Manage controllers');
    },
  },
  {
    name: 'controllers-list-long-name',
    ...WITH_LONG_NAME,
    prepareSimulators: ({ simulators }) => simulators[1]!.faults.revokeTokens(),
    prepareScreen: openList,
  },
  createDetailScene('controller-detail', [], { controllerOverrides: [] }),
  createDetailScene('controller-detail-long-name', [], WITH_LONG_NAME),
  createDetailScene('controller-rename-error', [/^Name/], {
    async prepareScreen({ page }) {
      await page.getByRole('textbox', { name: 'Name' }).fill('seedling shelf');
      await pressButtons(page, 'Save');
      await page.getByText('That name is already in use.').waitFor();
    },
  }),
  createDetailScene('controller-primary-sensor', [/^Temperature sensor/], {
    definitions: [TENT_WITH_TWO_THERMOMETERS, MAIN_TENT],
  }),
  createDetailScene('controller-time-zone', [/^Time zone/]),
  createDetailScene('controller-time-zone-empty', [/^Time zone/], {
    prepareScreen: ({ page }) => page.getByRole('textbox', { name: 'Search' }).fill('Atlantis'),
  }),
  createDetailScene('controller-remove-remote-address', ['Remove remote address']),
  createDetailScene('controller-remove', ['Remove controller'], WITH_LONG_NAME),
  createDetailScene('controller-remove-failed', ['Remove controller'], {
    async prepareScreen({ page, configureFakes }) {
      await configureFakes({ tokenStoreFailure: 'write' });
      await pressButtons(page, 'Remove');
      await page.getByText('Not removed').waitFor();
    },
  }),
  { name: 'connection-offline-long-name', ...WITH_LONG_NAME, prepareScreen: takeOffline },
  {
    name: 'connection-searching',
    pairedCount: 1,
    fakeSettings: { discoveredControllers: [] },
    async prepareScreen(app) {
      await takeOffline(app);
      await pressButtons(app.page, 'Find on network');
    },
  },
  {
    name: 'connection-permission-denied',
    pairedCount: 1,
    fakeSettings: { localNetworkAccess: 'denied' },
    async prepareScreen(app) {
      await takeOffline(app);
      await app.page.getByRole('button', { name: 'Open settings' }).waitFor();
    },
  },
  {
    name: 'connection-new-address',
    pairedCount: 1,
    async prepareScreen(app) {
      await app.configureFakes({
        discoveredControllers: [{ ...app.addresses[0]!, host: '192.168.1.77', port: 80 }],
      });
      await takeOffline(app);
      await app.page.getByRole('button', { name: 'Use new address' }).waitFor();
    },
  },
  {
    name: 'connection-address-taken',
    pairedCount: 1,
    async prepareScreen(app) {
      await waitUntilOnline(app);
      await app.configureFakes({
        discoveredControllers: [{ ...app.addresses[0]!, serial: SEEDLING_SHELF.serial }],
      });
      app.simulator.faults.revokeTokens();
      await app.advanceTime(5000);
      await app.page.getByText('A different controller').waitFor();
    },
  },
  {
    name: 'connection-stale',
    ...WITH_REMOTE_ADDRESS,
    prepareSimulators: ({ simulator }) => simulator.faults.powerOff(),
    prepareScreen: ({ page }) => page.getByText('No new data from Main tent').waitFor(),
  },
  {
    name: 'connection-pair-again',
    ...WITH_REMOTE_ADDRESS,
    async prepareScreen(app) {
      await waitUntilOnline(app);
      app.simulator.faults.revokeTokens();
      await app.advanceTime(5000);
      await app.page.getByRole('button', { name: 'Enter password' }).waitFor();
    },
  },
];
