import { LOOPBACK_HOST } from '../../dev/devControllers';
import type { ControllerDefinition } from '../../dev/simulator/definitions';
import { startSimulatorServer, type SimulatorServer } from '../../dev/simulator/server';
import { createSimulator, type Simulator } from '../../dev/simulator/simulator';

export interface RunningSimulator extends SimulatorServer {
  simulator: Simulator;
}

/** Starts one simulator per definition, each on an ephemeral loopback port. */
export function startSimulators(
  definitions: ControllerDefinition[],
  getNowMs: () => number,
  timeZone: string,
): Promise<RunningSimulator[]> {
  return Promise.all(
    definitions.map(async (definition, index) => {
      const simulator = createSimulator({ definition, getNowMs, seed: index + 1, timeZone });
      return { simulator, ...(await startSimulatorServer(simulator, { host: LOOPBACK_HOST, port: 0 })) };
    }),
  );
}
