import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { formatAddress } from '../../domain/address';
import type { Location } from '../../domain/controller';
import { useSaveController } from '../../state/controllerActions';
import { useController } from '../../state/ControllerScope';
import { useOpenPairScreen } from '../../state/useOpenPairScreen';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { LocationControl } from './LocationControl';

export function ConnectionSection(): ReactElement {
  const navigation = useNavigation();
  const { id, homeAddress, remoteAddress } = useController();
  const saveController = useSaveController();
  const openPairScreen = useOpenPairScreen();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function editAddress(location: Location): void {
    navigation.navigate('ManualAddress', { savedController: { id, location } });
  }

  async function removeRemoteAddress(): Promise<void> {
    if (await saveController({ remoteAddress: null, location: 'Home' })) {
      setIsConfirmingRemoval(false);
    }
  }

  return (
    <>
      <SectionHeader title="Connection" />
      <Card gap="sm">
        <LocationControl />
        <ListRow
          icon={House}
          title="Home address"
          subtitle={formatAddress(homeAddress)}
          onPress={() => editAddress('Home')}
        />
        <Divider />
        <ListRow
          icon={Globe}
          color="humidity"
          title={remoteAddress ? 'Remote address' : 'Add remote address'}
          subtitle={remoteAddress ? formatAddress(remoteAddress) : 'For a VPN or port forward'}
          onPress={() => editAddress('Away')}
        />
        {remoteAddress && (
          <>
            <Divider />
            <ListRow
              icon={Trash}
              color="danger"
              title="Remove remote address"
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </>
        )}
        <Divider />
        <ListRow
          icon={KeyRound}
          color="warning"
          title="Pair again"
          subtitle="After its password changed"
          onPress={openPairScreen}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title="Remove the remote address?"
        message={`The app will then connect only to the home address, ${formatAddress(homeAddress)}.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => void removeRemoteAddress()}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
