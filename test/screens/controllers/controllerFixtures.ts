import { MAIN_TENT, SEEDLING_SHELF, type ControllerDefinition } from '../../../dev/simulator/definitions';
import type { ControllerAddress } from '../../../src/domain/controller';

export const TWO_CONTROLLERS = [MAIN_TENT, SEEDLING_SHELF];

/** A VPN address. */
export const REMOTE_ADDRESS: ControllerAddress = { protocol: 'http', host: '100.64.0.7', port: 8080 };

export const TENT_WITH_TWO_THERMOMETERS: ControllerDefinition = {
  ...SEEDLING_SHELF,
  sensors: [
    ...SEEDLING_SHELF.sensors,
    { id: 'canopy', type: 'Temperature', label: 'Canopy air', unit: '°C' },
  ],
};

/** Returns controllers named "Tent 1" to "Tent `count`". */
export function createTents(count: number): ControllerDefinition[] {
  return Array.from({ length: count }, (_, index) => ({
    ...MAIN_TENT,
    serial: `GC:20:00:${index + 1}`,
    name: `Tent ${index + 1}`,
    historyDayCount: 1,
  }));
}
