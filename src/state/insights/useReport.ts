import { useMemo } from 'react';

import { isReachable } from '../../domain/connection';
import { createReport, type Report } from '../../domain/insights/report';
import { observeActiveProfile } from '../../domain/profiles/profileObservation';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS } from '../../domain/time';
import { useController } from '../ControllerScope';
import type { LoadedHistories } from '../history/loadHistories';
import { useScoringBasis } from '../history/useScoringBasis';
import { useLiveState } from '../liveHooks';
import { useProfiles } from '../queries/profiles';
import { LEAD_IN_MS } from './reportPeriods';

export const REPORT_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns undefined until the history and the profiles are loaded. If the profiles fail, nothing is scored. */
export function useReport(readings: Reading[], loaded: LoadedHistories | undefined): Report | undefined {
  const basis = useScoringBasis();
  const haveProfilesFailed = useProfiles().errorUpdateCount > 0;
  const { profileObservation, timeZone } = useController();

  return useMemo(() => {
    if (!loaded || (basis === undefined && !haveProfilesFailed)) {
      return undefined;
    }
    const { startMs, endMs } = loaded.range;
    // The stored observation follows a changed profile only after a storage write.
    const { targetsChangedAtMs } = observeActiveProfile(profileObservation, basis?.profile, {
      nowMs: endMs,
      timeZone,
    });
    const recordings = readings.flatMap((reading) => {
      const history = loaded.histories.get(reading.id);
      return history ? [{ reading, history }] : [];
    });
    const range = { startMs: startMs + LEAD_IN_MS, endMs };
    return createReport(recordings, range, basis ? { ...basis, targetsChangedAtMs } : null);
  }, [basis, haveProfilesFailed, loaded, profileObservation, readings, timeZone]);
}

/** Returns whether history that ends at `endMs` may be presented as reaching up to now. */
export function useIsCurrent(endMs: number | undefined, nowMs: number): boolean {
  const isConnected = useLiveState(({ status }) => isReachable(status));
  return isConnected && endMs !== undefined && Math.abs(nowMs - endMs) < 2 * REPORT_REFRESH_INTERVAL_MS;
}
