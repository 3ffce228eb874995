import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { HeroRings } from '../../ui/HeroRings';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen
      footer={
        <Stack gap="xs" style={styles.inset}>
          <Button label="Find controllers" onPress={() => navigation.navigate('Discovery')} />
          <Button
            label="Enter address manually"
            variant="text"
            onPress={() => navigation.navigate('ManualAddress')}
          />
        </Stack>
      }
    >
      <Stack gap="xl" justify="center" style={[styles.inset, styles.content]}>
        {!isNarrow && <HeroRings icon={Sprout} />}
        <Stack gap="md" style={styles.text}>
          <Text role="heading" variant="value" style={styles.headline}>
            {'Your garden,\nin your pocket'}
          </Text>
          <Text color="textMuted" style={styles.summary}>
            Watch the climate and run lights, fans and watering. No account, no cloud.
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  content: { flexGrow: 1 },
  text: { marginTop: spacing.lg },
  headline: { fontSize: 34, lineHeight: 40 },
  summary: { fontSize: 17, lineHeight: 24 },
});
