import type { ExpoConfig } from 'expo/config';

import nativeColors from './assets/nativeColors.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.example.growcontroller';

const config: ExpoConfig = {
  name: 'Grow Controller',
  slug: 'grow-controller',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: nativeColors.light.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Grow Controller finds and talks to your grow controller on your Wi-Fi network.',
      NSBonjourServices: ['_growctl._tcp'],
      // Controllers speak plain HTTP. iOS ignores this key next to NSAllowsLocalNetworking, which would
      // block VPN addresses and dynamic DNS names.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE'],
    // DETECT_SCREEN_CAPTURE is unused but stays: expo-screen-capture registers its callback at launch.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-local-authentication', { faceIDPermission: 'Grow Controller uses Face ID to unlock the app.' }],
    // The app is in English only, so its layout is not mirrored.
    ['expo-localization', { supportsRTL: false }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: nativeColors.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: nativeColors.dark.background },
      },
    ],
    [
      './scripts/withAndroidAccentColor',
      { light: nativeColors.light.accent, dark: nativeColors.dark.accent },
    ],
  ],
};

export default config;
