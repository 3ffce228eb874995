import { LOOPBACK_HOST } from '../../dev/devControllers';
import { FakeDeviceSettings } from '../../dev/fakes/FakeDeviceSettings';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { FakeTokenStore } from '../../dev/fakes/FakeTokenStore';
import { openControllersStore } from '../../src/state/controllersStore';
import { openSettingsStore } from '../../src/state/settingsStore';
import { createSavedController } from '../support/savedController';
import type { AppOptions, PhoneStorage } from './appOptions';
import type { RunningSimulator } from './startSimulators';

/** Returns the phone's storage at launch. The app's own stores write it, so it is always in the current format. */
export async function createStorage(
  servers: RunningSimulator[],
  timeZone: string,
  { pairedCount = 0, controllerOverrides = [], settings, prepareStorage }: AppOptions,
): Promise<PhoneStorage> {
  const storage = { keyValueStore: new FakeKeyValueStore(), tokenStore: new FakeTokenStore() };
  const pairedServers = servers.slice(0, pairedCount);

  const controllers = pairedServers.map(({ simulator, port }, index) => ({
    ...createSavedController(simulator.definition, { protocol: 'http', host: LOOPBACK_HOST, port }, timeZone),
    ...controllerOverrides[index],
  }));
  if (controllers[0]) {
    const activeControllerId = controllers[0].id;
    const controllersStore = await openControllersStore(storage.keyValueStore);
    await controllersStore.saveState(() => ({ controllers, activeControllerId }));
  }
  for (const { simulator } of pairedServers) {
    await storage.tokenStore.setToken(simulator.definition.serial, simulator.issueToken());
  }

  if (settings) {
    const settingsStore = await openSettingsStore({ ...storage, deviceSettings: new FakeDeviceSettings() });
    await settingsStore.saveState((defaultSettings) => ({ ...defaultSettings, ...settings }));
  }

  await prepareStorage?.(storage);
  return storage;
}
