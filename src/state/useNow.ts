import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppRuntime } from './AppRuntimeContext';

/** Returns the time, refreshed every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs: number): number {
  const { activityStore } = useAppRuntime();
  const isForeground = useStore(activityStore, (activity) => activity.isForeground);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => activityStore.subscribe(() => setNowMs(Date.now())), [activityStore]);
  useEffect(() => {
    const timer = isForeground ? setInterval(() => setNowMs(Date.now()), intervalMs) : undefined;
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  return nowMs;
}
