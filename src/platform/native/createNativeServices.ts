import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import type { PlatformServices } from '../services';
import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import { deviceSettings } from './deviceSettings';
import { createDiscovery } from './discovery';
import { haptics, toaster } from './feedback';
import { createFileSharer } from './fileSharer';
import { NativeChartSurface } from './NativeChartSurface';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';
import { createScreenPrivacy } from './screenPrivacy';
import { createTokenStore } from './tokenStore';

/** Call this before the first render. The splash screen then stays until `hideSplashScreen` is called. */
export function createNativeServices(): PlatformServices {
  void SplashScreen.preventAutoHideAsync();
  return {
    fetch,
    discovery: createDiscovery(),
    tokenStore: createTokenStore(),
    keyValueStore: AsyncStorage,
    authenticator,
    toaster,
    haptics,
    fileSharer: createFileSharer(),
    screenPrivacy: createScreenPrivacy(),
    appLifecycle,
    deviceSettings,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    hideSplashScreen: SplashScreen.hide,
    ChartSurface: NativeChartSurface,
    TimePicker: NativeTimePicker,
    DatePicker: NativeDatePicker,
  };
}
