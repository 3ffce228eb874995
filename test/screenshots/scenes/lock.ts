import type { Page } from 'playwright-core';

import { MINUTE_MS } from '../../../src/domain/time';
import { openLockSettingsStore } from '../../../src/state/lock/lockSettingsStore';
import type { PhoneStorage } from '../../browser/appOptions';
import type { Scene } from '../scene';

const LOCKED_LAUNCH = {
  pairedCount: 1,
  async prepareStorage({ keyValueStore }: PhoneStorage) {
    await (await openLockSettingsStore(keyValueStore)).saveState(() => ({ isEnabled: true, timeoutMin: 5 }));
  },
};

async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
}

export const scenes: Scene[] = [
  {
    ...LOCKED_LAUNCH,
    name: 'lock-prompt',
    prepareScreen: ({ page }) => page.getByRole('dialog').waitFor(),
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-retry',
    async prepareScreen({ page }) {
      await clickButtons(page, 'Fail');
      await page.getByText('Try again').waitFor();
    },
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-passcode',
    async prepareScreen({ page }) {
      await clickButtons(page, 'Fail', 'Try again', 'Fail', 'Try again', 'Fail');
      await page.getByText('Use passcode').waitFor();
    },
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-no-passcode',
    fakeSettings: { enrollmentLevel: 'none' },
    prepareScreen: ({ page }) => page.getByText('App lock is off').waitFor(),
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-background-cover',
    async prepareScreen({ page, setLifecycleState }) {
      await clickButtons(page, 'Succeed');
      await page.getByText('Online').waitFor();
      await setLifecycleState('background');
    },
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-returned-to-editor',
    async prepareScreen({ page, setLifecycleState, jumpTime }) {
      await clickButtons(page, 'Succeed');
      await page.getByRole('tab', { name: 'Automation' }).click();
      await clickButtons(page, 'Edit Chili 12/12');
      await page.getByLabel('Name', { exact: true }).fill('Habanero');
      await setLifecycleState('background');
      await jumpTime(6 * MINUTE_MS);
      await setLifecycleState('active');
      await clickButtons(page, 'Succeed');
      await page.getByLabel('Name', { exact: true }).waitFor();
    },
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-settings-on',
    async prepareScreen({ page }) {
      await clickButtons(page, 'Succeed', 'Settings');
      await page.getByText('After 5 min').scrollIntoViewIfNeeded();
    },
  },
  {
    ...LOCKED_LAUNCH,
    name: 'lock-settings-timeout',
    async prepareScreen({ page }) {
      await clickButtons(page, 'Succeed', 'Settings', /After 5 min/);
      await page.getByText('Immediately').waitFor();
    },
  },
  {
    name: 'lock-settings-no-biometrics',
    pairedCount: 1,
    fakeSettings: { enrollmentLevel: 'passcode' },
    async prepareScreen({ page }) {
      await clickButtons(page, 'Settings');
      await page.getByText('To use the lock').scrollIntoViewIfNeeded();
    },
  },
];
