import { toast } from 'burnt';

import type { Region, Toaster } from '../../src/platform/device';
import type { PlatformServices } from '../../src/platform/services';
import { DEV_CONTROLLERS, toDiscoveredController } from '../devControllers';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeAuthenticator } from '../fakes/FakeAuthenticator';
import { browserFileSharer } from './browserFileSharer';
import { emulateFontScale } from './emulateFontScale';
import { applyFakeSettings } from './fakeSettings';
import { KEY_VALUE_PREFIX, persistInLocalStorage, TOKEN_PREFIX } from './localStoragePersistence';

interface BrowserServices extends PlatformServices {
  authenticator: FakeAuthenticator;
}

const browserToaster: Toaster = {
  showToast: (title, kind) => toast({ title, preset: kind === 'success' ? 'done' : 'error' }),
};

/** A browser does not report a currency or a temperature unit. */
function getBrowserRegion(): Omit<Region, 'currency' | 'temperatureUnit'> {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return { locale, timeZone, uses24HourClock: !hour12 };
}

/** Connects the fakes to the browser and publishes their controls as `window.preview`. */
export function createBrowserServices(): BrowserServices {
  const fakes = createFakeServices({ fetch: (url, init) => fetch(url, init) });
  persistInLocalStorage(fakes.keyValueStore, KEY_VALUE_PREFIX);
  persistInLocalStorage(fakes.tokenStore, TOKEN_PREFIX);
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setState(document.hidden ? 'background' : 'active'),
  );

  const { fakeSettings = {}, fontScale = 1 } = window.previewLaunchOptions ?? {};
  applyFakeSettings(fakes, {
    discoveredControllers: DEV_CONTROLLERS.map(({ definition, port }) =>
      toDiscoveredController(definition, port),
    ),
    region: getBrowserRegion(),
  });
  applyFakeSettings(fakes, fakeSettings);
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }

  window.preview = {
    configureFakes: (settings) => applyFakeSettings(fakes, settings),
    setLifecycleState: (state) => fakes.appLifecycle.setState(state),
  };
  return { ...fakes, toaster: browserToaster, fileSharer: browserFileSharer };
}
