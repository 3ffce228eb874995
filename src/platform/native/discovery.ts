import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';

import type { Discovery, DiscoveryFailure, DiscoveryListener, LocalNetworkAccess } from '../discovery';

const SERVICE_TYPE = 'growctl';
const IOS_POLICY_DENIED_CODE = -65570;
const ANDROID_PERMISSION_DENIED_CODE = 7;

/** The library lists a service with only its `name` until it is resolved. */
type ListedService = Pick<Service, 'name'> & Partial<Service>;

function reportService(
  { name, ipv4 = [], port, txt = {} }: ListedService,
  listener: DiscoveryListener,
): void {
  // DNS-SD keys are case-insensitive.
  const records = Object.fromEntries(Object.entries(txt).map(([key, value]) => [key.toLowerCase(), value]));
  const [host] = ipv4;
  // The iOS access check advertises a service of the same type that has no serial.
  if (records.serial && host && port) {
    listener.onFound({
      serial: records.serial,
      name: records.name || name,
      firmwareVersion: records.fw ?? '',
      host,
      port,
    });
  }
}

/** Returns null for an error that concerns one service and leaves the scan running. */
function classifyError({ domain, code, serviceName }: ZeroconfError): DiscoveryFailure | null {
  if (
    (domain === 'DNSSD' && code === IOS_POLICY_DENIED_CODE) ||
    (domain === 'NsdManager' && code === ANDROID_PERMISSION_DENIED_CODE)
  ) {
    return 'permissionDenied';
  }
  return serviceName ? null : 'unavailable';
}

async function checkLocalNetworkAccess(): Promise<LocalNetworkAccess> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  return zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE }).catch(() => 'unknown');
}

/** All listeners share one native scan, because Android limits an app's concurrent NSD requests. */
export function createDiscovery(): Discovery {
  const listeners = new Set<DiscoveryListener>();
  let nativeScan: Zeroconf | null = null;

  function stopNativeScan(): void {
    nativeScan?.stop();
    nativeScan?.removeDeviceListeners();
    nativeScan = null;
  }

  function startNativeScan(): void {
    nativeScan = new Zeroconf();
    nativeScan.on('resolved', (service) => listeners.forEach((listener) => reportService(service, listener)));
    nativeScan.on('error', (error) => {
      const failure = classifyError(error);
      if (failure) {
        // The next `startScan` retries natively, even if a listener of the failed scan remains.
        stopNativeScan();
        [...listeners].forEach((listener) => listener.onFailure(failure));
      }
    });
    nativeScan.scan({ type: SERVICE_TYPE });
  }

  function replayServices(listener: DiscoveryListener): void {
    for (const service of Object.values(nativeScan?.getServices() ?? {})) {
      if (listeners.has(listener)) {
        reportService(service, listener);
      }
    }
  }

  return {
    checkLocalNetworkAccess,
    startScan(listener) {
      listeners.add(listener);
      if (nativeScan) {
        // Deferred, so that the caller holds the stop function before its first result.
        queueMicrotask(() => replayServices(listener));
      } else {
        startNativeScan();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopNativeScan();
        }
      };
    },
  };
}
