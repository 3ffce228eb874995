import type { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import type { FakeTokenStore } from '../../dev/fakes/FakeTokenStore';
import type { FakeSettings } from '../../dev/preview/fakeSettings';
import type { ControllerDefinition } from '../../dev/simulator/definitions';
import type { SavedController } from '../../src/domain/controller';
import type { TimeOfDay } from '../../src/domain/timeWindow';
import type { AppSettings } from '../../src/state/settingsStore';
import type { AppSession } from './AppSession';
import type { Device } from './devices';

export interface PhoneStorage {
  keyValueStore: FakeKeyValueStore;
  tokenStore: FakeTokenStore;
}

export interface AppOptions {
  /** One simulator starts per definition, and discovery lists each. Defaults to the main tent and the seedling shelf. */
  definitions?: ControllerDefinition[];
  /** How many of `definitions` are paired at launch. The first is active. Defaults to 0. */
  pairedCount?: number;
  /** Changes to the saved record of each paired controller, by index. */
  controllerOverrides?: Partial<SavedController>[];
  settings?: Partial<AppSettings>;
  /** The start time of the page and the simulators, in `timeZone`. Defaults to 14:02. */
  timeOfDay?: TimeOfDay;
  /** Defaults to Europe/Berlin. */
  timeZone?: string;
  /** Defaults to en-GB. */
  locale?: string;
  fakeSettings?: FakeSettings;
  device?: Device;
  fontScale?: number;
  /** Runs after the controllers and settings are stored, to add or corrupt items. */
  prepareStorage?(storage: PhoneStorage): unknown;
  /** Runs before the app launches, for example to inject a fault. */
  prepareSimulators?(app: Pick<AppSession, 'simulator' | 'simulators' | 'getNowMs'>): void;
}
