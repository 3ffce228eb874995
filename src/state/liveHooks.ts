import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isReachable } from '../domain/connection';
import { getReadings, type Reading } from '../domain/reading';
import { useController, useSession } from './ControllerScope';
import type { LiveState } from './session/liveState';

export function useLiveState<Selection>(selector: (state: LiveState) => Selection): Selection {
  return useStore(useSession().liveStore, selector);
}

/** Returns whether requests may be sent now. Use it as the `enabled` option of every query. */
export function useCanRequest(): boolean {
  return useLiveState(({ isPolling, status }) => isPolling && isReachable(status));
}

/** Changes on every poll that brings a new value or timestamp. */
export function useReadings(): Reading[] {
  const controller = useController();
  const sensors = useLiveState((state) => state.sensors);
  return useMemo(() => getReadings(sensors, controller), [sensors, controller]);
}
