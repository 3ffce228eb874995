import type { Fetch } from '../../src/platform/fetch';
import type { PlatformServices } from '../../src/platform/services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeChartSurface } from './FakeChartSurface';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDeviceSettings } from './FakeDeviceSettings';
import { FakeDiscovery } from './FakeDiscovery';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeToaster } from './FakeToaster';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeServices extends PlatformServices {
  discovery: FakeDiscovery;
  tokenStore: FakeTokenStore;
  keyValueStore: FakeKeyValueStore;
  authenticator: FakeAuthenticator;
  toaster: FakeToaster;
  haptics: FakeHaptics;
  fileSharer: FakeFileSharer;
  screenPrivacy: FakeScreenPrivacy;
  appLifecycle: FakeAppLifecycle;
  deviceSettings: FakeDeviceSettings;
  splashScreen: { isVisible: boolean };
}

export function createFakeServices({ fetch }: { fetch: Fetch }): FakeServices {
  const splashScreen = { isVisible: true };
  return {
    fetch,
    discovery: new FakeDiscovery(),
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    authenticator: new FakeAuthenticator(),
    toaster: new FakeToaster(),
    haptics: new FakeHaptics(),
    fileSharer: new FakeFileSharer(),
    screenPrivacy: new FakeScreenPrivacy(),
    appLifecycle: new FakeAppLifecycle(),
    deviceSettings: new FakeDeviceSettings(),
    appVersion: '1.0.0',
    splashScreen,
    hideSplashScreen: () => {
      splashScreen.isVisible = false;
    },
    ChartSurface: FakeChartSurface,
    TimePicker: FakeTimePicker,
    DatePicker: FakeDatePicker,
  };
}
