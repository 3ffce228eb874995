import type { ReactElement } from 'react';

import { formatAddress } from '../../domain/address';
import type { ControllerAddress, Location, SavedController } from '../../domain/controller';
import { OptionSheet } from '../../ui/OptionSheet';

interface AddressLocationSheetProps {
  controller: SavedController;
  address: ControllerAddress;
  onSelect: (location: Location) => void;
  onClose: () => void;
}

export function AddressLocationSheet({
  controller: { name, homeAddress, remoteAddress },
  address,
  ...handlers
}: AddressLocationSheetProps): ReactElement {
  const remoteEffect = remoteAddress
    ? `Replaces ${formatAddress(remoteAddress)}.`
    : 'Keeps the home address.';
  return (
    <OptionSheet<Location>
      title={`${name} is already paired`}
      message={`Save ${formatAddress(address)} as its:`}
      options={[
        {
          value: 'Home',
          label: 'Home address',
          description: `For your own Wi-Fi. Replaces ${formatAddress(homeAddress)}.`,
        },
        { value: 'Away', label: 'Remote address', description: `For a VPN or port forward. ${remoteEffect}` },
      ]}
      {...handlers}
    />
  );
}
