import { LOOPBACK_HOST } from '../../dev/devControllers';
import { FakeDeviceSettings } from '../../dev/fakes/FakeDeviceSettings';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { FakeTokenStore } from '../../dev/fakes/FakeTokenStore';
import { fillStorage } from '../support/phoneStorage';
import type { AppOptions, PhoneStorage } from './appOptions';
import type { RunningSimulator } from './startSimulators';

/** Returns the phone's storage at launch. */
export async function createStorage(
  servers: RunningSimulator[],
  timeZone: string,
  { pairedCount = 0, controllerOverrides = [], settings, prepareStorage }: AppOptions,
): Promise<PhoneStorage> {
  const storage = { keyValueStore: new FakeKeyValueStore(), tokenStore: new FakeTokenStore() };
  const pairings = servers.slice(0, pairedCount).map(({ simulator, port }, index) => ({
    simulator,
    address: { protocol: 'http' as const, host: LOOPBACK_HOST, port },
    overrides: controllerOverrides[index],
  }));
  await fillStorage(
    { ...storage, deviceSettings: new FakeDeviceSettings() },
    { pairings, timeZone, settings },
  );
  await prepareStorage?.(storage);
  return storage;
}
