import Globe from 'lucide-react-native/icons/globe';
import Router from 'lucide-react-native/icons/router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import type { SlotContents } from './useSlotContents';

export function AddressHelp({ slot }: { slot: SlotContents | undefined }): ReactElement {
  if (slot?.location === 'Away') {
    return (
      <Card title={`Reach ${slot.name} away from home`} gap="lg">
        <ListRow
          icon={ShieldCheck}
          title="With a VPN"
          subtitle="Recommended. Connect this phone to your home VPN, then enter the controller’s address on it."
        />
        <ListRow
          icon={Globe}
          color="warning"
          title="With a port forward"
          subtitle="Enter your home’s public address and the forwarded port. Without https://, nothing is encrypted."
        />
      </Card>
    );
  }
  return (
    <Card title={slot ? `Where to find the address of ${slot.name}` : 'Where to find the address'} gap="lg">
      <ListRow
        icon={Router}
        title="On your Wi-Fi"
        subtitle="Look for the controller in your router’s list of connected devices."
      />
      {!slot && (
        <ListRow
          icon={ShieldCheck}
          title="Away from home"
          subtitle="Use its address on your own VPN, or your home’s public address with a forwarded port."
        />
      )}
    </Card>
  );
}
