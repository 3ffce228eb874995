import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppRuntime, useSavedControllers } from '../../state/AppRuntimeContext';
import { ControllerScope } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ControllerCard } from './ControllerCard';

export function ControllersScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const { registry } = useAppRuntime();
  const controllers = useSavedControllers();
  const isFocused = useIsFocused();
  return (
    <Screen
      header={<ScreenHeader title="Controllers" onBack={navigation.goBack} />}
      footer={<Button label="Add controller" onPress={() => navigation.navigate('Discovery')} />}
      onRefresh={() => Promise.all([...registry.sessions.values()].map((session) => session.refresh()))}
    >
      {controllers.map(({ id }) => (
        <ControllerScope key={id} controllerId={id} isPolled={isFocused}>
          <ControllerCard />
        </ControllerScope>
      ))}
    </Screen>
  );
}
