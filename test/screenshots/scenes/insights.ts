import type { Page } from 'playwright-core';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { SCENARIO_NAMES } from '../../../dev/simulator/scenarios';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import { LONG_NAME_TENT } from '../../support/definitions';
import type { Scene } from '../scene';

/** The harness's default start time. */
const START_MS = Date.parse('2026-05-20T14:02+02:00');

async function openInsights(page: Page, period?: string): Promise<void> {
  await page.getByRole('button', { name: /Open Insights/ }).click();
  if (period) {
    await page.getByRole('tab', { name: period }).click();
  }
}

function showText(text: string | RegExp, period?: string): Scene['prepareScreen'] {
  return async ({ page }) => {
    await openInsights(page, period);
    await page.getByText(text).last().waitFor();
  };
}

function injectEventfulWeek({ simulator: { faults } }: Pick<AppSession, 'simulator'>): void {
  SCENARIO_NAMES.forEach((name) =>
    faults.injectScenario(name, name === 'powerCut' ? START_MS - 2.2 * DAY_MS : undefined),
  );
  [3, 4].forEach((ageDays) => faults.injectScenario('heatSpike', START_MS - ageDays * DAY_MS));
}

async function goOffline({ page, simulator, advanceTime }: AppSession): Promise<void> {
  simulator.faults.powerOff();
  await advanceTime(50_000);
  await page.getByText('Can’t reach Main tent').last().waitFor();
}

const insightsScenes: Scene[] = [
  {
    name: 'insights-summary-all-clear',
    prepareScreen: ({ page }) => page.getByText(/In range \d+ %/).waitFor(),
  },
  {
    name: 'insights-summary-events',
    controllerOverrides: [{ lastVisitAtMs: START_MS - 3 * DAY_MS }],
    prepareSimulators: injectEventfulWeek,
    prepareScreen: ({ page }) => page.getByText(/\+3 more/).waitFor(),
  },
  {
    name: 'insights-all-clear',
    controllerOverrides: [{ lastVisitAtMs: START_MS - 15 * HOUR_MS, leafOffsetC: -2 }],
    prepareScreen: showText('All clear', 'Since visit'),
  },
  {
    name: 'insights-events',
    controllerOverrides: [{ lastVisitAtMs: START_MS - 3 * DAY_MS }],
    prepareSimulators: injectEventfulWeek,
    prepareScreen: showText('4 things to look at'),
  },
  {
    name: 'insights-events-expanded',
    definitions: [LONG_NAME_TENT],
    prepareSimulators: injectEventfulWeek,
    async prepareScreen({ page }) {
      await openInsights(page, '7 d');
      await page.getByRole('button', { name: /^Show all 3/ }).click();
    },
  },
  {
    name: 'insights-ongoing-event',
    definitions: [SEEDLING_SHELF],
    prepareSimulators: ({ simulator }) => simulator.faults.injectScenario('humidNight', START_MS - HOUR_MS),
    prepareScreen: showText('Still going on'),
  },
  {
    name: 'insights-vpd-advice',
    settings: { temperatureUnit: 'F' },
    controllerOverrides: [{ leafOffsetC: -2 }],
    prepareSimulators: ({ simulator }) => simulator.faults.forceSensorValue('humidity', 41),
    async prepareScreen({ page }) {
      await openInsights(page);
      await page.getByText('Time in range').waitFor();
      await page.getByText(/^\* Partial/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-leaf-offset',
    async prepareScreen({ page }) {
      await openInsights(page);
      await page.getByRole('button', { name: /Leaf temperature offset/ }).click();
      await page.getByLabel('Offset', { exact: true }).fill('-2');
    },
  },
  {
    name: 'insights-loading',
    async prepareScreen({ page, simulator }) {
      await page.getByText(/In range \d+ %/).waitFor();
      simulator.faults.setLatency(300, '/history');
      await openInsights(page, '7 d');
      await page.waitForTimeout(3000);
    },
  },
  {
    name: 'insights-missing-data',
    definitions: [{ ...MAIN_TENT, historyDayCount: 2 }],
    prepareScreen: showText('Missing readings', '7 d'),
  },
  {
    name: 'insights-no-readings',
    definitions: [{ ...MAIN_TENT, historyDayCount: 0 }],
    prepareScreen: showText(/The controller recorded nothing/),
  },
  {
    name: 'insights-failed-day',
    prepareSimulators: ({ simulator }) =>
      simulator.faults.setInterceptor(({ url }, respond) =>
        url.includes('from=2026-05-16') ? new Response('', { status: 500 }) : respond(),
      ),
    prepareScreen: showText('Part of the history didn’t load', '7 d'),
  },
  {
    name: 'insights-failed',
    prepareSimulators: ({ simulator }) =>
      simulator.faults.setInterceptor(({ path }, respond) =>
        path.endsWith('/history') ? new Response('', { status: 500 }) : respond(),
      ),
    prepareScreen: showText('Couldn’t load the history'),
  },
  {
    name: 'insights-no-profile',
    definitions: [{ ...MAIN_TENT, profiles: [] }],
    prepareScreen: showText(/Only power cuts/),
  },
  {
    name: 'insights-profile-changed',
    controllerOverrides: [
      {
        profileObservation: {
          targetsSignature: 'previous',
          targetsChangedAtMs: START_MS - 30 * MINUTE_MS,
          phase: 'Vegetative',
          phaseStartDate: null,
        },
      },
    ],
    prepareScreen: showText(/The profile changed/),
  },
  {
    name: 'insights-offline',
    async prepareScreen(app) {
      await showText('All clear')(app);
      await goOffline(app);
    },
  },
  {
    name: 'insights-offline-without-report',
    async prepareScreen(app) {
      await showText('All clear')(app);
      await goOffline(app);
      await app.page.getByRole('tab', { name: '7 d' }).click();
    },
  },
];

export const scenes: Scene[] = insightsScenes.map((scene) => ({ pairedCount: 1, ...scene }));
