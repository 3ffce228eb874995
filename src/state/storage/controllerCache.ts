import type { Query, QueryClient } from '@tanstack/react-query';
import * as yup from 'yup';

import type { KeyValueStore } from '../../platform/storage';
import type { LastPoll } from '../session/liveState';
import { lastPollSchema, QUERY_DATA_SCHEMAS } from './cacheSchemas';
import { runStorageWrite } from './storageError';
import { readVersionedItem, writeVersionedItem } from './versionedItem';

/**
 * Pass as a query's `meta` to keep its data across launches. The data must be small and plain JSON, and is
 * restored only if it matches its entry in `QUERY_DATA_SCHEMAS`.
 */
export const PERSISTED_QUERY_META = { isPersisted: true };

const storedQuerySchema = yup.object({
  /** The query key without the controller id. */
  key: yup.array().required(),
  updatedAtMs: yup.number().required(),
  data: yup.mixed().required(),
});

const cacheSchema = yup.object({
  lastPoll: lastPollSchema.required(),
  queries: yup.array(storedQuerySchema).required(),
});

/** Keeps each controller's last poll and persisted queries under one storage key. */
export class ControllerCache {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly queryClient: QueryClient,
  ) {}

  /** Restores the valid queries and resolves with the last poll. A corrupt cache counts as empty. */
  async restore(controllerId: string): Promise<LastPoll | undefined> {
    const cache = await readVersionedItem(this.storage, getCacheKey(controllerId), cacheSchema).catch(
      () => null,
    );
    for (const { key, updatedAtMs, data } of cache?.queries ?? []) {
      if (QUERY_DATA_SCHEMAS.get(key[0])?.isValidSync(data, { strict: true })) {
        this.queryClient.getQueryCache().build(this.queryClient, {
          queryKey: [controllerId, ...key],
          meta: PERSISTED_QUERY_META,
          initialData: data,
          initialDataUpdatedAt: updatedAtMs,
        });
      }
    }
    return cache?.lastPoll;
  }

  /** Use instead of `restore` to start empty. A cache that cannot be deleted is replaced by the next save. */
  async discard(controllerId: string): Promise<undefined> {
    await this.remove(controllerId).catch(() => undefined);
  }

  /** Returns a value that changes whenever `save` would write something new. */
  getRevision(controllerId: string, { lastSeenAtMs }: LastPoll): string {
    const updateCounts = this.findPersistedQueries(controllerId).map(({ state }) => state.dataUpdateCount);
    return [lastSeenAtMs, ...updateCounts].join();
  }

  save(controllerId: string, { sensors, channels, lastSeenAtMs }: LastPoll): Promise<void> {
    return writeVersionedItem(this.storage, getCacheKey(controllerId), {
      lastPoll: { sensors, channels, lastSeenAtMs },
      queries: this.findPersistedQueries(controllerId).map(({ queryKey, state }) => ({
        key: queryKey.slice(1),
        updatedAtMs: state.dataUpdatedAt,
        data: state.data,
      })),
    });
  }

  remove(controllerId: string): Promise<void> {
    const key = getCacheKey(controllerId);
    return runStorageWrite(key, () => this.storage.removeItem(key));
  }

  private findPersistedQueries(controllerId: string): Query[] {
    return this.queryClient.getQueryCache().findAll({
      queryKey: [controllerId],
      predicate: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    });
  }
}

function getCacheKey(controllerId: string): string {
  return `cache:${controllerId}`;
}
