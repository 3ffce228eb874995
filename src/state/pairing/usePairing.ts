import { useEffect, useRef, useState } from 'react';

import { requestLogin } from '../../api/login';
import { getRequestFailure, isConnectionFailure, type RequestFailure } from '../../api/requestError';
import { isLocalHost } from '../../domain/address';
import type { ControllerAddress, Location } from '../../domain/controller';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../AppRuntimeContext';
import { StorageError } from '../storage/storageError';
import { savePairing, savePairingInSlot, type AddressSlot, type SaveOutcome } from './savePairing';

export type PairingTarget = {
  address: ControllerAddress;
  discoveredName?: string;
  /** Set for a re-pair or an address change. The login must return this controller's serial. */
  savedController?: AddressSlot;
};

export type PairingFailure = RequestFailure | { kind: 'localNetworkDenied' } | { kind: 'storage' };

type PairingState =
  { status: 'idle' | 'pending' } | SaveOutcome | { status: 'failed'; failure: PairingFailure };

export interface PairingInput {
  password: string;
  /** Empty for the default name. */
  name: string;
}

interface PairingControl {
  state: PairingState;
  /** Does nothing while an attempt is pending, or after one has succeeded. */
  pairController(input: PairingInput): Promise<void>;
  selectLocation(location: Location): Promise<void>;
  /** Clears a failure, or discards a login that has no location yet. */
  resetPairing(): void;
}

/** Logs in at `address` and saves the result, unless the component unmounts before the login returns. */
export function usePairing({ address, discoveredName, savedController }: PairingTarget): PairingControl {
  const { fetch, discovery, deviceSettings } = usePlatformServices();
  const runtime = useAppRuntime();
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

  async function runStep(step: () => Promise<PairingState>): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setState({ status: 'pending' });
    const nextState = await step().catch(async (error): Promise<PairingState> => ({
      status: 'failed',
      failure: await classifyError(error),
    }));
    isBusyRef.current = nextState.status === 'paired';
    setState(nextState);
  }

  function pairController({ password, name }: PairingInput): Promise<void> {
    return runStep(async () => {
      const login = await requestLogin(fetch, address, password);
      if (!isMountedRef.current) {
        return { status: 'idle' };
      }
      const pairing = { address, login, name, discoveredName, timeZone: deviceSettings.getRegion().timeZone };
      return savedController
        ? savePairingInSlot(runtime, pairing, savedController)
        : savePairing(runtime, pairing);
    });
  }

  async function selectLocation(location: Location): Promise<void> {
    if (state.status === 'needsLocation') {
      await runStep(() => savePairing(runtime, state.pairing, location));
    }
  }

  function resetPairing(): void {
    if (!isBusyRef.current) {
      setState({ status: 'idle' });
    }
  }

  return { state, pairController, selectLocation, resetPairing };
}
