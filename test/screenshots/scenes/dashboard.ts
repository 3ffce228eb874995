import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import { LONG_NAME_TENT } from '../../support/definitions';
import type { Scene } from '../scene';

async function waitForLiveData({ page, waitForNetworkIdle }: AppSession): Promise<void> {
  await page.getByText('Online').waitFor();
  await waitForNetworkIdle();
}

async function cutPower(app: AppSession, durationMs: number): Promise<void> {
  await waitForLiveData(app);
  app.simulator.faults.powerOff();
  await app.advanceTime(durationMs);
}

const dashboardScenes: Scene[] = [
  { name: 'dashboard-online', prepareScreen: waitForLiveData },
  { name: 'dashboard-night', timeOfDay: '01:30', prepareScreen: waitForLiveData },
  {
    name: 'dashboard-calculated-vpd-fahrenheit',
    definitions: [SEEDLING_SHELF],
    settings: { temperatureUnit: 'F' },
    prepareSimulators: ({ simulator }) => simulator.faults.forceSensorValue('humidity', 55),
    prepareScreen: waitForLiveData,
  },
  { name: 'dashboard-long-names', definitions: [LONG_NAME_TENT], prepareScreen: waitForLiveData },
  {
    name: 'dashboard-override',
    async prepareScreen(app) {
      await waitForLiveData(app);
      await app.page.getByRole('tab', { name: 'Control' }).click();
      await app.page.getByRole('switch', { name: 'Fan 1' }).click();
      await app.page.getByRole('tab', { name: 'Dashboard' }).click();
      await app.page.getByText(/manually on/).waitFor();
    },
  },
  {
    name: 'dashboard-outdated-and-faulty',
    async prepareScreen(app) {
      await waitForLiveData(app);
      app.simulator.faults.freezeSensor('co2');
      app.simulator.faults.forceSensorValue('temperature', 85);
      app.simulator.faults.forceSensorValue('soil', null);
      await app.jumpTime(10 * MINUTE_MS);
      await app.page.getByText('Sensor fault').waitFor();
    },
  },
  {
    name: 'dashboard-clock-warning',
    prepareSimulators: ({ simulator }) => simulator.faults.setClockOffset(2 * HOUR_MS),
    prepareScreen: waitForLiveData,
  },
  {
    name: 'dashboard-no-sensors-no-profile',
    definitions: [{ ...MAIN_TENT, sensors: [], profiles: [], rules: [] }],
    prepareScreen: waitForLiveData,
  },
  {
    name: 'dashboard-phase-start',
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: /^Profile Basil/ }).click();
      await page.getByText('Vegetative phase').waitFor();
    },
  },
  {
    name: 'dashboard-phase-date-picker',
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: /^Profile Basil/ }).click();
      await page.getByRole('button', { name: 'Start date' }).click();
      await page.getByRole('button', { name: 'Done' }).waitFor();
    },
  },
  {
    name: 'dashboard-loading',
    prepareSimulators: ({ simulator }) => simulator.faults.setHang(true),
    prepareScreen: ({ page }) => page.getByText('Connecting…').waitFor(),
  },
  {
    name: 'dashboard-connecting',
    async prepareScreen(app) {
      await waitForLiveData(app);
      app.simulator.faults.setHang(true);
      await app.relaunchApp();
      await app.page.getByText('Connecting…').waitFor();
    },
  },
  { name: 'dashboard-stale', prepareScreen: (app) => cutPower(app, 30_000) },
  { name: 'dashboard-offline', prepareScreen: (app) => cutPower(app, 45_000) },
  {
    name: 'dashboard-offline-no-cache',
    pairedCount: 1,
    prepareSimulators: ({ simulator }) => simulator.faults.powerOff(),
    prepareScreen: ({ page }) => page.getByText('No readings to show').waitFor(),
  },
  {
    name: 'dashboard-pair-again',
    async prepareScreen(app) {
      await waitForLiveData(app);
      app.simulator.faults.revokeTokens();
      await app.advanceTime(5000);
      await app.page.getByText('Pair again').waitFor();
    },
  },
];

export const scenes = dashboardScenes.map((scene) => ({ pairedCount: 1, ...scene }));
