import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Provide true around hidden content, because `aria-hidden` does not stop an announcement. */
export const AreAnnouncementsMutedContext = createContext(false);

/**
 * Has VoiceOver read `message` when it changes or is unmuted. iOS ignores `aria-live`, which does this on
 * Android.
 */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = use(AreAnnouncementsMutedContext);
  useEffect(() => {
    if (message && !isMuted && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, isMuted]);
}
