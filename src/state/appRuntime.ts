import { QueryClient } from '@tanstack/react-query';

import type { Toaster } from '../platform/device';
import type { PlatformServices } from '../platform/services';
import type { ActivityStore } from './activityStore';
import { ControllerRegistry } from './controllerRegistry';
import { openControllersStore, type ControllersStore } from './controllersStore';
import type { AppLock } from './lock/appLock';
import { openSettingsStore, type AppSettings } from './settingsStore';
import { startCacheWriter } from './storage/cacheWriter';
import { ControllerCache } from './storage/controllerCache';
import type { PersistedStore } from './storage/persistedStore';
import { STORAGE_FAILURE_TOAST } from './storage/storageError';

export type RuntimeServices = Pick<
  PlatformServices,
  'fetch' | 'tokenStore' | 'keyValueStore' | 'toaster' | 'deviceSettings'
>;

/** The app's state for one launch. */
export interface AppRuntime {
  settingsStore: PersistedStore<AppSettings>;
  controllersStore: ControllersStore;
  activityStore: ActivityStore;
  appLock: AppLock;
  registry: ControllerRegistry;
  queryClient: QueryClient;
  /** Shows nothing while the lock hides the app's content. */
  showToast: Toaster['showToast'];
  dispose(): void;
}

export interface LaunchOptions {
  /** Deletes the cached readings and queries instead of restoring them. */
  isCacheDiscarded?: boolean;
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

/** Loads the stored state. Rejects with a `StorageReadError` when the controllers or settings are unreadable. */
export async function openAppRuntime(
  services: RuntimeServices,
  appLock: AppLock,
  { isCacheDiscarded = false }: LaunchOptions = {},
): Promise<AppRuntime> {
  const { keyValueStore, toaster } = services;
  const { activityStore } = appLock;
  const [settingsStore, controllersStore] = await Promise.all([
    openSettingsStore(services),
    openControllersStore(keyValueStore),
  ]);

  function showToast(title: string, kind: 'success' | 'error'): void {
    if (!appLock.isContentHidden) {
      toaster.showToast(title, kind);
    }
  }

  const queryClient = createQueryClient();
  const cache = new ControllerCache(keyValueStore, queryClient);
  const registry = new ControllerRegistry({ services, controllersStore, activityStore, queryClient, cache });
  await registry.restoreSessions({ isCacheDiscarded });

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
    appLock,
    registry,
    queryClient,
    showToast,
    dispose() {
      stopCacheWriter();
      registry.dispose();
      queryClient.clear();
    },
  };
}
