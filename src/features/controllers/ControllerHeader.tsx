import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useController } from '../../state/ControllerScope';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { ConnectionBadge } from './ConnectionBadge';

export function ControllerHeader(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name } = useController();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <ConnectionBadge />
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: spacing.lg, paddingEnd: spacing.sm },
  name: { flex: 1 },
});
