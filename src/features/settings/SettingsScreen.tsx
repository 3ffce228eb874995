import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AboutSettings } from './AboutSettings';
import { EnergySettings } from './EnergySettings';
import { GardenSettings } from './GardenSettings';
import { LockSettings } from './LockSettings';

export function SettingsScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <GardenSettings />
      <EnergySettings />
      <LockSettings />
      <AboutSettings />
    </Screen>
  );
}
