import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { describeFailure } from '../../state/describeFailure';
import type { PairingFailure } from '../../state/pairing/usePairing';
import { STORAGE_FAILURE_TOAST } from '../../state/storage/storageError';
import { useInvalidFieldRef } from '../../ui/invalidFields';
import { Notice } from '../../ui/Notice';

function describePairingFailure(
  failure: PairingFailure,
  savedName: string | undefined,
): { title: string; message: string } {
  switch (failure.kind) {
    case 'network':
    case 'timeout':
      return {
        title: 'Can’t reach the controller',
        message:
          'Check that this phone is on the same Wi-Fi or VPN, that the controller has power, and that the address is right.',
      };
    case 'localNetworkDenied':
      return {
        title: 'Local network access is off',
        message:
          'Without it, the app can’t reach a controller on your Wi-Fi. Allow it in your phone’s settings, then try again.',
      };
    case 'notFound':
    case 'unexpectedResponse':
    case 'responseTooLarge':
      return {
        title: 'This isn’t a grow controller',
        message: 'Another device answers at this address. Go back and check the host and port.',
      };
    case 'differentController':
      return {
        title: 'This is a different controller',
        message: `The controller at this address isn’t ${savedName ?? 'the one you paired'}, so nothing was changed. Check the address.`,
      };
    case 'storage':
      return {
        title: STORAGE_FAILURE_TOAST,
        message: 'The password was right, but pairing couldn’t be saved. Free up some storage and try again.',
      };
    default:
      return {
        title: 'Pairing didn’t work',
        message: `${describeFailure(failure)} Check the address, or try again in a moment.`,
      };
  }
}

interface PairFailureNoticeProps {
  failure: PairingFailure;
  savedName: string | undefined;
}

export function PairFailureNotice({ failure, savedName }: PairFailureNoticeProps): ReactElement {
  const { deviceSettings } = usePlatformServices();
  // The form scrolls to the notice, which the keyboard may have pushed out of view.
  const noticeRef = useInvalidFieldRef(true);
  const settingsAction = { label: 'Open settings', onPress: () => deviceSettings.openSystemSettings() };
  return (
    <View ref={noticeRef} collapsable={false}>
      <Notice
        tone="danger"
        {...describePairingFailure(failure, savedName)}
        actions={failure.kind === 'localNetworkDenied' ? [settingsAction] : []}
      />
    </View>
  );
}
