import isEqual from 'fast-deep-equal';

import { isLocalHost } from '../../domain/address';
import { getCurrentAddress, type ControllerAddress, type SavedController } from '../../domain/controller';
import type { DiscoveredController, DiscoveryFailure } from '../../platform/discovery';
import type { ScanState } from './controllerScan';

export type SearchOutcome =
  /** The controller is advertised at an address other than the one in use. */
  | { kind: 'otherAddress'; address: ControllerAddress }
  /** `addressTaken`: the serial has not been found, and another one is advertised at the address in use. */
  | { kind: 'scanning' | 'sameAddress' | 'addressTaken' | 'notFound' | DiscoveryFailure };

function getAdvertisedAddress({ host, port }: DiscoveredController): ControllerAddress {
  return { protocol: 'http', host, port };
}

export function getSearchOutcome({ status, controllers }: ScanState, saved: SavedController): SearchOutcome {
  const isAtCurrentAddress = (controller: DiscoveredController): boolean =>
    isEqual(getAdvertisedAddress(controller), getCurrentAddress(saved));
  // Anyone on the network can advertise a serial, so one tap never sends the token to the internet.
  const match = controllers.find(({ serial, host }) => serial === saved.id && isLocalHost(host));
  if (match) {
    return isAtCurrentAddress(match)
      ? { kind: 'sameAddress' }
      : { kind: 'otherAddress', address: getAdvertisedAddress(match) };
  }
  if (controllers.some(isAtCurrentAddress)) {
    return { kind: 'addressTaken' };
  }
  return { kind: status === 'finished' ? 'notFound' : status };
}
