import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useControllerScan } from '../../state/discovery/useControllerScan';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Stack } from '../../ui/Stack';
import { DiscoveredControllerCard } from './DiscoveredControllerCard';
import { EmptyScanResult } from './EmptyScanResult';
import { ScanSummary } from './ScanSummary';

export function DiscoveryScreen(): ReactElement {
  const navigation = useNavigation();
  const scan = useControllerScan(useIsFocused());
  const { status, controllers, restartScan } = scan;
  return (
    <Screen header={<ScreenHeader title="Find controllers" onBack={navigation.goBack} />}>
      {status !== 'scanning' && controllers.length === 0 ? (
        <EmptyScanResult status={status} onRestartScan={restartScan} />
      ) : (
        <ScanSummary scan={scan} />
      )}
      {controllers.map((controller) => (
        <DiscoveredControllerCard key={controller.serial} controller={controller} />
      ))}
      <Stack style={{ marginTop: 'auto' }}>
        <Button
          label="Enter address manually"
          variant="text"
          onPress={() => navigation.navigate('ManualAddress')}
        />
      </Stack>
    </Screen>
  );
}
