import type { Page } from 'playwright-core';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { AppSession } from '../../browser/AppSession';
import { pressButtons } from '../../browser/pageActions';
import type { Scene } from '../scene';

const LONG_NAME = 'Habanero and ghost peppers, late flowers';

async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens the Automation tab, runs `action`, and scrolls to `expectedText`. */
function createScene(
  name: string,
  expectedText: string | RegExp,
  action?: (app: AppSession) => Promise<void>,
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    pairedCount: 2,
    settings: { energyPrice: 0.3 },
    ...options,
    async prepareScreen(app) {
      const { page } = app;
      await page.getByRole('tab', { name: 'Automation' }).click();
      await action?.(app);
      const text = page.getByText(expectedText).or(page.getByLabel(expectedText));
      await text.filter({ visible: true }).last().scrollIntoViewIfNeeded();
    },
  };
}

async function editChili({ page }: AppSession): Promise<void> {
  await pressButtons(page, 'Edit Chili 12/12');
  await enterText(page, 'Name', 'Chili, week 6');
}

async function goOffline({ page, simulator, advanceTime }: AppSession): Promise<void> {
  await page.getByRole('button', { name: 'New profile' }).waitFor();
  simulator.faults.powerOff();
  await advanceTime(MINUTE_MS);
}

const listScenes = [
  createScene('profiles-list', 'Edit Basil 18/6'),
  createScene('profiles-long-name', `Edit ${LONG_NAME}`, undefined, {
    settings: { temperatureUnit: 'F' },
    prepareSimulators({ simulator }) {
      simulator.state.profiles[1]!.name = LONG_NAME;
    },
  }),
  createScene('profiles-loading', 'Loading profiles', undefined, {
    prepareSimulators: ({ simulator }) => simulator.faults.dropNextResponse('/profiles'),
  }),
  createScene('profiles-empty', 'No profiles yet', undefined, {
    definitions: [{ ...MAIN_TENT, profiles: [] }],
    pairedCount: 1,
  }),
  createScene('profiles-error', 'Couldn’t load the profiles', undefined, {
    prepareSimulators: ({ simulator }) =>
      simulator.faults.setInterceptor(({ path }, respond) =>
        path === '/api/profiles' ? new Response('', { status: 500 }) : respond(),
      ),
  }),
  createScene('profiles-offline', /Showing profiles as of/, goOffline),
  createScene('profiles-templates', 'Start from a phase', ({ page }) => pressButtons(page, 'New profile')),
  createScene('profiles-actions', 'Duplicate', ({ page }) =>
    pressButtons(page, 'More actions for Basil 18/6'),
  ),
  createScene('profiles-delete', /can’t be undone/, ({ page }) =>
    pressButtons(page, 'More actions for Chili 12/12', 'Delete'),
  ),
  createScene(
    'profiles-apply-warnings',
    'Watering may start now',
    ({ page }) => pressButtons(page, 'Apply Herb seedlings'),
    {
      prepareSimulators({ simulator }) {
        simulator.faults.forceSensorValue('soil', 38);
        simulator.state.rules[0]!.channelId = 'light1';
      },
    },
  ),
  createScene('profiles-apply', 'Lights change now', ({ page }) => pressButtons(page, 'Apply Chili 12/12'), {
    timeOfDay: '20:15',
    prepareSimulators({ simulator, getNowMs }) {
      const overrideUntil = new Date(getNowMs() + HOUR_MS).toISOString();
      Object.assign(simulator.state.channels[1]!, { mode: 'Manual', on: true, overrideUntil });
    },
  }),
];

const editorScenes = [
  createScene('profile-editor-new', '12 h dark', ({ page }) =>
    pressButtons(page, 'New profile', /^Flowering/),
  ),
  createScene('profile-editor-active', 'This profile is active', ({ page }) =>
    pressButtons(page, 'Edit Basil 18/6'),
  ),
  createScene(
    'profile-editor-each-light',
    'Cost per day',
    ({ page }) => pressButtons(page, 'Edit Chili 12/12'),
    {
      prepareSimulators({ simulator }) {
        const schedule = simulator.state.profiles[1]!.lightSchedule;
        Object.assign(schedule[1]!, { onTime: '18:00', offTime: '10:00', level: 40 });
        Object.assign(schedule[3]!, { level: 0 });
      },
    },
  ),
  createScene('profile-editor-invalid', 'Must be above the minimum.', async ({ page }) => {
    await pressButtons(page, 'Edit Chili 12/12');
    await enterText(page, 'Night temperature', '50');
    await enterText(page, 'VPD maximum', '1');
    await pressButtons(page, 'Save');
  }),
  createScene('profile-editor-vpd-warning', 'Delete profile', async ({ page }) => {
    await pressButtons(page, 'Edit Chili 12/12');
    await enterText(page, 'Day humidity', '80');
  }),
  createScene('profile-editor-offline', 'Dismiss', async (app) => {
    await goOffline(app);
    await editChili(app);
    await pressButtons(app.page, 'Save');
  }),
  createScene('profile-editor-unconfirmed', /may or may not/, async (app) => {
    await editChili(app);
    app.simulator.faults.setInterceptor(({ method }, respond) => {
      if (method !== 'PUT') {
        return respond();
      }
      app.simulator.faults.setInterceptor(() => new Response('', { status: 500 }));
      return new Response('', { status: 500 });
    });
    await pressButtons(app.page, 'Save');
  }),
  createScene('profile-editor-discard', 'Discard your changes?', async (app) => {
    await editChili(app);
    await pressButtons(app.page, 'Back');
  }),
  createScene('profile-editor-changed-elsewhere', 'Save my version', async (app) => {
    await editChili(app);
    app.simulator.state.profiles[1]!.humDay = 50;
    await pressButtons(app.page, 'Save');
  }),
  createScene('profile-editor-deleted-elsewhere', 'Save as new', async (app) => {
    await editChili(app);
    app.simulator.state.profiles.splice(1, 1);
    await pressButtons(app.page, 'Save');
  }),
  createScene('profile-editor-copy', /Saving adds it to/, ({ page }) =>
    pressButtons(page, 'More actions for Chili 12/12', 'Copy to another controller', 'Seedling shelf'),
  ),
];

export const scenes: Scene[] = [...listScenes, ...editorScenes];
