import isEqual from 'fast-deep-equal';

import type { LoginResult } from '../../api/login';
import { RequestError } from '../../api/requestError';
import type { ControllerAddress, Location, SavedController } from '../../domain/controller';
import type { TokenStore } from '../../platform/storage';
import type { AppRuntime } from '../appRuntime';
import { findController, setActiveController, updateController } from '../controllersStore';
import { runStorageWrite } from '../storage/storageError';
import { createSerialName, createUniqueName } from './defaultName';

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

interface PairingStores extends Pick<AppRuntime, 'registry' | 'controllersStore'> {
  tokenStore: TokenStore;
}

/**
 * Stores the token before the address, so that the old token never goes to the new address, even after a kill.
 * The session has no token in between, so that its next poll does not take the new one to the old address.
 */
async function saveCredentials(
  { registry, controllersStore, tokenStore }: PairingStores,
  { address, login: { serial, token, firmwareVersion } }: Pairing,
  location: Location,
  otherChanges?: Partial<SavedController>,
): Promise<void> {
  const session = registry.sessions.get(serial);
  const previousToken = await tokenStore.getToken(serial).catch(() => null);
  await runStorageWrite(`token:${serial}`, () => tokenStore.setToken(serial, token));
  session?.updateCredentials({ token: null });
  try {
    await updateController(controllersStore, serial, () => ({
      ...otherChanges,
      ...(location === 'Home' ? { homeAddress: address } : { remoteAddress: address }),
      firmwareVersion,
    }));
  } catch (error) {
    await runStorageWrite(`token:${serial}`, () =>
      previousToken === null ? tokenStore.deleteToken(serial) : tokenStore.setToken(serial, previousToken),
    );
    session?.updateCredentials({ token: previousToken });
    throw error;
  }
  session?.updateCredentials({ token });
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
  await saveCredentials(stores, pairing, location, { location, name: pairing.name || controller.name });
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
  await saveCredentials(stores, pairing, slot.location);
  return { status: 'paired' };
}
