import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SavedController } from '../domain/controller';
import type { AppRuntime } from './appRuntime';
import type { AppSettings } from './settingsStore';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  }
  return runtime;
}

export function useSettings(): AppSettings {
  return useStore(useAppRuntime().settingsStore);
}

export function useSavedControllers(): SavedController[] {
  return useStore(useAppRuntime().controllersStore, (state) => state.controllers);
}

export function useActiveControllerId(): string | null {
  return useStore(useAppRuntime().controllersStore, (state) => state.activeControllerId);
}
