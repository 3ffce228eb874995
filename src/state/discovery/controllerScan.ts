import type {
  DiscoveredController,
  Discovery,
  DiscoveryFailure,
  LocalNetworkAccess,
} from '../../platform/discovery';

export const SCAN_DURATION_MS = 15_000;

export interface ScanState {
  status: 'scanning' | 'finished' | DiscoveryFailure;
  /** One per serial, in order of arrival. */
  controllers: DiscoveredController[];
  /** Null until the permission check has passed. */
  startedAtMs: number | null;
}

export const INITIAL_SCAN_STATE: ScanState = { status: 'scanning', controllers: [], startedAtMs: null };

/** Awaits `accessCheck`, if any, then scans for `SCAN_DURATION_MS`. The returned function cancels the scan. */
export function startControllerScan(
  discovery: Discovery,
  accessCheck: Promise<LocalNetworkAccess> | null,
  onChange: (state: ScanState) => void,
): () => void {
  const controllersBySerial = new Map<string, DiscoveredController>();
  let startedAtMs: number | null = null;
  let isStopped = false;
  let stopDiscovery: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(status: ScanState['status']): void {
    onChange({ status, controllers: [...controllersBySerial.values()], startedAtMs });
  }

  function stopScan(): void {
    isStopped = true;
    clearTimeout(timer);
    stopDiscovery?.();
    stopDiscovery = undefined;
  }

  function endScan(status: ScanState['status']): void {
    stopScan();
    reportStatus(status);
  }

  function addController(controller: DiscoveredController): void {
    controllersBySerial.set(controller.serial, controller);
    reportStatus('scanning');
  }

  reportStatus('scanning');
  void Promise.resolve(accessCheck).then((access) => {
    if (isStopped) {
      return;
    }
    if (access === 'denied') {
      endScan('permissionDenied');
      return;
    }
    startedAtMs = Date.now();
    reportStatus('scanning');
    timer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
    stopDiscovery = discovery.startScan({ onFound: addController, onFailure: endScan });
  });
  return stopScan;
}
