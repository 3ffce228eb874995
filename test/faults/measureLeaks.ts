import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../src/domain/connection';
import type { AppRuntime } from '../../src/state/appRuntime';
import { advanceTime } from '../support/advanceTime';
import { renderApp, type TestApp } from '../support/renderApp';
import { getConnectionBadge } from '../support/screenQueries';

interface Resources {
  timerCount: number;
  listenerCount: number;
  queryCount: number;
  /** The raw history of one sensor for one UTC day. These have a memory limit of their own. */
  historyDayCount: number;
  heapBytes: number;
}

interface Subscribable {
  subscribe(listener: never): () => void;
}

function measureHeapBytes(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  return process.memoryUsage().heapUsed;
}

function findRuntime(): AppRuntime {
  return screen.UNSAFE_root.find(({ props }) => props.result?.runtime !== undefined).props.result.runtime;
}

/** Returns a function that counts the subscriptions to `stores` that began after this call and have not ended. */
function trackSubscriptions(stores: Subscribable[]): () => number {
  let count = 0;
  for (const store of stores) {
    const subscribe = store.subscribe.bind(store);
    store.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      count += 1;
      return () => {
        count -= 1;
        unsubscribe();
      };
    };
  }
  return () => count;
}

/** The fakes and React Native's Jest mocks record every call, which is not the app's memory. */
function clearCallLogs({ network, simulator, services }: TestApp): void {
  network.requestLog.length = 0;
  simulator.requestLog.length = 0;
  services.keyValueStore.writeLog.length = 0;
  jest.clearAllMocks();
}

/**
 * Leaves the Dashboard open for `warmUpMs` and then for `durationMs`, rendering after every poll. Returns by how
 * much each resource grew during `durationMs`. Both must be multiples of the report's refresh interval.
 */
export async function measureLeaks(now: string, warmUpMs: number, durationMs: number): Promise<Resources> {
  const app = await renderApp({ now });
  const { registry, queryClient, activityStore, controllersStore, settingsStore } = findRuntime();
  const liveStores = [...registry.sessions.values()].map(({ liveStore }) => liveStore);
  const queryCache = queryClient.getQueryCache();
  const stores = [...liveStores, activityStore, controllersStore, settingsStore, queryCache];
  const countSubscriptions = trackSubscriptions([...stores, app.services.appLifecycle]);

  async function measureAfter(elapsedMs: number): Promise<Resources> {
    await advanceTime(elapsedMs, POLL_INTERVAL_MS);
    expect(getConnectionBadge()).toHaveTextContent('Online');
    clearCallLogs(app);
    const queries = queryCache.getAll();
    const historyDayCount = queries.filter(({ queryKey }) => queryKey[1] === 'historyDay').length;
    return {
      timerCount: jest.getTimerCount(),
      listenerCount: queries.reduce((sum, query) => sum + query.getObserversCount(), countSubscriptions()),
      queryCount: queries.length - historyDayCount,
      historyDayCount,
      heapBytes: measureHeapBytes(),
    };
  }

  const before = await measureAfter(warmUpMs);
  const after = await measureAfter(durationMs);
  return {
    timerCount: after.timerCount - before.timerCount,
    listenerCount: after.listenerCount - before.listenerCount,
    queryCount: after.queryCount - before.queryCount,
    historyDayCount: after.historyDayCount - before.historyDayCount,
    heapBytes: after.heapBytes - before.heapBytes,
  };
}
