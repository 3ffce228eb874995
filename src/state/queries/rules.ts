import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../../domain/connection';
import type { Rule } from '../../domain/rules/rule';
import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../ControllerScope';
import { useCanRequest } from '../liveHooks';
import type { ControllerSession } from '../session/controllerSession';
import { PERSISTED_QUERY_META } from '../storage/controllerCache';
import type { ListQueryOptions } from './listQueryOptions';

export function getRulesQuery({ controllerId, client }: ControllerSession): ListQueryOptions<Rule> {
  return {
    queryKey: [controllerId, 'rules'],
    queryFn: ({ signal }) => client.rules.list({ signal }),
    staleTime: MINUTE_MS / 2,
    meta: PERSISTED_QUERY_META,
  };
}

export function useRules(options: { refetchInterval?: number | false } = {}): UseQueryResult<Rule[]> {
  return useQuery({ ...getRulesQuery(useSession()), enabled: useCanRequest(), ...options });
}

/** Refetches the rules at the poll interval while `isVisible`, so that trigger times stay current. */
export function usePolledRules(isVisible: boolean): UseQueryResult<Rule[]> {
  return useQuery({
    ...getRulesQuery(useSession()),
    enabled: useCanRequest() && isVisible,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
