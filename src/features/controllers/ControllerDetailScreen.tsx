import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { useActiveControllerId } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ConnectionBadge } from './ConnectionBadge';
import { ConnectionNotice } from './ConnectionNotice';
import { ConnectionSection } from './ConnectionSection';
import { PrimarySensorsSection } from './PrimarySensorsSection';
import { RemoveControllerSheet } from './RemoveControllerSheet';
import { RenameSheet } from './RenameSheet';
import { formatCity, getCurrentZoneName } from './timeZones';

export function ControllerDetailScreen(_props: StaticScreenProps<{ controllerId: string }>): ReactElement {
  const navigation = useNavigation();
  const { id, name, timeZone, firmwareVersion } = useController();
  const isActive = useActiveControllerId() === id;
  const [openSheet, setOpenSheet] = useState<'rename' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen header={<ScreenHeader title={name} onBack={navigation.goBack} />}>
      <Row wrap gap="sm" justify="center">
        <ConnectionBadge />
        {isActive && <Tag label="Active" tone="accent" />}
      </Row>
      <ConnectionNotice />
      <Card gap="sm">
        <ListRow icon={Pencil} title="Name" subtitle={name} onPress={() => setOpenSheet('rename')} />
        <Divider />
        <ListRow
          icon={Clock}
          color="vpd"
          title="Time zone"
          subtitle={formatCity(getCurrentZoneName(timeZone))}
          onPress={() => navigation.navigate('TimeZone', { controllerId: id })}
        />
        <Text variant="caption" color="textMuted">
          Match the time zone that the controller’s clock uses. The app can’t change that clock.
        </Text>
      </Card>
      <ConnectionSection />
      <PrimarySensorsSection />
      <SectionHeader title="Device" />
      <Card gap="xs">
        <ListRow title="Firmware" value={firmwareVersion || 'Unknown'} />
        <Divider />
        <ListRow title="Serial number" value={id} />
      </Card>
      <Button label="Remove controller" variant="danger" onPress={() => setOpenSheet('remove')} />
      <RenameSheet isOpen={openSheet === 'rename'} onClose={closeSheet} />
      {openSheet === 'remove' && <RemoveControllerSheet onClose={closeSheet} />}
    </Screen>
  );
}
