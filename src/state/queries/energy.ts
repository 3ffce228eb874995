import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { EnergyRecord } from '../../domain/energy/energyRecord';

import { getDateRange, MAX_PERIOD_DAY_COUNT } from '../../domain/energy/period';
import { MINUTE_MS, type IsoDate } from '../../domain/time';
import { useSession } from '../ControllerScope';
import { useCanRequest } from '../liveHooks';
import { PERSISTED_QUERY_META } from '../storage/controllerCache';

export const ENERGY_REFRESH_INTERVAL_MS = MINUTE_MS;

interface EnergyDownload {
  lastDate: IsoDate;
  records: EnergyRecord[];
}

/**
 * Downloads the longest period, which contains the others. The key has no date, so the previous download
 * stays readable offline after midnight.
 */
export function useEnergyRecords(today: IsoDate, isVisible: boolean): UseQueryResult<EnergyDownload> {
  const { controllerId, client } = useSession();
  const enabled = useCanRequest() && isVisible;
  const query = useQuery({
    queryKey: [controllerId, 'energy'],
    queryFn: async ({ signal }) => ({
      lastDate: today,
      records: await client.getEnergy(getDateRange(today, MAX_PERIOD_DAY_COUNT), { signal }),
    }),
    enabled,
    staleTime: ENERGY_REFRESH_INTERVAL_MS / 2,
    refetchInterval: ENERGY_REFRESH_INTERVAL_MS,
    meta: PERSISTED_QUERY_META,
  });

  const { data, refetch } = query;
  const isForAnotherDate = data !== undefined && data.lastDate !== today;
  useEffect(() => {
    if (enabled && isForAnotherDate) {
      void refetch({ cancelRefetch: false });
    }
  }, [enabled, isForAnotherDate, refetch]);

  return query;
}
