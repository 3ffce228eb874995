import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { Simulator } from '../../dev/simulator/simulator';
import {
  createSavedController,
  type ControllerAddress,
  type SavedController,
} from '../../src/domain/controller';
import { openControllersStore } from '../../src/state/controllersStore';
import { openSettingsStore, type AppSettings } from '../../src/state/settingsStore';

interface StorageContents {
  /** The first is the active controller. */
  pairings: { simulator: Simulator; address: ControllerAddress; overrides?: Partial<SavedController> }[];
  timeZone: string;
  settings?: Partial<AppSettings>;
}

/** Writes through the app's own stores, so the contents are always in the current format. */
export async function fillStorage(
  services: Pick<FakeServices, 'keyValueStore' | 'tokenStore' | 'deviceSettings'>,
  { pairings, timeZone, settings }: StorageContents,
): Promise<void> {
  for (const { simulator } of pairings) {
    await services.tokenStore.setToken(simulator.definition.serial, simulator.issueToken());
  }
  const controllers = pairings.map(({ simulator, address, overrides }) => {
    const { serial, name, firmwareVersion } = simulator.definition;
    return {
      ...createSavedController({ id: serial, name, firmwareVersion, homeAddress: address, timeZone }),
      ...overrides,
    };
  });
  if (controllers[0]) {
    const activeControllerId = controllers[0].id;
    const controllersStore = await openControllersStore(services.keyValueStore);
    await controllersStore.saveState(() => ({ controllers, activeControllerId }));
  }
  if (settings) {
    const settingsStore = await openSettingsStore(services);
    await settingsStore.saveState((defaultSettings) => ({ ...defaultSettings, ...settings }));
  }
}
