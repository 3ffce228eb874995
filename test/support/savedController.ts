import type { ControllerDefinition } from '../../dev/simulator/definitions';
import type { ControllerAddress, SavedController } from '../../src/domain/controller';

/** Returns the record that pairing with `definition` at `homeAddress` saves. */
export function createSavedController(
  { serial, name, firmwareVersion }: ControllerDefinition,
  homeAddress: ControllerAddress,
  timeZone: string,
): SavedController {
  return {
    id: serial,
    name,
    firmwareVersion,
    homeAddress,
    remoteAddress: null,
    location: 'Home',
    timeZone,
    primaryTemperatureSensorId: null,
    primaryHumiditySensorId: null,
    leafOffsetC: null,
    profileObservation: null,
    lastVisitAtMs: null,
  };
}
