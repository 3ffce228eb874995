import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { isReachable } from '../../domain/connection';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS, type TimeRange } from '../../domain/time';
import { useSession } from '../ControllerScope';
import { useCanRequest, useLiveState } from '../liveHooks';
import { HistoryDayCache } from './historyDays';
import { getSourceSensors, loadHistories, type LoadedHistories } from './loadHistories';

const RESULT_LIFETIME_MS = MINUTE_MS;

/** A range that ends at the time of each load, or at `endMs` if that is earlier. */
export type HistorySpan = { durationMs: number } | { startMs: number; endMs?: number };

interface HistoryOptions {
  /** Makes the requests wait behind all other reads. */
  isBackground?: boolean;
  /** Each refresh sends one request per sensor, for the newest samples only. */
  refreshIntervalMs?: number;
}

export interface HistoryQuery {
  /** Undefined until the first load ends. No load starts while the controller is unreachable. */
  data: LoadedHistories | undefined;
  isFetching: boolean;
  /** From 0 to 1, while `isFetching`. */
  progress: number;
  /** Downloads the missing days and the newest samples. */
  refresh(): Promise<unknown>;
}

export function resolveSpan(span: HistorySpan, nowMs: number): TimeRange {
  return 'durationMs' in span
    ? { startMs: nowMs - span.durationMs, endMs: nowMs }
    : { startMs: span.startMs, endMs: Math.min(span.endMs ?? nowMs, nowMs) };
}

/** Loads the history of `readings`, calculated VPD included. No argument needs a stable identity. */
export function useHistories(
  readings: Reading[],
  span: HistorySpan,
  { isBackground = false, refreshIntervalMs }: HistoryOptions = {},
): HistoryQuery {
  const session = useSession();
  const queryClient = useQueryClient();
  const clockOffsetMs = useLiveState((state) => state.clockOffsetMs);
  const canRequest = useCanRequest();
  const [progress, setProgress] = useState(0);
  const sourceIds = readings.map((reading) => getSourceSensors(reading).map(({ id }) => id));

  const { data, isFetching, refetch } = useQuery({
    queryKey: [session.controllerId, 'history', sourceIds, span, clockOffsetMs],
    queryFn: ({ signal }) =>
      loadHistories(readings, {
        cache: new HistoryDayCache(queryClient, session),
        range: resolveSpan(span, Date.now()),
        isBackground,
        canRequest: () => {
          const { isPolling, status } = session.liveStore.getState();
          return !signal.aborted && isPolling && isReachable(status);
        },
        onProgress: (share) => {
          if (!signal.aborted) {
            setProgress(share);
          }
        },
      }),
    enabled: canRequest && readings.length > 0,
    staleTime: ({ state }) => (state.data?.failure ? 0 : (refreshIntervalMs ?? RESULT_LIFETIME_MS)),
    gcTime: RESULT_LIFETIME_MS,
    refetchInterval: refreshIntervalMs,
    structuralSharing: false,
    // Request failures are part of the data, so an error here is a programming error.
    throwOnError: true,
  });

  return { data, isFetching, progress, refresh: () => refetch({ cancelRefetch: false }) };
}
