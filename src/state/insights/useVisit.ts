import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { continueVisit, type Visit } from '../../domain/insights/visit';
import { MINUTE_MS } from '../../domain/time';
import { useAppRuntime } from '../AppRuntimeContext';
import { useSession } from '../ControllerScope';
import { findController, updateController } from '../controllersStore';
import { PERSISTED_QUERY_META } from '../storage/controllerCache';

const QUERY_NAME = 'visit';
/** `lastVisitAtMs` lags by up to this time, so the next report starts slightly early and misses nothing. */
const SAVE_INTERVAL_MS = 5 * MINUTE_MS;

/** Undefined until the controller has answered. It is cached, so it outlives a quick relaunch. */
export function useVisit(): Visit | undefined {
  const { controllerId } = useSession();
  return useQuery<Visit>({
    queryKey: [controllerId, QUERY_NAME],
    queryFn: skipToken,
    meta: PERSISTED_QUERY_META,
  }).data;
}

/** Counts each successful poll as presence. Opening the app without reaching the controller is no visit. */
export function useVisitTracker(): void {
  const { controllersStore } = useAppRuntime();
  const { controllerId, liveStore } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = [controllerId, QUERY_NAME];
    let recordedAtMs = findController(controllersStore.getState(), controllerId)?.lastVisitAtMs ?? null;

    function recordPresence(): void {
      const { status, lastSeenAtMs } = liveStore.getState();
      if (status !== 'Online' || lastSeenAtMs === null) {
        return;
      }
      const visit = queryClient.getQueryData<Visit>(queryKey);
      const nextVisit = continueVisit(visit, recordedAtMs, lastSeenAtMs);
      if (nextVisit !== visit) {
        queryClient.setQueryData(queryKey, nextVisit);
      }
      if (recordedAtMs === null || Math.abs(lastSeenAtMs - recordedAtMs) >= SAVE_INTERVAL_MS) {
        recordedAtMs = lastSeenAtMs;
        // A failure only lengthens the next report, and the cache writer reports failing storage.
        updateController(controllersStore, controllerId, () => ({ lastVisitAtMs: lastSeenAtMs })).catch(
          () => undefined,
        );
      }
    }

    recordPresence();
    return liveStore.subscribe(recordPresence);
  }, [controllerId, controllersStore, liveStore, queryClient]);
}
