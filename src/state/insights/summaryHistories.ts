import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reading } from '../../domain/reading';
import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../ControllerScope';
import { HistoryDayCache } from '../history/historyDays';
import { getSourceSensors, loadHistories, type LoadedHistories } from '../history/loadHistories';
import { resolveSpan, type HistorySpan } from '../history/useHistories';
import { useCanRequest, useLiveState } from '../liveHooks';
import { ThrottledDayCache } from './throttledDayCache';
import { REPORT_REFRESH_INTERVAL_MS } from './useReport';

const QUERY_NAME = 'summaryHistories';

/** Text, so that it is a stable effect dependency. */
function useSummaryId(readings: Reading[], span: HistorySpan): string {
  const clockOffsetMs = useLiveState((state) => state.clockOffsetMs);
  return JSON.stringify([readings.flatMap(getSourceSensors).map(({ id }) => id), span, clockOffsetMs]);
}

/** Loads history with background reads: at once after a pause, and throttled while it stays enabled. */
export function useSummaryHistories(
  readings: Reading[],
  span: HistorySpan,
  isVisible: boolean,
): LoadedHistories | undefined {
  const session = useSession();
  const { controllerId, liveStore } = session;
  const queryClient = useQueryClient();
  const isEnabled = useCanRequest() && isVisible && readings.length > 0;
  const summaryId = useSummaryId(readings, span);

  // A throttled load takes minutes. If it continued after a pause, its range would be old.
  useEffect(() => {
    if (!isEnabled) {
      void queryClient.cancelQueries({ queryKey: [controllerId, QUERY_NAME] });
    }
  }, [controllerId, isEnabled, queryClient]);

  return useQuery({
    queryKey: [controllerId, QUERY_NAME, summaryId],
    queryFn: ({ queryKey, signal }) => {
      const nowMs = Date.now();
      const idleMs = nowMs - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
      return loadHistories(readings, {
        cache:
          idleMs < 2 * REPORT_REFRESH_INTERVAL_MS
            ? new ThrottledDayCache(queryClient, session, signal)
            : new HistoryDayCache(queryClient, session),
        range: resolveSpan(span, nowMs),
        isBackground: true,
        canRequest: () => !signal.aborted && liveStore.getState().isPolling,
        onProgress: () => undefined,
      });
    },
    enabled: isEnabled,
    staleTime: ({ state }) => (state.data?.failure ? 0 : REPORT_REFRESH_INTERVAL_MS),
    gcTime: MINUTE_MS,
    refetchInterval: REPORT_REFRESH_INTERVAL_MS,
    structuralSharing: false,
    throwOnError: true,
  }).data;
}

/** Passes `loaded` to the summary if that shows the same span, so that the two agree. */
export function useSummaryUpdate(
  readings: Reading[],
  span: HistorySpan,
  loaded: LoadedHistories | undefined,
): void {
  const { controllerId } = useSession();
  const queryClient = useQueryClient();
  const summaryId = useSummaryId(readings, span);
  useEffect(() => {
    if (loaded) {
      queryClient.setQueriesData<LoadedHistories>(
        { queryKey: [controllerId, QUERY_NAME, summaryId] },
        (old) => (old && old.range.endMs > loaded.range.endMs ? undefined : loaded),
      );
    }
  }, [controllerId, loaded, queryClient, summaryId]);
}
