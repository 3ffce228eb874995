import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';

const STATEMENTS = [
  {
    icon: CloudOff,
    title: 'No cloud, no account',
    text: 'The app has no analytics, no ads and no server. We receive nothing from it.',
  },
  {
    icon: Wifi,
    title: 'Only your controllers',
    text: 'The app looks for controllers on your Wi-Fi and talks only to the addresses you choose. Unless an address starts with https, that connection isn’t encrypted, so use a VPN away from home.',
  },
  {
    icon: KeyRound,
    title: 'Your password isn’t kept',
    text: 'It goes to the controller when you pair. The key that comes back stays in this phone’s secure storage.',
  },
  {
    icon: Smartphone,
    title: 'Your data stays on this phone',
    text: 'The app keeps your settings, your controllers and their latest data. Removing a controller deletes its key and its data from the phone.',
  },
  {
    icon: Share,
    title: 'You decide what’s shared',
    text: 'An export goes only where you send it, and never contains a password or a key.',
  },
];

export function PrivacyScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      {STATEMENTS.map(({ icon, title, text }) => (
        <Card key={title} gap="sm">
          <Row gap="md">
            <IconBadge icon={icon} size={32} />
            <Text role="heading" weight="bold">
              {title}
            </Text>
          </Row>
          <Text color="textMuted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
