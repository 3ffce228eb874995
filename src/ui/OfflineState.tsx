import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

/** Replaces content that is neither cached nor reachable. The connection notice above it has the actions. */
export function OfflineState({ pluralNoun }: { pluralNoun: string }): ReactElement {
  return (
    <EmptyState
      icon={WifiOff}
      color="textMuted"
      title={`No ${pluralNoun} to show`}
      message="They load once the controller is back."
    />
  );
}
