import { useEffect, useState } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { openAppLock, type AppLock } from './appLock';

/** Opens the lock for the lifetime of the component. Returns null until its settings are read. */
export function useOpenedAppLock(): AppLock | null {
  const services = usePlatformServices();
  const [appLock, setAppLock] = useState<AppLock | null>(null);
  useEffect(() => {
    const lockPromise = openAppLock(services);
    void lockPromise.then(setAppLock);
    return () => void lockPromise.then((openedLock) => openedLock.dispose());
  }, [services]);
  return appLock;
}
