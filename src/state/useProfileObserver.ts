import { useEffect } from 'react';
import { observeActiveProfile } from '../domain/profiles/profileObservation';

import { MINUTE_MS } from '../domain/time';
import { useAppRuntime } from './AppRuntimeContext';
import { useController } from './ControllerScope';
import { updateController } from './controllersStore';
import { useProfiles } from './queries/profiles';
import { useReportedSave } from './useReportedSave';

/** Refetches the profiles once a minute, and records when the active profile's phase or targets change. */
export function useProfileObserver(): void {
  const { controllersStore } = useAppRuntime();
  const { id, timeZone, profileObservation } = useController();
  const { data: profiles, isFetchedAfterMount, isSuccess } = useProfiles({ refetchInterval: MINUTE_MS });
  const reportSave = useReportedSave();

  useEffect(() => {
    // Cached profiles can be older than the stored observation.
    if (!profiles || !isFetchedAfterMount || !isSuccess) {
      return;
    }
    const activeProfile = profiles.find(({ active }) => active);
    const observation = observeActiveProfile(profileObservation, activeProfile, {
      nowMs: Date.now(),
      timeZone,
    });
    if (observation !== profileObservation) {
      void reportSave(updateController(controllersStore, id, () => ({ profileObservation: observation })));
    }
  }, [
    controllersStore,
    id,
    isFetchedAfterMount,
    isSuccess,
    profileObservation,
    profiles,
    reportSave,
    timeZone,
  ]);
}
