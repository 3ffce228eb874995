import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

export function AboutSettings(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = usePlatformServices();
  return (
    <>
      <SectionHeader title="About" />
      <Card gap="sm">
        <ListRow
          icon={ShieldCheck}
          color="textMuted"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <ListRow
          icon={ScrollText}
          color="textMuted"
          title="Licences"
          onPress={() => navigation.navigate('Licenses')}
        />
        <Divider />
        <ListRow icon={Info} color="textMuted" title="Version" value={appVersion} />
      </Card>
    </>
  );
}
