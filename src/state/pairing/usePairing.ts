import { useEffect, useRef, useState } from 'react';

import { requestLogin } from '../../api/login';
import { getRequestFailure, isConnectionFailure, type RequestFailure } from '../../api/requestError';
import { isLocalHost } from '../../domain/address';
import type { ControllerAddress } from '../../domain/controller';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../AppRuntimeContext';
import { StorageError } from '../storage/storageError';
import { savePairing, savePairingInSlot, type AddressSlot } from './savePairing';

export type PairingTarget = {
  address: ControllerAddress;
  discoveredName?: string;
  /** Set for a re-pair or an address change. The login must return this controller's serial. */
  savedController?: AddressSlot;
};

export type PairingFailure = RequestFailure | { kind: 'localNetworkDenied' } | { kind: 'storage' };

type PairingState = { status: 'idle' | 'pending' | 'paired' } | { status: 'failed'; failure: PairingFailure };

export interface PairingInput {
  password: string;
  /** Empty for the default name. */
  name: string;
}

interface PairingControl {
  state: PairingState;
  /** Does nothing while an attempt is pending, or after one has succeeded. */
  pairController(input: PairingInput): Promise<void>;
  clearFailure(): void;
}

/** Logs in at `address` and saves the result, unless the component unmounts before the login returns. */
export function usePairing({ address, discoveredName, savedController }: PairingTarget): PairingControl {
  const { fetch, discovery, deviceSettings, tokenStore } = usePlatformServices();
  const { registry, controllersStore } = useAppRuntime();
  const [state, setState] = useState<PairingState>({ status: 'idle' });
  const isBusyRef = useRef(false);
  const isMountedRef = useRef(false);
  const isLocal = isLocalHost(address.host);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Shows the system's permission dialog before the login. A denial blocks nothing: a VPN does not need it.
  useEffect(() => {
    if (isLocal) {
      void discovery.checkLocalNetworkAccess();
    }
  }, [discovery, isLocal]);

  async function classifyError(error: unknown): Promise<PairingFailure> {
    if (error instanceof StorageError) {
      return { kind: 'storage' };
    }
    const failure = getRequestFailure(error);
    const isDenied =
      isLocal && isConnectionFailure(failure) && (await discovery.checkLocalNetworkAccess()) === 'denied';
    return isDenied ? { kind: 'localNetworkDenied' } : failure;
  }

  async function pairController({ password, name }: PairingInput): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setState({ status: 'pending' });
    try {
      const login = await requestLogin(fetch, address, password);
      if (!isMountedRef.current) {
        return;
      }
      const stores = { registry, controllersStore, tokenStore };
      const pairing = { address, login, name, discoveredName, timeZone: deviceSettings.getRegion().timeZone };
      await (savedController
        ? savePairingInSlot(stores, pairing, savedController)
        : savePairing(stores, pairing));
      setState({ status: 'paired' });
    } catch (error) {
      setState({ status: 'failed', failure: await classifyError(error) });
      isBusyRef.current = false;
    }
  }

  function clearFailure(): void {
    setState((current) => (current.status === 'failed' ? { status: 'idle' } : current));
  }

  return { state, pairController, clearFailure };
}
