import { toDiscoveredController } from '../../dev/devControllers';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { MAIN_TENT, type ControllerDefinition } from '../../dev/simulator/definitions';
import type { SimulatedNetwork } from '../../dev/simulator/network';
import { createSimulator, type Simulator } from '../../dev/simulator/simulator';
import type { ControllerAddress, SavedController } from '../../src/domain/controller';
import type { AppSettings } from '../../src/state/settingsStore';
import { fillStorage } from './phoneStorage';

/** The default start time. It is in the day period of every profile. */
const NOW = '2026-05-20T14:02:00Z';
export const NOW_MS = Date.parse(NOW);

export interface FixtureOptions {
  /** One simulator each. The first is the active controller. */
  definitions?: ControllerDefinition[];
  /** False starts from a fresh install. */
  isPaired?: boolean;
  now?: string;
  /** Of the phone, the simulators and the saved controllers. */
  timeZone?: string;
  settings?: Partial<AppSettings>;
  /** Overrides fields of the first saved controller. */
  savedController?: Partial<SavedController>;
}

/** These addresses exist only on the in-process network, which opens no socket. */
export function getSimulatorAddress(index: number): ControllerAddress {
  return { protocol: 'http', host: `192.168.1.${50 + index}`, port: 80 };
}

/** Starts the fake clock, attaches the simulators to `network`, and fills the phone's storage. */
export async function installFixture(
  services: Pick<FakeServices, 'keyValueStore' | 'tokenStore' | 'deviceSettings' | 'discovery'>,
  network: SimulatedNetwork,
  options: FixtureOptions,
): Promise<[Simulator, ...Simulator[]]> {
  const { definitions = [MAIN_TENT], isPaired = true, now = NOW, timeZone = 'UTC' } = options;
  jest.useFakeTimers({ now: Date.parse(now) });
  services.deviceSettings.region = { ...services.deviceSettings.region, timeZone };

  const simulators = definitions.map((definition) => createSimulator({ definition, timeZone }));
  const pairings = simulators.map((simulator, index) => ({
    simulator,
    address: getSimulatorAddress(index),
    overrides: index === 0 ? options.savedController : undefined,
  }));
  for (const { simulator, address } of pairings) {
    network.attach(address, simulator);
    services.discovery.controllers.push(
      toDiscoveredController(simulator.definition, address.port, address.host),
    );
  }
  await fillStorage(services, { pairings: isPaired ? pairings : [], timeZone, settings: options.settings });
  return simulators as [Simulator, ...Simulator[]];
}
