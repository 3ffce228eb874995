import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useSaveController } from '../../state/controllerActions';
import { useController, useFormatter, useSession } from '../../state/ControllerScope';
import type { SearchOutcome } from '../../state/discovery/searchOutcome';
import type { AddressSearchControl } from '../../state/discovery/useAddressSearch';
import type { Action } from '../../ui/Button';

/** Something that the grower can try from a connection notice. */
interface RecoveryStep {
  actions: (Action & { isLoading?: boolean })[];
  /** What the last attempt found. */
  resultText: string | null;
}

/** These explain the lost connection, so they are shown after an automatic scan too. */
const CAUSE_TEXTS: Partial<Record<SearchOutcome['kind'], string>> = {
  addressTaken: 'A different controller now has its address.',
  permissionDenied: 'This app isn’t allowed to use the local network.',
};

const REQUESTED_SCAN_TEXTS: Partial<Record<SearchOutcome['kind'], string>> = {
  ...CAUSE_TEXTS,
  sameAddress: 'It’s listed on this Wi-Fi, and its address hasn’t changed.',
  notFound: 'It wasn’t found on this Wi-Fi.',
  unavailable: 'The search didn’t start. Check that Wi-Fi is on.',
};

export function useRetryStep(): RecoveryStep {
  const session = useSession();
  const formatter = useFormatter();
  const [isRetrying, setIsRetrying] = useState(false);
  const [retriedAtMs, setRetriedAtMs] = useState<number | null>(null);

  async function retryPoll(): Promise<void> {
    setIsRetrying(true);
    await session.refresh();
    setIsRetrying(false);
    setRetriedAtMs(Date.now());
  }

  return {
    actions: [{ label: 'Try again', isLoading: isRetrying, onPress: () => void retryPoll() }],
    // A refused connection fails before the spinner is noticed.
    resultText: retriedAtMs === null ? null : `Tried again at ${formatter.formatTime(retriedAtMs)}.`,
  };
}

export function useSearchStep(search: AddressSearchControl): RecoveryStep {
  const { outcome, isScanning, isRequested, requestScan } = search;
  const { deviceSettings } = usePlatformServices();
  const isLoading = isRequested && isScanning;
  const actions: RecoveryStep['actions'] = [{ label: 'Find on network', isLoading, onPress: requestScan }];
  if (outcome?.kind === 'permissionDenied') {
    actions.push({ label: 'Open settings', onPress: () => deviceSettings.openSystemSettings() });
  }
  const texts = isRequested ? REQUESTED_SCAN_TEXTS : CAUSE_TEXTS;
  return { actions, resultText: (outcome && texts[outcome.kind]) ?? null };
}

/** Returns the switch between Home and Away, or without a remote address the action that adds one. */
export function useLocationAction(): Action {
  const navigation = useNavigation();
  const { id, location, remoteAddress } = useController();
  const saveController = useSaveController();
  if (!remoteAddress) {
    return {
      label: 'Add remote address',
      onPress: () => navigation.navigate('ManualAddress', { savedController: { id, location: 'Away' } }),
    };
  }
  const otherLocation = location === 'Home' ? 'Away' : 'Home';
  return {
    label: `Switch to ${otherLocation}`,
    onPress: () => void saveController({ location: otherLocation }),
  };
}
