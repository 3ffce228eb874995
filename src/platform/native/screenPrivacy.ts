import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../device';

const MAX_BLUR_INTENSITY = 1;

function createIosScreenPrivacy(): ScreenPrivacy {
  return {
    setProtected: (isProtected) =>
      isProtected
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync(),
  };
}

/**
 * The library skips the native call for a key that it already holds, but a recreated activity has lost
 * FLAG_SECURE. Each call therefore acquires a new key and releases the previous one.
 */
function createAndroidScreenPrivacy(): ScreenPrivacy {
  let callCount = 0;
  return {
    async setProtected(isProtected) {
      const previousKey = String(callCount);
      callCount += 1;
      await Promise.all([
        isProtected && preventScreenCaptureAsync(String(callCount)),
        allowScreenCaptureAsync(previousKey),
      ]);
    },
  };
}

export function createScreenPrivacy(): ScreenPrivacy {
  return Platform.OS === 'ios' ? createIosScreenPrivacy() : createAndroidScreenPrivacy();
}
