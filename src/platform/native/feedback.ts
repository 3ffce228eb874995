import { toast } from 'burnt';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Haptics, Toaster } from '../device';

// Only iOS applies these. Android shows every burnt toast for its short duration.
const TOAST_DURATION_SECONDS = { success: 2, error: 4 };

export const toaster: Toaster = {
  showToast(title, kind) {
    toast({ title, preset: kind === 'success' ? 'done' : 'error', duration: TOAST_DURATION_SECONDS[kind] });
    // Android announces its toasts itself.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  },
};

const IOS_FEEDBACK = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// These follow the system's touch feedback setting and need no VIBRATE permission.
const ANDROID_FEEDBACK = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    const playback =
      Platform.OS === 'ios' ? IOS_FEEDBACK[kind]() : performAndroidHapticsAsync(ANDROID_FEEDBACK[kind]);
    // Android 10 and earlier reject Confirm and Reject. Feedback is optional.
    playback.catch(() => undefined);
  },
};
