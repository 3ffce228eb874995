import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface UnencryptedLoginSheetProps {
  host: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function UnencryptedLoginSheet({ host, ...handlers }: UnencryptedLoginSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Send the password unencrypted?"
      message={`${host} looks like an internet address, and this connection isn’t encrypted. Anyone along the way could read the password and control your garden. We recommend a VPN instead.`}
      confirmLabel="Send anyway"
      isDestructive
      {...handlers}
    />
  );
}
