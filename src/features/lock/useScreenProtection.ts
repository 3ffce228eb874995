import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import type { AppLock } from '../../state/lock/appLock';

/** Hides the app's content from the app switcher while the lock is on. */
export function useScreenProtection({ settingsStore, activityStore }: AppLock): void {
  const { screenPrivacy } = usePlatformServices();
  const isEnabled = useStore(settingsStore, (settings) => settings.isEnabled);
  const isForeground = useStore(activityStore, (activity) => activity.isForeground);

  useEffect(() => {
    if (isForeground) {
      // Android rejects while it has no activity. The next return to the foreground repeats the call.
      screenPrivacy.setProtected(isEnabled).catch(() => undefined);
    }
  }, [isEnabled, isForeground, screenPrivacy]);
}
