import type { DiscoveredController } from '../src/platform/discovery';
import { MAIN_TENT, SEEDLING_SHELF, type ControllerDefinition } from './simulator/definitions';

export const LOOPBACK_HOST = '127.0.0.1';

/** The simulators that `npm run dev` starts. */
export const DEV_CONTROLLERS = [
  { definition: MAIN_TENT, port: 8091 },
  { definition: SEEDLING_SHELF, port: 8092 },
];

export function toDiscoveredController(
  definition: ControllerDefinition,
  port: number,
  host = LOOPBACK_HOST,
): DiscoveredController {
  const { serial, name, firmwareVersion } = definition;
  return { serial, name, firmwareVersion, host, port };
}
