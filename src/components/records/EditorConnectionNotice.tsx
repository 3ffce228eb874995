import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isDisconnected } from '../../domain/connection';
import { useController } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useOpenPairScreen } from '../../state/useOpenPairScreen';

import { Notice } from '../../ui/Notice';

/** Warns that saving will fail. Renders nothing while it can succeed. */
export function EditorConnectionNotice(): ReactNode {
  const { name } = useController();
  const status = useLiveState((state) => state.status);
  const openPairScreen = useOpenPairScreen();
  if (!isDisconnected(status)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={status === 'Offline' ? `${name} is offline` : `${name} needs its password again`}
      message="You can keep editing, but saving needs a connection."
      actions={status === 'AuthFailed' ? [{ label: 'Enter password', onPress: openPairScreen }] : []}
    />
  );
}
