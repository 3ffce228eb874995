import { useEffect, useState } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { openAppRuntime, type AppRuntime, type LaunchOptions } from '../../state/appRuntime';
import type { AppLock } from '../../state/lock/appLock';

export type LaunchResult = { launchId: number } & ({ runtime: AppRuntime } | { error: unknown });

export interface Launch {
  /** Null until the first launch ends. During a relaunch it is the previous result. */
  result: LaunchResult | null;
  relaunch(options?: LaunchOptions): void;
}

/** Opens the app's runtime for the lifetime of the component. */
export function useLaunch(appLock: AppLock): Launch {
  const services = usePlatformServices();
  const [request, setRequest] = useState<LaunchOptions & { launchId: number }>({ launchId: 0 });
  const [result, setResult] = useState<LaunchResult | null>(null);

  useEffect(() => {
    const { launchId, ...options } = request;
    let isCurrent = true;
    const resultPromise = openAppRuntime(services, appLock, options).then<LaunchResult, LaunchResult>(
      (runtime) => ({ launchId, runtime }),
      (error: unknown) => ({ launchId, error }),
    );
    void resultPromise.then((newResult) => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
      void resultPromise.then((oldResult) => 'runtime' in oldResult && oldResult.runtime.dispose());
    };
  }, [appLock, request, services]);

  return {
    result,
    relaunch: (options) => setRequest(({ launchId }) => ({ ...options, launchId: launchId + 1 })),
  };
}
