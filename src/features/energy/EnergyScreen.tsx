import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';

import { MAX_PERIOD_DAY_COUNT } from '../../domain/energy/period';
import { describeFailure } from '../../state/describeFailure';
import { EmptyState } from '../../ui/EmptyState';
import { OfflineState } from '../../ui/OfflineState';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { EnergyReport } from './EnergyReport';
import { useEnergy, type EnergyState } from './useEnergy';

const PERIOD_OPTIONS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 d' },
  { value: MAX_PERIOD_DAY_COUNT, label: `${MAX_PERIOD_DAY_COUNT} d` },
];

function EnergyContent({ state, onRefresh }: { state: EnergyState; onRefresh: () => void }): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <>
          <Skeleton height={268} label="Loading energy use" />
          <Skeleton height={300} />
        </>
      );
    case 'offline':
      return <OfflineState pluralNoun="figures" />;
    case 'error':
      return (
        <EmptyState
          icon={CircleAlert}
          color="danger"
          title="Couldn’t load energy use"
          message={describeFailure(state.failure)}
          action={{ label: 'Try again', onPress: onRefresh }}
        />
      );
    case 'ready':
      return <EnergyReport energy={state} onRefresh={onRefresh} />;
  }
}

export function EnergyScreen({ notice }: { notice: ReactNode }): ReactElement {
  const [dayCount, setDayCount] = useState(1);
  const { state, refreshEnergy } = useEnergy(dayCount);
  return (
    <Screen isInsideTabs onRefresh={refreshEnergy}>
      {notice}
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
      <EnergyContent state={state} onRefresh={() => void refreshEnergy()} />
    </Screen>
  );
}
