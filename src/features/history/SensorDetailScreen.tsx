import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';

import type { Reading } from '../../domain/reading';
import type { TimeRange } from '../../domain/time';
import { useSession } from '../../state/ControllerScope';
import { useReadings } from '../../state/liveHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createEventPeriod, DEFAULT_PERIOD, RECENT_PERIODS } from './chartPeriods';
import { CurrentReading } from './CurrentReading';
import { HistorySection } from './HistorySection';
import { ShareHistoryButton } from './ShareHistoryButton';
import { useSensorChart } from './useSensorChart';

type SensorDetailParams = {
  controllerId: string;
  sensorId: string;
  /** Opens the chart around this range, and highlights it. */
  focusRange?: TimeRange;
};

function SensorDetail({ reading, focusRange }: { reading: Reading; focusRange?: TimeRange }): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const [eventPeriod] = useState(focusRange && createEventPeriod(focusRange));
  const [period, setPeriod] = useState(eventPeriod ?? DEFAULT_PERIOD);
  const periods = eventPeriod ? [eventPeriod, ...RECENT_PERIODS] : RECENT_PERIODS;
  const chart = useSensorChart(reading, period.span);
  const shareButton = <ShareHistoryButton reading={reading} history={chart.history} />;
  return (
    <Screen
      header={<ScreenHeader title={reading.label} onBack={navigation.goBack} trailing={shareButton} />}
      onRefresh={() => Promise.all([session.refresh(), chart.query.refresh()])}
    >
      <CurrentReading reading={reading} />
      <SegmentedControl
        label="Period"
        options={periods.map((value) => ({ value, label: value.label }))}
        value={period}
        onChange={setPeriod}
      />
      <HistorySection reading={reading} period={period} chart={chart} focusRange={focusRange} />
    </Screen>
  );
}

export function SensorDetailScreen({ route }: StaticScreenProps<SensorDetailParams>): ReactElement {
  const { sensorId, focusRange } = route.params;
  const navigation = useNavigation();
  const reading = useReadings().find(({ id }) => id === sensorId);
  if (reading) {
    return <SensorDetail reading={reading} focusRange={focusRange} />;
  }
  return (
    <Screen header={<ScreenHeader title="Sensor" onBack={navigation.goBack} />}>
      <EmptyState
        icon={Unplug}
        color="textMuted"
        title="This sensor is gone"
        message="The controller no longer reports it. Check its cable."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
