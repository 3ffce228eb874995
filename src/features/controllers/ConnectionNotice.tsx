import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { isConnectionFailure } from '../../api/requestError';
import { getCurrentAddress } from '../../domain/controller';
import { MINUTE_MS } from '../../domain/time';
import { useController, useFormatter, useSession } from '../../state/ControllerScope';
import { describeFailure } from '../../state/describeFailure';
import { useLiveState } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { Notice } from '../../ui/Notice';

function RepairNotice(): ReactNode {
  const navigation = useNavigation();
  const controller = useController();
  const params = {
    address: getCurrentAddress(controller),
    savedController: { id: controller.id, location: controller.location },
  };
  return (
    <Notice
      tone="danger"
      icon={KeyRound}
      title={`${controller.name} needs its password again`}
      message="It no longer accepts this phone. It keeps running its profile and rules."
      actions={[{ label: 'Enter password', onPress: () => navigation.navigate('Pair', params) }]}
    />
  );
}

function UnreachableNotice({ isOffline }: { isOffline: boolean }): ReactNode {
  const { name } = useController();
  const session = useSession();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const lastSeenAtMs = useLiveState((state) => state.lastSeenAtMs);
  const pollFailure = useLiveState((state) => state.pollFailure);
  const sentences = [
    pollFailure && !isConnectionFailure(pollFailure) && describeFailure(pollFailure),
    lastSeenAtMs !== null && `Last seen ${formatter.formatTimestamp(lastSeenAtMs, nowMs)}.`,
    isOffline ? 'If it has power, it keeps running its profile and rules.' : 'Still trying.',
  ];
  return (
    <Notice
      tone={isOffline ? 'danger' : 'warning'}
      icon={WifiOff}
      title={isOffline ? `Can’t reach ${name}` : `No new data from ${name}`}
      message={sentences.filter(Boolean).join(' ')}
      actions={[{ label: 'Try again', onPress: () => void session.refresh() }]}
    />
  );
}

/** Explains why the data is not live, and what to do next. Renders nothing while it is. */
export function ConnectionNotice(): ReactNode {
  const status = useLiveState((state) => state.status);
  switch (status) {
    case 'AuthFailed':
      return <RepairNotice />;
    case 'Stale':
    case 'Offline':
      return <UnreachableNotice isOffline={status === 'Offline'} />;
    case 'Connecting':
    case 'Online':
      return null;
  }
}
