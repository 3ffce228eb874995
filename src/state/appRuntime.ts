import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { Toaster } from '../platform/device';
import type { PlatformServices } from '../platform/services';
import type { ActivityStore, Activity } from './activityStore';
import { ControllerRegistry } from './controllerRegistry';
import { openControllersStore, type ControllersStore } from './controllersStore';
import { openSettingsStore, type AppSettings } from './settingsStore';
import { startCacheWriter } from './storage/cacheWriter';
import { ControllerCache } from './storage/controllerCache';
import type { PersistedStore } from './storage/persistedStore';
import { STORAGE_FAILURE_TOAST } from './storage/storageError';

export type RuntimeServices = Pick<
  PlatformServices,
  'fetch' | 'tokenStore' | 'keyValueStore' | 'appLifecycle' | 'toaster' | 'deviceSettings'
>;

/** The app's state for one launch. */
export interface AppRuntime {
  settingsStore: PersistedStore<AppSettings>;
  controllersStore: ControllersStore;
  activityStore: ActivityStore;
  registry: ControllerRegistry;
  queryClient: QueryClient;
  /** Shows nothing while the app is locked. */
  showToast: Toaster['showToast'];
  dispose(): void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause requests without internet access, and send writes later.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Loads the stored state. Rejects with a `StorageError` when the controllers or settings are unreadable. */
export async function openAppRuntime(services: RuntimeServices): Promise<AppRuntime> {
  const { keyValueStore, appLifecycle, toaster } = services;
  const [settingsStore, controllersStore] = await Promise.all([
    openSettingsStore(services),
    openControllersStore(keyValueStore),
  ]);

  const activityStore = createStore<Activity>(() => ({
    isForeground: appLifecycle.getState() !== 'background',
    isLocked: false,
  }));
  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
    // iOS passes through `inactive` in both directions, and for every system dialog.
    if (state !== 'inactive') {
      activityStore.setState({ isForeground: state === 'active' });
    }
  });

  function showToast(title: string, kind: 'success' | 'error'): void {
    if (!activityStore.getState().isLocked) {
      toaster.showToast(title, kind);
    }
  }

  const queryClient = createQueryClient();
  const cache = new ControllerCache(keyValueStore, queryClient);
  const registry = new ControllerRegistry({ services, controllersStore, activityStore, queryClient, cache });
  await registry.restoreSessions();

  const stopCacheWriter = startCacheWriter({
    cache,
    sessions: registry.sessions,
    activityStore,
    onFailure: () => showToast(STORAGE_FAILURE_TOAST, 'error'),
  });

  return {
    settingsStore,
    controllersStore,
    activityStore,
    registry,
    queryClient,
    showToast,
    dispose() {
      stopCacheWriter();
      unsubscribeFromLifecycle();
      registry.dispose();
      queryClient.clear();
    },
  };
}
