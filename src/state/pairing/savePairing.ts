import isEqual from 'fast-deep-equal';

import type { LoginResult } from '../../api/login';
import { RequestError } from '../../api/requestError';
import {
  createSavedController,
  type ControllerAddress,
  type ControllerChanges,
  type Location,
  type SavedController,
} from '../../domain/controller';
import { createSerialName, createUniqueName } from '../../domain/defaultName';
import type { AppRuntime } from '../appRuntime';
import { findController, setActiveController } from '../controllersStore';

/** Identifies the home or remote address of a saved controller. */
export interface AddressSlot {
  id: string;
  location: Location;
}

interface Pairing {
  address: ControllerAddress;
  login: LoginResult;
  /** Empty when the grower typed none. */
  name: string;
  discoveredName?: string;
  timeZone: string;
}

export type SaveOutcome =
  | { status: 'paired' }
  /** Nothing was saved: the serial is `controller`'s, and the address is neither its home nor its remote one. */
  | { status: 'needsLocation'; controller: SavedController; pairing: Pairing };

type PairingStores = Pick<AppRuntime, 'registry' | 'controllersStore'>;

function getConnectionChanges({ address, login }: Pairing, location: Location): ControllerChanges {
  const addressChange = location === 'Home' ? { homeAddress: address } : { remoteAddress: address };
  return { ...addressChange, firmwareVersion: login.firmwareVersion };
}

function findLocation(
  { homeAddress, remoteAddress }: SavedController,
  address: ControllerAddress,
): Location | null {
  if (isEqual(address, homeAddress)) {
    return 'Home';
  }
  return isEqual(address, remoteAddress) ? 'Away' : null;
}

function createController(pairing: Pairing, existingNames: string[]): SavedController {
  const { address, login, name, discoveredName, timeZone } = pairing;
  return createSavedController({
    id: login.serial,
    name: createUniqueName(name || discoveredName?.trim() || createSerialName(login.serial), existingNames),
    firmwareVersion: login.firmwareVersion,
    homeAddress: address,
    timeZone,
  });
}

/** Adds the controller, or updates the record that has its serial, and makes it active. */
export async function savePairing(
  stores: PairingStores,
  pairing: Pairing,
  selectedLocation?: Location,
): Promise<SaveOutcome> {
  const state = stores.controllersStore.getState();
  const controller = findController(state, pairing.login.serial);
  if (!controller) {
    const existingNames = state.controllers.map(({ name }) => name);
    await stores.registry.addController(createController(pairing, existingNames), pairing.login.token);
    return { status: 'paired' };
  }
  const location = selectedLocation ?? findLocation(controller, pairing.address);
  if (location === null) {
    return { status: 'needsLocation', controller, pairing };
  }
  await stores.registry.replaceCredentials(controller.id, pairing.login.token, {
    ...getConnectionChanges(pairing, location),
    location,
    name: pairing.name || controller.name,
  });
  await setActiveController(stores.controllersStore, controller.id);
  return { status: 'paired' };
}

/** Replaces the token and the address in `slot`. Rejects, and saves nothing, when the serial differs. */
export async function savePairingInSlot(
  stores: PairingStores,
  pairing: Pairing,
  slot: AddressSlot,
): Promise<SaveOutcome> {
  if (pairing.login.serial !== slot.id) {
    throw new RequestError({ kind: 'differentController' });
  }
  await stores.registry.replaceCredentials(
    slot.id,
    pairing.login.token,
    getConnectionChanges(pairing, slot.location),
  );
  return { status: 'paired' };
}
