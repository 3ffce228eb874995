import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '../../domain/profiles/profile';

import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../ControllerScope';
import { useCanRequest } from '../liveHooks';
import type { ControllerSession } from '../session/controllerSession';
import { PERSISTED_QUERY_META } from '../storage/controllerCache';
import type { ListQueryOptions } from './listQueryOptions';

export function getProfilesQuery({ controllerId, client }: ControllerSession): ListQueryOptions<Profile> {
  return {
    queryKey: [controllerId, 'profiles'],
    queryFn: ({ signal }) => client.profiles.list({ signal }),
    staleTime: MINUTE_MS / 2,
    meta: PERSISTED_QUERY_META,
  };
}

export function useProfiles(
  options: { refetchInterval?: number; refetchOnMount?: 'always' } = {},
): UseQueryResult<Profile[]> {
  return useQuery({ ...getProfilesQuery(useSession()), enabled: useCanRequest(), ...options });
}

/** Returns undefined while the profiles are not loaded, and null when none is active. */
export function useActiveProfile(): Profile | null | undefined {
  const { data: profiles } = useProfiles();
  return profiles && (profiles.find(({ active }) => active) ?? null);
}
