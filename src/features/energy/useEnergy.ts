import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { getRequestFailure, type RequestFailure } from '../../api/requestError';
import { isReachable } from '../../domain/connection';
import { getDateRange } from '../../domain/energy/period';
import { summarizeEnergy, type EnergySummary } from '../../domain/energy/summary';
import { getIsoDate, SECOND_MS, type IsoDate } from '../../domain/time';
import { useController, useSession } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { ENERGY_REFRESH_INTERVAL_MS, useEnergyRecords } from '../../state/queries/energy';
import { useProfiles } from '../../state/queries/profiles';
import { useNow } from '../../state/useNow';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export interface ReadyEnergy {
  status: 'ready';
  summary: EnergySummary;
  updatedAtMs: number;
  /** The date of the download, whose records are incomplete. It is before today in an old cache. */
  runningDate: IsoDate;
  nowMs: number;
  isLive: boolean;
  /** Why the latest refresh failed, unless the connection notice already explains it. */
  failure: RequestFailure | null;
}

export type EnergyState =
  ReadyEnergy | { status: 'loading' } | { status: 'offline' } | { status: 'error'; failure: RequestFailure };

/** Summarizes the `dayCount` dates that end today in the controller's time zone. */
export function useEnergy(dayCount: number): { state: EnergyState; refreshEnergy: () => Promise<void> } {
  const session = useSession();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const today = getIsoDate(nowMs, useController().timeZone);
  const { data, dataUpdatedAt, error, isFetching, refetch } = useEnergyRecords(today, useIsFocused());
  const profilesQuery = useProfiles();
  const channels = useLiveState((state) => state.channels);
  const connectionStatus = useLiveState((state) => state.status);
  const activeProfile = profilesQuery.data?.find(({ active }) => active);

  const summary = useMemo(
    () =>
      data &&
      summarizeEnergy({
        records: data.records,
        range: getDateRange(today, dayCount),
        channels,
        lightSchedule: activeProfile?.lightSchedule ?? [],
      }),
    [data, today, dayCount, channels, activeProfile],
  );

  function getState(): EnergyState {
    const isOnline = connectionStatus === 'Online';
    const failure = error && isOnline ? getRequestFailure(error) : null;
    // The estimates would change as soon as the first download of the profiles arrives.
    const isAwaitingProfiles = profilesQuery.isLoading && !profilesQuery.isFetched;
    if (data && summary && !isAwaitingProfiles) {
      const runningDate = data.lastDate;
      const isRecent = nowMs - dataUpdatedAt < 2 * ENERGY_REFRESH_INTERVAL_MS;
      const isLive = isOnline && !error && isRecent && runningDate === today;
      return { status: 'ready', summary, updatedAtMs: dataUpdatedAt, runningDate, nowMs, isLive, failure };
    }
    if (!isOnline && connectionStatus !== 'Connecting' && !isFetching) {
      return { status: 'offline' };
    }
    return failure ? { status: 'error', failure } : { status: 'loading' };
  }

  async function refreshEnergy(): Promise<void> {
    await session.refresh();
    if (isReachable(session.liveStore.getState().status)) {
      await Promise.all([refetch(), profilesQuery.refetch()]);
    }
  }

  return { state: getState(), refreshEnergy };
}
