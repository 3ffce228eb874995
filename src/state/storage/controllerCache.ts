import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import * as yup from 'yup';

import { CHANNEL_KINDS, CHANNEL_MODES } from '../../domain/channel';
import { SENSOR_TYPES } from '../../domain/sensor';
import type { KeyValueStore } from '../../platform/storage';
import type { LastPoll } from '../session/liveState';
import { runStorageWrite } from './storageError';
import { readVersionedItem, writeVersionedItem } from './versionedItem';

/** Pass as a query's `meta` to keep its data across launches. The data must be small and plain JSON. */
export const PERSISTED_QUERY_META = { isPersisted: true };

const text = yup.string().defined();
const flag = yup.boolean().defined();
const nullableNumber = yup.number().nullable().defined();

const sensorSchema = yup.object({
  id: text,
  type: text.oneOf(SENSOR_TYPES),
  label: text,
  unit: text,
  reportsFahrenheit: flag,
  value: nullableNumber,
  updatedAtMs: nullableNumber,
});

const channelSchema = yup.object({
  id: text,
  kind: text.oneOf(CHANNEL_KINDS),
  index: yup.number().defined(),
  label: text,
  on: flag,
  level: nullableNumber,
  dimmable: flag,
  ratedWatts: nullableNumber,
  mode: text.oneOf(CHANNEL_MODES),
  overrideUntilMs: nullableNumber,
});

const cacheSchema = yup.object({
  lastPoll: yup
    .object({
      sensors: yup.array(sensorSchema).required(),
      channels: yup.array(channelSchema).required(),
      lastSeenAtMs: nullableNumber,
    })
    .required(),
  queryState: yup.mixed<DehydratedState>().required(),
});

/** Keeps each controller's last poll and persisted queries under one storage key. */
export class ControllerCache {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly queryClient: QueryClient,
  ) {}

  /** Restores the queries and resolves with the last poll. A corrupt cache counts as empty. */
  async restore(controllerId: string): Promise<LastPoll | undefined> {
    try {
      const cache = await readVersionedItem(this.storage, getCacheKey(controllerId), cacheSchema);
      if (cache) {
        hydrate(this.queryClient, cache.queryState);
      }
      return cache?.lastPoll;
    } catch {
      return undefined;
    }
  }

  save(controllerId: string, { sensors, channels, lastSeenAtMs }: LastPoll): Promise<void> {
    const { queries } = dehydrate(this.queryClient, {
      shouldDehydrateQuery: ({ queryKey, meta, state }) =>
        queryKey[0] === controllerId && meta?.isPersisted === true && state.data !== undefined,
    });
    // A failed refetch keeps its data, but its error must not outlive the launch.
    const successfulQueries = queries.map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
    return writeVersionedItem(this.storage, getCacheKey(controllerId), {
      lastPoll: { sensors, channels, lastSeenAtMs },
      queryState: { queries: successfulQueries, mutations: [] },
    });
  }

  /** Use instead of `restore` to start empty. A cache that cannot be deleted is replaced by the next save. */
  async discard(controllerId: string): Promise<undefined> {
    await this.remove(controllerId).catch(() => undefined);
  }

  remove(controllerId: string): Promise<void> {
    const key = getCacheKey(controllerId);
    return runStorageWrite(key, () => this.storage.removeItem(key));
  }
}

function getCacheKey(controllerId: string): string {
  return `cache:${controllerId}`;
}
