import type { Page } from 'playwright-core';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { Simulator } from '../../../dev/simulator/simulator';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import type { Scene } from '../scene';

const LONG_LABEL = 'Air temperature above the second shelf 2';

async function openSensor(page: Page, label: string, period?: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  if (period) {
    await page.getByRole('tab', { name: period }).click();
  }
}

async function openChart(
  { page, waitForNetworkIdle }: AppSession,
  label: string,
  period?: string,
): Promise<void> {
  await openSensor(page, label, period);
  await page.getByRole('img', { name: /^Chart of/ }).waitFor();
  await waitForNetworkIdle();
}

/** Answers the history requests whose URL contains `urlPart` with `createResponse`. */
function replaceHistory(
  simulator: Simulator,
  urlPart: string,
  createResponse: () => Response | Promise<Response>,
): void {
  simulator.faults.setInterceptor(({ url }, respond) =>
    url.includes(urlPart) ? createResponse() : respond(),
  );
}

const createServerError = (): Response => new Response(null, { status: 500 });

function createScene(name: string, scene: Omit<Scene, 'name'>): Scene {
  return { name: `history-${name}`, pairedCount: 1, ...scene };
}

export const scenes: Scene[] = [
  createScene('day', {
    prepareSimulators({ simulator, getNowMs }) {
      simulator.faults.injectScenario('heatSpike', getNowMs() - 20 * HOUR_MS);
      simulator.faults.injectScenario('powerCut', getNowMs() - 5 * HOUR_MS);
    },
    prepareScreen: (app) => openChart(app, 'Temperature'),
  }),
  createScene('hour', { prepareScreen: (app) => openChart(app, 'Tent RH', '1 h') }),
  createScene('week', { prepareScreen: (app) => openChart(app, 'CO₂', '7 d') }),
  createScene('light', { prepareScreen: (app) => openChart(app, 'Canopy light') }),
  createScene('scrubbing', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      const { x, y } = (await app.page.getByRole('img', { name: /^Chart of/ }).boundingBox())!;
      await app.page.mouse.move(x + 40, y + 60);
      await app.page.mouse.down();
      await app.page.mouse.move(x + 150, y + 60, { steps: 10 });
    },
  }),
  createScene('event', {
    prepareSimulators: ({ simulator }) => simulator.faults.injectScenario('heatSpike'),
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: /Open Insights/ }).click();
      await page.getByRole('button', { name: /^Too warm/ }).click();
      await page.getByRole('img', { name: /around the event/ }).waitFor();
    },
  }),
  createScene('fahrenheit', {
    locale: 'en-US',
    settings: { temperatureUnit: 'F' },
    definitions: [
      {
        ...MAIN_TENT,
        sensors: [{ id: 'air', type: 'Temperature', label: LONG_LABEL, unit: '°C' }],
        rules: [],
      },
    ],
    prepareScreen: (app) => openChart(app, LONG_LABEL),
  }),
  createScene('calculated-vpd', {
    definitions: [SEEDLING_SHELF],
    prepareScreen: (app) => openChart(app, 'VPD'),
  }),
  createScene('no-profile', {
    definitions: [{ ...MAIN_TENT, profiles: [] }],
    prepareScreen: (app) => openChart(app, 'Soil, pot 1', '7 d'),
  }),
  createScene('profile-changed', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      app.simulator.state.profiles[0]!.tempDayC = 27;
      await app.jumpTime(MINUTE_MS);
      await app.page.getByText(/The profile changed/).waitFor();
      await app.jumpTime(4 * HOUR_MS);
    },
  }),
  createScene('sensor-fault', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature', '1 h');
      app.simulator.faults.forceSensorValue('temperature', 85);
      await app.jumpTime(20 * MINUTE_MS);
      await app.page.getByText(/impossible readings/).waitFor();
    },
  }),
  createScene('loading', {
    prepareSimulators: ({ simulator }) =>
      replaceHistory(simulator, 'from=2026-05-16', () => new Promise(() => {})),
    async prepareScreen({ page }) {
      await openSensor(page, 'Temperature', '7 d');
      await page.locator('[aria-label="Loading history"][aria-valuenow="50"]').waitFor();
    },
  }),
  createScene('updating', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      await app.jumpTime(2 * MINUTE_MS);
      await app.waitForNetworkIdle();
      replaceHistory(app.simulator, '/history', () => new Promise(() => {}));
      await app.relaunchApp();
      await openSensor(app.page, 'Temperature');
      await app.page.getByText(/Updating…/).waitFor();
    },
  }),
  createScene('missing-day', {
    prepareSimulators: ({ simulator }) => replaceHistory(simulator, 'from=2026-05-16', createServerError),
    prepareScreen: (app) => openChart(app, 'Temperature', '7 d'),
  }),
  createScene('empty', {
    prepareSimulators: ({ simulator }) => replaceHistory(simulator, '/history', () => Response.json([])),
    async prepareScreen({ page }) {
      await openSensor(page, 'Temperature');
      await page.getByText('No readings in the last 24 hours').waitFor();
    },
  }),
  createScene('error', {
    prepareSimulators: ({ simulator }) => replaceHistory(simulator, '/history', createServerError),
    async prepareScreen({ page }) {
      await openSensor(page, 'Temperature');
      await page.getByRole('heading', { name: 'Couldn’t load the history' }).waitFor();
    },
  }),
  createScene('offline', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      app.simulator.faults.powerOff();
      await app.jumpTime(3 * HOUR_MS);
      await app.advanceTime(MINUTE_MS / 2);
      await app.page.getByText(/This chart ends at .* ago\.$/).waitFor();
    },
  }),
  createScene('offline-empty', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      app.simulator.faults.powerOff();
      await app.advanceTime(MINUTE_MS);
      await app.page.getByRole('tab', { name: '7 d' }).click();
      await app.page.getByRole('heading', { name: 'Can’t reach Main tent' }).waitFor();
    },
  }),
  createScene('password-needed', {
    async prepareScreen(app) {
      await openChart(app, 'Temperature');
      app.simulator.faults.revokeTokens();
      await app.advanceTime(MINUTE_MS / 6);
      await app.page.getByText(/This chart ends at/).waitFor();
    },
  }),
  createScene('sensor-removed', {
    async prepareScreen(app) {
      await openChart(app, 'CO₂');
      app.simulator.faults.removeSensor('co2');
      await app.advanceTime(MINUTE_MS / 6);
      await app.page.getByText('This sensor is gone').waitFor();
    },
  }),
];
