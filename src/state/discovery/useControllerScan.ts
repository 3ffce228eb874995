import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { isAppActive } from '../activityStore';
import { useAppRuntime } from '../AppRuntimeContext';
import { INITIAL_SCAN_STATE, startControllerScan, type ScanState } from './controllerScan';

export interface ControllerScan extends ScanState {
  restartScan(): void;
}

/** Starts a scan each time `isEnabled` turns true or the app returns, and stops it when either ends. */
export function useControllerScan(isEnabled: boolean): ControllerScan {
  const { discovery, appLifecycle } = usePlatformServices();
  const canScan = useStore(useAppRuntime().activityStore, isAppActive) && isEnabled;
  const [scanState, setScanState] = useState(INITIAL_SCAN_STATE);
  const [restartCount, setRestartCount] = useState(0);
  const restartScan = useCallback(() => setRestartCount((count) => count + 1), []);
  const hasCheckedAccessRef = useRef(false);
  const hasResults = scanState.controllers.length > 0;

  useEffect(() => {
    if (!canScan) {
      return undefined;
    }
    // Android's permission dialog puts the app in the background, so a check on every return would loop.
    // A later scan reports a denial itself.
    const accessCheck = hasCheckedAccessRef.current ? null : discovery.checkLocalNetworkAccess();
    hasCheckedAccessRef.current = true;
    return startControllerScan(discovery, accessCheck, setScanState);
  }, [canScan, discovery, restartCount]);

  // On iOS, the permission dialog and the Wi-Fi switch in Control Center never put the app in the background.
  useEffect(
    () =>
      appLifecycle.subscribe((lifecycleState) => {
        if (lifecycleState === 'active' && !hasResults) {
          restartScan();
        }
      }),
    [appLifecycle, hasResults, restartScan],
  );

  return { ...scanState, restartScan };
}
