import isEqual from 'fast-deep-equal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { formatAddress } from '../../domain/address';
import type { ControllerAddress } from '../../domain/controller';
import { useSaveController } from '../../state/controllerActions';
import { useController } from '../../state/ControllerScope';
import { Notice } from '../../ui/Notice';

interface AddressOfferNoticeProps {
  address: ControllerAddress;
  onDismiss: () => void;
}

/** Nothing is sent to `address` until the grower accepts it. */
export function AddressOfferNotice({ address, onDismiss }: AddressOfferNoticeProps): ReactElement {
  const { name, homeAddress } = useController();
  const saveController = useSaveController();
  const encryptionWarning = homeAddress.protocol === 'https' ? ' The new address isn’t encrypted.' : '';
  const offer = isEqual(address, homeAddress)
    ? {
        title: `${name} is on this Wi-Fi`,
        message: `The app is set to Away, but found it at its home address, ${formatAddress(address)}.`,
        label: 'Switch to Home',
      }
    : {
        title: `${name} has a new address`,
        message: `It moved from ${formatAddress(homeAddress)} to ${formatAddress(address)}.${encryptionWarning} Only accept this on a network you trust.`,
        label: 'Use new address',
      };
  return (
    <Notice
      tone="warning"
      icon={Wifi}
      title={offer.title}
      message={offer.message}
      actions={[
        {
          label: offer.label,
          onPress: () => void saveController({ homeAddress: address, location: 'Home' }),
        },
        { label: 'Not now', onPress: onDismiss },
      ]}
    />
  );
}
