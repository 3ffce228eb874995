import { useMemo } from 'react';

import type { ScoringBasis } from '../../domain/history/periods';
import { useController } from '../ControllerScope';
import { useActiveProfile } from '../queries/profiles';

/** Returns undefined while the profiles are not loaded, and null when none is active. */
export function useScoringBasis(): ScoringBasis | null | undefined {
  const profile = useActiveProfile();
  const { timeZone, profileObservation } = useController();
  const targetsChangedAtMs = profileObservation?.targetsChangedAtMs ?? null;
  return useMemo(
    () => profile && { profile, timeZone, targetsChangedAtMs },
    [profile, timeZone, targetsChangedAtMs],
  );
}
