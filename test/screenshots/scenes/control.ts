import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { MINUTE_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import { dragSlider } from '../../browser/dragSlider';
import { LONG_NAME_TENT } from '../../support/definitions';
import type { Scene } from '../scene';

async function openControl({ page, waitForNetworkIdle }: AppSession): Promise<void> {
  await page.getByText('Online').waitFor();
  await page.getByRole('tab', { name: 'Control' }).click();
  await waitForNetworkIdle();
}

async function pressSwitch(app: AppSession, name: string): Promise<void> {
  await openControl(app);
  await app.page.getByRole('switch', { name }).click();
}

const controlScenes: Scene[] = [
  {
    name: 'control-manual',
    async prepareScreen(app) {
      await openControl(app);
      await dragSlider(app.page, 'Light 2 level', 40);
      await app.page.getByText('Change time').waitFor();
    },
  },
  {
    name: 'control-rule',
    prepareSimulators: ({ simulator }) => simulator.faults.forceSensorValue('humidity', 85),
    async prepareScreen(app) {
      await openControl(app);
      await app.jumpTime(3 * MINUTE_MS);
      await app.page.getByText('Mould guard').waitFor();
      await app.page.getByRole('switch', { name: 'Heater' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'control-long-names', definitions: [LONG_NAME_TENT], prepareScreen: openControl },
  {
    name: 'control-pending',
    prepareSimulators: ({ simulator }) => simulator.faults.dropNextResponse('PATCH'),
    async prepareScreen(app) {
      await openControl(app);
      await dragSlider(app.page, 'Light 1 level', 40);
      await app.page.getByText('Sending…').waitFor();
    },
  },
  {
    name: 'control-failed',
    prepareSimulators: ({ simulator }) =>
      simulator.faults.setInterceptor(({ method }, respond) =>
        method === 'PATCH'
          ? Response.json({ errors: { on: 'The driver is too hot.' } }, { status: 422 })
          : respond(),
      ),
    async prepareScreen(app) {
      await pressSwitch(app, 'Light 1');
      await app.page.getByText('The driver is too hot.').waitFor();
    },
  },
  { name: 'control-relay-time', prepareScreen: (app) => pressSwitch(app, 'Pump') },
  {
    name: 'control-relay-unknown',
    async prepareScreen(app) {
      await pressSwitch(app, 'Pump');
      app.simulator.faults.powerOff();
      await app.page.getByRole('button', { name: '5 min', exact: true }).click();
      await app.page.getByText('May be running', { exact: true }).waitFor();
      await app.page.getByRole('switch', { name: 'Heater' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'control-change-time',
    async prepareScreen(app) {
      await pressSwitch(app, 'Light 1');
      await app.page.getByText('Change time').click();
      await app.page.getByLabel('Other time').fill('900');
      await app.page.getByRole('button', { name: 'Set time' }).click();
    },
  },
  { name: 'control-dark-period', timeOfDay: '01:30', prepareScreen: (app) => pressSwitch(app, 'Light 1') },
  {
    name: 'control-dark-period-ahead',
    timeOfDay: '22:30',
    async prepareScreen(app) {
      await openControl(app);
      await dragSlider(app.page, 'Light 1 level', 40);
      await app.page.getByText('End it by 23:00').waitFor();
    },
  },
  {
    name: 'control-offline',
    async prepareScreen(app) {
      await openControl(app);
      app.simulator.faults.powerOff();
      await app.advanceTime(45_000);
    },
  },
  {
    name: 'control-offline-no-cache',
    pairedCount: 1,
    prepareSimulators: ({ simulator }) => simulator.faults.powerOff(),
    async prepareScreen({ page }) {
      await page.getByRole('tab', { name: 'Control' }).click();
      await page.getByText('No channels to show').waitFor();
    },
  },
  {
    name: 'control-loading',
    prepareSimulators: ({ simulator }) => simulator.faults.setHang(true),
    prepareScreen: ({ page }) => page.getByRole('tab', { name: 'Control' }).click(),
  },
  {
    name: 'control-empty',
    definitions: [{ ...MAIN_TENT, channels: [], rules: [] }],
    prepareScreen: openControl,
  },
];

export const scenes = controlScenes.map((scene) => ({ pairedCount: 1, ...scene }));
