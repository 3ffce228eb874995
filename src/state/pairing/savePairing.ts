import isEqual from 'fast-deep-equal';

import type { LoginResult } from '../../api/login';
import { RequestError } from '../../api/requestError';
import { isLocalHost } from '../../domain/address';
import type { ControllerAddress, Location, SavedController } from '../../domain/controller';
import type { AppRuntime } from '../appRuntime';
import { findController, setActiveController, updateController } from '../controllersStore';
import { createSerialName, createUniqueName } from './defaultName';

/** Identifies the home or remote address of a saved controller. */
export interface AddressSlot {
  id: string;
  location: Location;
}

export interface Pairing {
  address: ControllerAddress;
  login: LoginResult;
  /** Empty when the grower typed none. */
  name: string;
  discoveredName?: string;
  timeZone: string;
}

/** The token is written first, so that the old one never goes to the new address, even after a kill. */
async function saveCredentials(
  { registry, controllersStore }: AppRuntime,
  { address, login }: Pairing,
  location: Location,
  otherChanges?: Partial<SavedController>,
): Promise<void> {
  await registry.replaceToken(login.serial, login.token);
  await updateController(controllersStore, login.serial, () => ({
    ...otherChanges,
    ...(location === 'Home' ? { homeAddress: address } : { remoteAddress: address }),
    firmwareVersion: login.firmwareVersion,
  }));
}

/** An internet address never replaces the home address. */
function inferLocation(
  { homeAddress, remoteAddress }: SavedController,
  address: ControllerAddress,
): Location {
  if (isEqual(address, homeAddress)) {
    return 'Home';
  }
  return isEqual(address, remoteAddress) || !isLocalHost(address.host) ? 'Away' : 'Home';
}

function createController(pairing: Pairing, existingNames: string[]): SavedController {
  const { address, login, name, discoveredName, timeZone } = pairing;
  return {
    id: login.serial,
    name: createUniqueName(name || discoveredName?.trim() || createSerialName(login.serial), existingNames),
    firmwareVersion: login.firmwareVersion,
    homeAddress: address,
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

/** Adds the controller, or updates the record that has its serial, and makes it active. */
export async function savePairing(runtime: AppRuntime, pairing: Pairing): Promise<void> {
  const state = runtime.controllersStore.getState();
  const controller = findController(state, pairing.login.serial);
  if (controller) {
    const location = inferLocation(controller, pairing.address);
    await saveCredentials(runtime, pairing, location, { location, name: pairing.name || controller.name });
    await setActiveController(runtime.controllersStore, controller.id);
  } else {
    const existingNames = state.controllers.map(({ name }) => name);
    await runtime.registry.addController(createController(pairing, existingNames), pairing.login.token);
  }
}

/** Replaces the token and the address in `slot`. Rejects, and saves nothing, when the serial differs. */
export async function savePairingInSlot(
  runtime: AppRuntime,
  pairing: Pairing,
  slot: AddressSlot,
): Promise<void> {
  if (pairing.login.serial !== slot.id) {
    throw new RequestError({ kind: 'differentController' });
  }
  await saveCredentials(runtime, pairing, slot.location);
}
