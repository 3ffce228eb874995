import SearchX from 'lucide-react-native/icons/search-x';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import type { ScanState } from '../../state/discovery/controllerScan';
import { EmptyState } from '../../ui/EmptyState';

interface EmptyScanResultProps {
  status: Exclude<ScanState['status'], 'scanning'>;
  onRestartScan: () => void;
}

export function EmptyScanResult({ status, onRestartScan }: EmptyScanResultProps): ReactElement {
  const { deviceSettings } = usePlatformServices();
  const searchAction = { label: 'Search again', onPress: onRestartScan };
  switch (status) {
    case 'finished':
      return (
        <EmptyState
          icon={SearchX}
          title="No controllers found"
          message="Your phone and the controller must be on the same Wi-Fi, not a guest network. Check that the controller has power."
          action={searchAction}
        />
      );
    case 'permissionDenied':
      return (
        <EmptyState
          icon={ShieldOff}
          color="warning"
          title="Local network access is off"
          message="The app needs it to find controllers on your Wi-Fi. Allow it in your phone’s settings, then come back here."
          action={{ label: 'Open settings', onPress: () => deviceSettings.openSystemSettings() }}
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={WifiOff}
          color="danger"
          title="Can’t search this network"
          message="Check that Wi-Fi is on. You can also enter the controller’s address yourself."
          action={searchAction}
        />
      );
  }
}
