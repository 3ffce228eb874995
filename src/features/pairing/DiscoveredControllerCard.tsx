import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatAddress } from '../../domain/address';
import type { ControllerAddress } from '../../domain/controller';
import type { DiscoveredController } from '../../platform/discovery';
import { useAppRuntime, useSavedControllers } from '../../state/AppRuntimeContext';
import { setActiveController } from '../../state/controllersStore';
import { useReportedSave } from '../../state/useReportedSave';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { ControllerIdentity } from './ControllerIdentity';
import { resetToDashboard } from './exitActions';

export function DiscoveredControllerCard({ controller }: { controller: DiscoveredController }): ReactElement {
  const navigation = useNavigation();
  const { controllersStore } = useAppRuntime();
  const reportSave = useReportedSave();
  const { serial, name, host, port, firmwareVersion } = controller;
  const address: ControllerAddress = { protocol: 'http', host, port };
  const savedController = useSavedControllers().find(({ id }) => id === serial);
  const hasNewAddress = savedController !== undefined && !isEqual(savedController.homeAddress, address);
  const details = [formatAddress(address), firmwareVersion && `Firmware\u00a0${firmwareVersion}`];

  async function openController(): Promise<void> {
    if (!savedController) {
      navigation.navigate('Pair', { address, discoveredName: name });
    } else if (hasNewAddress) {
      navigation.navigate('Pair', { address, savedController: { id: serial, location: 'Home' } });
    } else if (await reportSave(setActiveController(controllersStore, serial))) {
      navigation.dispatch(resetToDashboard());
    }
  }

  return (
    <Card onPress={openController}>
      <Row gap="sm">
        <ControllerIdentity
          name={savedController?.name ?? name}
          details={details.filter(Boolean).join(' · ')}
        >
          {savedController && !hasNewAddress && <Tag label="Already paired" tone="accent" />}
          {hasNewAddress && <Tag label="Paired · new address" tone="warning" />}
        </ControllerIdentity>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
    </Card>
  );
}
