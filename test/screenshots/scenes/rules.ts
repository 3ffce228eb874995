import type { Page } from 'playwright-core';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { Simulator } from '../../../dev/simulator/simulator';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import { createWireRule } from '../../support/ruleFixtures';
import type { Scene } from '../scene';

const LONG_NAME = 'Emergency ventilation for the whole tent';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('radio', { name: option }).click();
}

async function revealText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openTemplate(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New rule');
  await pressButton(page, name);
}

async function goOffline({ simulator, advanceTime }: AppSession): Promise<void> {
  simulator.faults.powerOff();
  await advanceTime(50 * SECOND_MS);
}

function failRequests(simulator: Simulator, isFailing: (url: string) => boolean): void {
  simulator.faults.setInterceptor(({ url }, respond) =>
    isFailing(url) ? new Response(null, { status: 500 }) : respond(),
  );
}

/** `prepareScreen` starts on the rule list. */
function createScene(
  name: string,
  prepareScreen: Scene['prepareScreen'],
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    pairedCount: 1,
    ...options,
    async prepareScreen(app) {
      await app.page.getByRole('tab', { name: 'Automation' }).click();
      await app.page.getByRole('tab', { name: 'Rules' }).click();
      await prepareScreen(app);
    },
  };
}

function withRules(...rules: Parameters<typeof createWireRule>[0][]): Partial<Scene> {
  return { definitions: [{ ...MAIN_TENT, rules: rules.map(createWireRule) }] };
}

const listScenes = [
  createScene('rules-list', ({ page }) => page.getByText(/Last triggered/).waitFor(), {
    prepareSimulators({ simulator, getNowMs }) {
      const lastTriggeredAt = new Date(getNowMs() - 3 * HOUR_MS).toISOString();
      simulator.state.rules.unshift(
        createWireRule({
          name: 'Water when dry',
          sensorId: 'soil',
          operator: '<',
          threshold: 20,
          holdSec: 300,
          channelId: 'relay1',
          durationMin: 1,
          lastTriggeredAt,
        }),
      );
    },
  }),
  createScene(
    'rules-missing-equipment',
    ({ page }) => page.getByText('sensor missing').waitFor(),
    withRules(
      { name: LONG_NAME, sensorId: 'removed', enabled: false },
      {
        id: 'shade',
        name: 'Dim when hot',
        sensorId: 'temperature',
        threshold: 32,
        channelId: 'light1',
        action: 'SetLevel',
        level: 40,
        enabled: false,
      },
      { id: 'mist', name: 'Misting', operator: '<', threshold: 40, channelId: 'removed', enabled: false },
    ),
  ),
  createScene('rules-empty', ({ page }) => page.getByText('No rules yet').waitFor(), {
    definitions: [SEEDLING_SHELF],
  }),
  createScene('rules-loading', ({ page }) => page.getByLabel('Loading rules').waitFor(), {
    prepareSimulators: ({ simulator }) => simulator.faults.dropNextResponse('/rules'),
  }),
  createScene('rules-error', ({ page }) => page.getByText('Couldn’t load the rules').waitFor(), {
    prepareSimulators: ({ simulator }) => failRequests(simulator, (url) => url.includes('/rules')),
  }),
  createScene('rules-offline', async (app) => {
    await app.page.getByText('Mould guard').waitFor();
    await goOffline(app);
    await app.page
      .getByText(/Can’t reach/)
      .last()
      .waitFor();
  }),
  createScene('rules-switch-failed', async ({ page, simulator }) => {
    failRequests(simulator, (url) => url.includes('/rules/'));
    await page.getByRole('switch', { name: 'Mould guard' }).click();
    await page.getByRole('button', { name: 'Dismiss' }).waitFor();
  }),
  createScene('rules-templates', ({ page }) => pressButton(page, 'New rule'), {
    prepareSimulators: ({ simulator }) => simulator.faults.removeSensor('soil'),
  }),
];

const editorScenes = [
  createScene('rule-editor', async ({ page }) => {
    await openTemplate(page, 'Vent when humid');
    await page.getByLabel('Value').fill('64');
    await page.getByText(/Would have run/).waitFor();
  }),
  createScene('rule-editor-blank', ({ page }) => openTemplate(page, 'Start from scratch')),
  createScene('rule-editor-errors', async ({ page }) => {
    await openTemplate(page, 'Start from scratch');
    await page.getByLabel('For at least').fill('4000');
    await pressButton(page, 'Save');
    await page.getByText('Choose a sensor.', { exact: true }).waitFor();
  }),
  createScene('rule-editor-channels', async ({ page }) => {
    await pressButton(page, 'Mould guard');
    await pressButton(page, /^Channel$/);
  }),
  createScene('rule-editor-end', async ({ page }) => {
    await pressButton(page, 'Cold night guard');
    await page.getByText(/Would .*have run/).waitFor();
    await revealText(page, 'Delete rule');
  }),
  createScene(
    'rule-editor-sensor-missing',
    ({ page }) => pressButton(page, LONG_NAME),
    withRules({ name: LONG_NAME, sensorId: 'removed', enabled: false }),
  ),
  createScene(
    'rule-editor-relay-warnings',
    async ({ page }) => {
      await openTemplate(page, 'Water when dry');
      await page.getByLabel('Duration').fill('');
      await revealText(page, /back and forth/);
    },
    withRules({ name: 'Stop when humid', channelId: 'relay1', action: 'Off' }),
  ),
  createScene('rule-editor-dark-warning', async ({ page }) => {
    await pressButton(page, 'Mould guard');
    await selectOption(page, 'Channel', 'Light 1');
    await revealText(page, /dark period/);
  }),
  createScene('rule-editor-delete', async ({ page }) => {
    await pressButton(page, 'Mould guard');
    await pressButton(page, 'Delete rule');
  }),
  createScene('rule-editor-offline', async (app) => {
    await app.page.getByText('Mould guard').waitFor();
    await goOffline(app);
    await pressButton(app.page, 'Mould guard');
    await pressButton(app.page, 'Save');
    await revealText(app.page, 'No connection');
  }),
];

/** Opens a week's backtest after `injectFault`, and scrolls to `text`. */
function createBacktestScene(
  name: string,
  text: string | RegExp,
  injectFault?: (simulator: Simulator) => void,
): Scene {
  return createScene(name, async ({ page, simulator }) => {
    await page.getByText('Mould guard').waitFor();
    injectFault?.(simulator);
    await openTemplate(page, 'Vent when humid');
    await page.getByLabel('Value').fill('65');
    await page.getByRole('tab', { name: 'Last 7 d' }).click();
    await revealText(page, text);
  });
}

const backtestScenes = [
  createBacktestScene('rule-backtest-week', /Would have run/),
  createBacktestScene('rule-backtest-loading', /A replay of/, ({ faults }) =>
    faults.setLatency(3 * SECOND_MS, '/history'),
  ),
  createBacktestScene('rule-backtest-error', 'Couldn’t load past readings', (simulator) =>
    failRequests(simulator, (url) => url.includes('/history')),
  ),
  createBacktestScene('rule-backtest-partial', 'Some days didn’t load', (simulator) => {
    let requestCount = 0;
    failRequests(simulator, (url) => url.includes('/history') && ++requestCount === 5);
  }),
  createBacktestScene('rule-backtest-empty', 'No past readings', ({ faults }) =>
    faults.setInterceptor(({ path }, respond) => (path.endsWith('/history') ? Response.json([]) : respond())),
  ),
];

export const scenes: Scene[] = [...listScenes, ...editorScenes, ...backtestScenes];
