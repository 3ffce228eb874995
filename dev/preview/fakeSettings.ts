import type { EnrollmentLevel } from '../../src/platform/authenticator';
import type { Region } from '../../src/platform/device';
import type {
  DiscoveredController,
  DiscoveryFailure,
  LocalNetworkAccess,
} from '../../src/platform/discovery';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeStorage } from '../fakes/FakeStorage';

type StorageFailure = 'read' | 'write' | null;

/** A JSON-serializable change to the fakes. An omitted property keeps its current value. */
export interface FakeSettings {
  discoveredControllers?: DiscoveredController[];
  discoveryFailure?: DiscoveryFailure | null;
  localNetworkAccess?: LocalNetworkAccess;
  enrollmentLevel?: EnrollmentLevel;
  keyValueStoreFailure?: StorageFailure;
  tokenStoreFailure?: StorageFailure;
  region?: Partial<Region>;
}

function applyStorageFailure(storage: FakeStorage, failure: StorageFailure | undefined): void {
  if (failure !== undefined) {
    storage.readError = failure === 'read' ? new Error('Injected storage read failure') : null;
    storage.writeError = failure === 'write' ? new Error('Injected storage write failure') : null;
  }
}

export function applyFakeSettings(services: FakeServices, settings: FakeSettings): void {
  const { discovery, authenticator, deviceSettings } = services;
  const {
    discoveredControllers = discovery.controllers,
    discoveryFailure = discovery.failure,
    localNetworkAccess = discovery.access,
    enrollmentLevel = authenticator.enrollmentLevel,
  } = settings;

  discovery.controllers = discoveredControllers;
  discovery.failure = discoveryFailure;
  discovery.access = localNetworkAccess;
  authenticator.enrollmentLevel = enrollmentLevel;
  deviceSettings.region = { ...deviceSettings.region, ...settings.region };
  applyStorageFailure(services.keyValueStore, settings.keyValueStoreFailure);
  applyStorageFailure(services.tokenStore, settings.tokenStoreFailure);
}
