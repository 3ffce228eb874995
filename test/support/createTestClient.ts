import { MAIN_TENT } from '../../dev/simulator/definitions';
import { createSimulatedNetwork } from '../../dev/simulator/network';
import { createSimulator, type Simulator } from '../../dev/simulator/simulator';
import type { ControllerClient } from '../../src/api/controllerClient';
import { createHttpControllerClient } from '../../src/api/httpControllerClient';
import { getSimulatorAddress, NOW_MS } from './fixture';

/** Returns the production client, connected in process to a simulator, on fake timers. */
export function createTestClient(definition = MAIN_TENT): { client: ControllerClient; simulator: Simulator } {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  const simulator = createSimulator({ definition, timeZone: 'UTC' });
  const network = createSimulatedNetwork();
  const credentials = { address: getSimulatorAddress(0), token: simulator.issueToken() };
  network.attach(credentials.address, simulator);
  const client = createHttpControllerClient(definition.serial, {
    fetch: network.fetch,
    getCredentials: () => credentials,
    onUnauthorized: () => undefined,
  });
  return { client, simulator };
}
