import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { HistorySummary } from '../../domain/history/summary';
import { useSession } from '../ControllerScope';
import { PERSISTED_QUERY_META } from '../storage/controllerCache';

const QUERY_NAME = 'historySummary';
/** Per controller. A summary takes up to 25 kB, and Android's storage holds 6 MB in total. */
const MAX_SAVED_SUMMARY_COUNT = 8;

function evictOldestSummaries(queryClient: QueryClient, controllerId: string): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: [controllerId, QUERY_NAME] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAX_SAVED_SUMMARY_COUNT)
    .forEach((query) => queryCache.remove(query));
}

/** Keeps `summary` across launches under `chartId`, and returns the one that was kept last. */
export function useSavedSummary(
  chartId: string,
  summary: HistorySummary | undefined,
): HistorySummary | undefined {
  const { controllerId } = useSession();
  const queryClient = useQueryClient();
  const { data } = useQuery<HistorySummary>({
    queryKey: [controllerId, QUERY_NAME, chartId],
    queryFn: skipToken,
    meta: PERSISTED_QUERY_META,
    structuralSharing: false,
  });

  useEffect(() => {
    if (summary) {
      queryClient.setQueryData([controllerId, QUERY_NAME, chartId], summary);
      evictOldestSummaries(queryClient, controllerId);
    }
  }, [chartId, controllerId, queryClient, summary]);

  return data;
}
