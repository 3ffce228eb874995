import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Action } from '../../ui/Button';
import { useController, useSession } from '../ControllerScope';
import { describeFailure } from '../describeFailure';
import { useLiveState } from '../liveHooks';
import { useOpenPairScreen } from '../useOpenPairScreen';
import type { HistoryQuery } from './useHistories';

/** Why the history cannot be downloaded, in whole or in part. */
export interface HistoryProblem {
  icon: LucideIcon;
  title: string;
  cause: string;
  action: Action;
  /** False when the controller is reachable and only history requests failed. */
  isDisconnected: boolean;
}

/** Returns null while a download runs or when nothing is missing. */
export function useHistoryProblem({ data, isFetching, refresh }: HistoryQuery): HistoryProblem | null {
  const { name } = useController();
  const openPairScreen = useOpenPairScreen();
  const session = useSession();
  const status = useLiveState((state) => state.status);
  if (status === 'AuthFailed') {
    return {
      icon: KeyRound,
      title: `${name} needs its password again`,
      cause: 'It no longer accepts this phone.',
      action: { label: 'Enter password', onPress: openPairScreen },
      isDisconnected: true,
    };
  }
  if (status === 'Offline') {
    return {
      icon: WifiOff,
      title: `Can’t reach ${name}`,
      cause: 'The history loads when it’s back.',
      action: { label: 'Try again', onPress: () => void session.refresh() },
      isDisconnected: true,
    };
  }
  if (!data?.failure || isFetching) {
    return null;
  }
  return {
    icon: CircleAlert,
    title: 'Couldn’t load the history',
    cause: describeFailure(data.failure),
    action: { label: 'Try again', onPress: () => void refresh() },
    isDisconnected: false,
  };
}
