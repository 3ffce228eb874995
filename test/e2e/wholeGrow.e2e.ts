import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import type { Page } from 'playwright-core';

import { LOOPBACK_HOST } from '../../dev/devControllers';
import { MAIN_TENT } from '../../dev/simulator/definitions';
import { startSimulatorServer } from '../../dev/simulator/server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { AppSession } from '../browser/AppSession';
import { fillField, pressButtons } from '../browser/pageActions';
import { startHarness, type Harness } from '../browser/startHarness';

const NEW_CONTROLLER = { ...MAIN_TENT, profiles: [], rules: [], historyDayCount: 0 };
const PRICE_PER_KWH = 0.3;

let harness: Harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness.close());

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function waitForStatus(page: Page, status: string): Promise<void> {
  await page.getByRole('status', { name: `Connection: ${status}` }).waitFor();
}

async function skipTimeInBackground(app: AppSession, durationMs: number): Promise<void> {
  await app.setLifecycleState('background');
  await app.jumpTime(durationMs);
  // Reading the state simulates the skipped time, which could otherwise time out the next request.
  void app.simulator.state;
  await app.setLifecycleState('active');
}

async function pairController({ page }: AppSession): Promise<void> {
  await pressButtons(page, 'Find controllers', /Main tent/);
  await fillField(page, 'Password', NEW_CONTROLLER.password);
  await pressButtons(page, 'Pair');
  await waitForStatus(page, 'Online');
}

async function startSeedlings({ page, simulator }: AppSession): Promise<void> {
  await pressButtons(page, /No active profile/, 'New profile', /^Seedling/, 'Save');
  await pressButtons(page, 'Apply Seedling', 'Apply profile');
  await waitForText(page, /^Active$/);
  await openTab(page, 'Dashboard');
  await waitForText(page, 'Seedling · day 1');

  assert.equal(simulator.state.profiles.find(({ active }) => active)?.phase, 'Seedling');
}

async function addWateringRule(app: AppSession): Promise<void> {
  const { page, simulator } = app;
  await openTab(page, 'Automation');
  await openTab(page, 'Rules');
  await pressButtons(page, 'New rule', /^Water when dry/, 'Save');
  await waitForText(page, 'Never triggered');

  simulator.faults.forceSensorValue('soil', 20);
  await skipTimeInBackground(app, 10 * MINUTE_MS);
  simulator.faults.restoreSensor('soil');
  await waitForText(page, 'Last triggered');
}

async function changeToFlowering(app: AppSession): Promise<void> {
  const { page, simulator } = app;
  await skipTimeInBackground(app, 2 * DAY_MS);
  await openTab(page, 'Dashboard');
  await waitForText(page, 'Seedling · day 3');

  await openTab(page, 'Automation');
  await openTab(page, 'Profiles');
  await pressButtons(page, 'New profile', /^Flowering/, 'Save', 'Apply Flowering', 'Apply profile');
  await openTab(page, 'Dashboard');
  await waitForText(page, 'Flowering · day 1');

  assert.equal(simulator.state.profiles.find(({ active }) => active)?.phase, 'Flowering');
}

async function recoverFromPowerCut(app: AppSession): Promise<void> {
  const { page, simulator } = app;
  simulator.faults.powerOff();
  await app.advanceTime(MINUTE_MS);
  await waitForStatus(page, 'Offline');
  await waitForText(page, 'Can’t reach Main tent');

  await skipTimeInBackground(app, 2 * HOUR_MS);
  simulator.faults.powerOn();
  await skipTimeInBackground(app, 20 * HOUR_MS);
  await waitForStatus(page, 'Online');
  await pressButtons(page, /Open Insights/);
  await waitForText(page, 'Possible power cut');
  await pressButtons(page, 'Back');
}

async function acceptNewAddress(app: AppSession, newPort: number): Promise<void> {
  const { page, simulator, addresses } = app;
  await app.configureFakes({ discoveredControllers: [{ ...addresses[0]!, port: newPort }] });
  simulator.faults.setInterceptor(({ url }, respond) =>
    Number(new URL(url).port) === newPort ? respond() : Promise.reject(new Error('The address changed')),
  );
  await app.advanceTime(MINUTE_MS);
  await pressButtons(page, 'Use new address');
  await waitForStatus(page, 'Online');
}

async function checkEnergyCost({ page, simulator }: AppSession): Promise<void> {
  await openTab(page, 'Energy');
  await openTab(page, '7 d');
  await pressButtons(page, 'Set price');
  await fillField(page, 'Price per kWh', String(PRICE_PER_KWH));
  await pressButtons(page, 'Save');
  const costText = await page.getByRole('button', { name: /^Estimated cost/ }).innerText();

  const totalKWh = simulator.state.energy.reduce((sum, { kWh }) => sum + (kWh ?? 0), 0);
  const expectedCost = totalKWh * PRICE_PER_KWH;
  // The controller keeps metering after the app's request.
  const costError = Math.abs(Number(costText.split('€')[1]) - expectedCost);
  assert.ok(expectedCost > 1 && costError < 0.02, `Expected a cost of ${expectedCost}, got "${costText}"`);
}

it('runs a whole grow, from pairing to the energy cost', () =>
  harness.runApp({ definitions: [NEW_CONTROLLER] }, async (app) => {
    const newServer = await startSimulatorServer(app.simulator, { host: LOOPBACK_HOST });
    try {
      await pairController(app);
      await startSeedlings(app);
      await addWateringRule(app);
      await changeToFlowering(app);
      await recoverFromPowerCut(app);
      await acceptNewAddress(app, newServer.port);
      await checkEnergyCost(app);
    } finally {
      await newServer.close();
    }
  }));
