import type { Authenticator } from './authenticator';
import type { ChartSurface } from './chartSurface';
import type { AppLifecycle, DeviceSettings, FileSharer, Haptics, ScreenPrivacy, Toaster } from './device';
import type { Discovery } from './discovery';
import type { Fetch } from './fetch';
import type { DatePicker, TimePicker } from './pickers';
import type { KeyValueStore, TokenStore } from './storage';

/** Everything that needs a phone. An entry point passes the implementations to `<App />`. */
export interface PlatformServices {
  fetch: Fetch;
  discovery: Discovery;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  authenticator: Authenticator;
  toaster: Toaster;
  haptics: Haptics;
  fileSharer: FileSharer;
  screenPrivacy: ScreenPrivacy;
  appLifecycle: AppLifecycle;
  deviceSettings: DeviceSettings;
  appVersion: string;
  hideSplashScreen(): void;
  ChartSurface: ChartSurface;
  TimePicker: TimePicker;
  DatePicker: DatePicker;
}
