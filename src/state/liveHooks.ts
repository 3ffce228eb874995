import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { isDisconnected, isReachable } from '../domain/connection';
import { getReadings, type Reading } from '../domain/reading';
import { useController, useSession } from './ControllerScope';
import type { LiveState } from './session/liveState';

export function useLiveState<Selection>(selector: (state: LiveState) => Selection): Selection {
  return useStore(useSession().liveStore, selector);
}

/** For a `selector` that builds new objects: the result keeps its identity while it is deeply equal. */
export function useStableLiveState<Selection>(selector: (state: LiveState) => Selection): Selection {
  const previousRef = useRef<Selection>(undefined);
  return useLiveState((state) => {
    previousRef.current = replaceEqualDeep(previousRef.current, selector(state));
    return previousRef.current;
  });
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

export function useIsDisconnected(): boolean {
  return useLiveState(({ status }) => isDisconnected(status));
}
