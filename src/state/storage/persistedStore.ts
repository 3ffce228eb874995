import PQueue from 'p-queue';
import type * as yup from 'yup';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '../../platform/storage';
import { readVersionedItem, writeVersionedItem } from './versionedItem';

/**
 * A store whose state changes only after the write has succeeded. zustand's `persist` middleware changes the
 * state first, which would show a setting or a controller that is gone at the next launch.
 */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Rejects with a `StorageError`, and keeps the state, when the write fails. */
  saveState(getNextState: (state: State) => State): Promise<void>;
}

export function createPersistedStore<State>(
  storage: KeyValueStore,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore(() => initialState);
  const writeQueue = new PQueue({ concurrency: 1 });
  return {
    ...store,
    saveState: (getNextState) =>
      writeQueue.add(async () => {
        const nextState = getNextState(store.getState());
        await writeVersionedItem(storage, key, nextState);
        setState(nextState, true);
      }),
  };
}

/** Rejects with a `StorageReadError` when the stored state is unreadable, so that it is never overwritten unasked. */
export async function openPersistedStore<State>(
  storage: KeyValueStore,
  { key, schema, defaultState }: { key: string; schema: yup.Schema<State>; defaultState: State },
): Promise<PersistedStore<State>> {
  return createPersistedStore(storage, key, (await readVersionedItem(storage, key, schema)) ?? defaultState);
}
