import type { Browser, Page } from 'playwright-core';

import type { FakeStorage } from '../../dev/fakes/FakeStorage';
import { KEY_VALUE_PREFIX, TOKEN_PREFIX } from '../../dev/preview/localStoragePersistence';
import type { PreviewLaunchOptions } from '../../dev/preview/previewGlobals';
import type { PhoneStorage } from './appOptions';
import { defineTsxHelpers } from './defineTsxHelpers';
import type { Device } from './devices';

const ACTION_TIMEOUT_MS = 20_000;

interface PhonePageOptions {
  origin: string;
  device: Device;
  locale: string;
  timeZone: string;
  storage: PhoneStorage;
  launchOptions: PreviewLaunchOptions;
}

function toLocalStorageItems(keyPrefix: string, { entries }: FakeStorage): { name: string; value: string }[] {
  return [...entries].map(([key, value]) => ({ name: keyPrefix + key, value }));
}

/** Opens a blank page in a new browser context. Closing the page closes the context. */
export async function openPhonePage(browser: Browser, options: PhonePageOptions): Promise<Page> {
  const { origin, device, locale, timeZone, storage, launchOptions } = options;
  const localStorage = [
    ...toLocalStorageItems(KEY_VALUE_PREFIX, storage.keyValueStore),
    ...toLocalStorageItems(TOKEN_PREFIX, storage.tokenStore),
  ];
  const page = await browser.newPage({
    viewport: device.viewport,
    deviceScaleFactor: 2,
    locale,
    timezoneId: timeZone,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeAreaInsets });

  await defineTsxHelpers(page);
  await page.addInitScript((launchOptions) => {
    window.previewLaunchOptions = launchOptions;
  }, launchOptions);
  return page;
}
