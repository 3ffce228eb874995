import type { QueryKey } from '@tanstack/react-query';

import type { RecordCollection } from '../../api/controllerClient';
import { getRequestFailure, isOutcomeUnknown, type RequestFailure } from '../../api/requestError';
import type { AppRuntime } from '../appRuntime';
import type { ControllerSession } from '../session/controllerSession';
import type { NamedDraft, RecordType, StoredRecord } from './recordTypes';
import { findWriteBlocker, subscribeToInterruptions } from './writeGuard';
import type { WriteResult } from './writeResult';

export interface RecordWrite<Item> {
  send(): Promise<void>;
  /** Returns whether the records that were read back after `failure` show the write's effect. */
  isApplied(items: Item[], failure: RequestFailure): boolean;
  /** Returns the records as they are after the write. Without it, the result waits for the refetch. */
  updateItems?(items: Item[]): Item[];
}

/** Sends the reads and writes of one record collection, and keeps its query cache in step with them. */
export class RecordGateway<Draft extends NamedDraft, Item extends StoredRecord<Draft>> {
  readonly collection: RecordCollection<Item, Draft>;
  private readonly queryKey: QueryKey;
  private readonly waitingOperations = new Set<AbortController>();

  constructor(
    type: RecordType<Draft, Item>,
    private readonly session: ControllerSession,
    private readonly runtime: Pick<AppRuntime, 'queryClient' | 'activityStore'>,
  ) {
    this.collection = type.getCollection(session.client);
    this.queryKey = type.getQuery(session).queryKey;
  }

  /** Refetches the records, then runs `operation`, unless an interruption in between would make its write late. */
  async runWithFreshItems<Result>(
    operation: (items: Item[]) => Promise<Result>,
  ): Promise<Result | WriteResult> {
    const { liveStore } = this.session;
    const { activityStore } = this.runtime;
    const abortController = new AbortController();
    const unsubscribe = subscribeToInterruptions(liveStore, activityStore, () => abortController.abort());
    this.waitingOperations.add(abortController);
    const items = await this.readItems(abortController.signal);
    this.waitingOperations.delete(abortController);
    unsubscribe();
    if (abortController.signal.aborted) {
      return { outcome: 'failed', failure: this.findBlocker() ?? { kind: 'notSent' } };
    }
    return Array.isArray(items) ? operation(items) : { outcome: 'failed', failure: items };
  }

  /** Fails the operations that are still waiting for their refetch. */
  cancelWaitingOperations(): void {
    this.waitingOperations.forEach((abortController) => abortController.abort());
  }

  /** Sends `write` once and refetches. A write without a valid response is judged by that refetch. */
  async sendWrite({ send, isApplied, updateItems }: RecordWrite<Item>): Promise<WriteResult> {
    const { queryClient } = this.runtime;
    const failure = await send().then(() => null, getRequestFailure);
    // A read that started before the write must not overwrite its result.
    await queryClient.cancelQueries({ queryKey: this.queryKey });
    if (!failure && updateItems) {
      queryClient.setQueryData<Item[]>(this.queryKey, (items) => items && updateItems(items));
    }
    // Profiles and rules switch channels.
    void this.session.refresh();
    const refetch = this.readBackItems();
    if (!failure) {
      await (updateItems ? undefined : refetch);
      return { outcome: 'confirmed' };
    }
    const items = await refetch;
    if (Array.isArray(items) && isApplied(items, failure)) {
      return { outcome: 'confirmed' };
    }
    if (!isOutcomeUnknown(failure)) {
      return { outcome: 'failed', failure };
    }
    return { outcome: Array.isArray(items) ? 'notApplied' : 'unknown', failure };
  }

  getCachedItems(): Item[] {
    return this.runtime.queryClient.getQueryData<Item[]>(this.queryKey) ?? [];
  }

  private findBlocker(): RequestFailure | null {
    return findWriteBlocker(this.session.liveStore, this.runtime.activityStore);
  }

  private async readBackItems(): Promise<Item[] | RequestFailure> {
    const items = await this.readItems();
    if (!Array.isArray(items)) {
      // The list's own query then either catches up or shows that it is out of date.
      void this.runtime.queryClient.invalidateQueries({ queryKey: this.queryKey });
    }
    return items;
  }

  /** Bypasses `fetchQuery`, which joins an older request and resolves with cached data when it is cancelled. */
  private async readItems(signal?: AbortSignal): Promise<Item[] | RequestFailure> {
    const { queryClient } = this.runtime;
    const getUpdateCount = (): number | undefined =>
      queryClient.getQueryState(this.queryKey)?.dataUpdateCount;
    const initialUpdateCount = getUpdateCount();
    const items = this.findBlocker() ?? (await this.collection.list({ signal }).catch(getRequestFailure));
    if (!Array.isArray(items)) {
      return items;
    }
    if (getUpdateCount() === initialUpdateCount) {
      queryClient.setQueryData(this.queryKey, items);
    } else {
      // The cache may hold the result of a write that this read predates.
      void queryClient.invalidateQueries({ queryKey: this.queryKey });
    }
    return items;
  }
}
