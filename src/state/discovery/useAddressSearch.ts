import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Discovery } from '../../platform/discovery';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { isAppActive } from '../activityStore';
import { useAppRuntime } from '../AppRuntimeContext';
import { useController, useSession } from '../ControllerScope';
import { useIsDisconnected } from '../liveHooks';
import type { ControllerSession } from '../session/controllerSession';
import { AddressSearch } from './addressSearch';
import { getSearchOutcome, type SearchOutcome } from './searchOutcome';

export interface AddressSearchControl {
  outcome: SearchOutcome | null;
  isScanning: boolean;
  /** Whether the grower started the latest scan. */
  isRequested: boolean;
  requestScan(): void;
  dismissScan(): void;
}

const searchesBySession = new WeakMap<ControllerSession, AddressSearch>();

function getAddressSearch(session: ControllerSession, discovery: Discovery): AddressSearch {
  const search = searchesBySession.get(session) ?? new AddressSearch(discovery, session.controllerId);
  searchesBySession.set(session, search);
  return search;
}

/**
 * Scans once per episode, however many components call it. An episode lasts while the controller is Offline or
 * AuthFailed and the app is active: after a return from the background, the phone may be on another network.
 */
export function useAddressSearch(): AddressSearchControl {
  const controller = useController();
  const search = getAddressSearch(useSession(), usePlatformServices().discovery);
  const isActive = useStore(useAppRuntime().activityStore, isAppActive);
  const isDisconnected = useIsDisconnected();
  const isInEpisode = isActive && isDisconnected;
  const { scan, isRequested } = useStore(search.store);

  useEffect(() => (isInEpisode ? search.addViewer() : undefined), [isInEpisode, search]);

  return {
    outcome: isInEpisode && scan ? getSearchOutcome(scan, controller) : null,
    isScanning: scan?.status === 'scanning',
    isRequested,
    requestScan: () => search.requestScan(),
    dismissScan: () => search.dismissScan(),
  };
}
