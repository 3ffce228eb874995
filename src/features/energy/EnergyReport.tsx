import History from 'lucide-react-native/icons/history';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { formatAge } from '../../domain/formatter';
import { MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { describeFailure } from '../../state/describeFailure';
import { useLiveState } from '../../state/liveHooks';
import type { Action } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ChannelTable } from './ChannelTable';
import { DayCard } from './DayCard';
import { EnergyNotes } from './EnergyNotes';
import { ShareEnergyButton } from './ShareEnergyButton';
import { TotalCard } from './TotalCard';
import type { ReadyEnergy } from './useEnergy';

interface EnergyReportProps {
  energy: ReadyEnergy;
  onRefresh: () => void;
}

function AgeNotice({ energy: { updatedAtMs, nowMs, failure }, onRefresh }: EnergyReportProps): ReactElement {
  const ageMs = nowMs - updatedAtMs;
  const timestamp = useFormatter().formatTimestamp(updatedAtMs, nowMs);
  const age = `Figures from ${timestamp}${ageMs < MINUTE_MS ? '' : `, ${formatAge(ageMs)}`}.`;
  if (!failure) {
    return <Notice icon={History} message={age} />;
  }
  return (
    <Notice
      tone="warning"
      title="Couldn’t update"
      message={`${describeFailure(failure)} ${age}`}
      actions={[{ label: 'Try again', onPress: onRefresh }]}
    />
  );
}

function NoRecords({ isLive, action }: { isLive: boolean; action: Action }): ReactElement {
  if (!isLive) {
    return (
      <EmptyState
        icon={Zap}
        title="No saved figures for this period"
        message="They load with the next update."
      />
    );
  }
  return (
    <EmptyState
      icon={Zap}
      title="No energy use recorded"
      message="It shows here once a light, fan or relay has run in this period."
      action={action}
    />
  );
}

export function EnergyReport({ energy, onRefresh }: EnergyReportProps): ReactElement {
  const { summary, isLive } = energy;
  const isClockWrong = useLiveState(({ clockOffsetMs }) => clockOffsetMs !== 0);
  return (
    <>
      {!isLive && <AgeNotice energy={energy} onRefresh={onRefresh} />}
      {isClockWrong && (
        <Notice
          tone="warning"
          message="The controller’s clock is wrong, so it may record use under other dates."
        />
      )}
      {summary.channels.length === 0 ? (
        <NoRecords isLive={isLive} action={{ label: 'Check again', onPress: onRefresh }} />
      ) : (
        <>
          <TotalCard summary={summary} isLive={isLive} />
          <EnergyNotes summary={summary} />
          <ChannelTable channels={summary.channels} isLive={isLive} />
          {summary.days.length > 1 && summary.total.kWh !== null && <DayCard energy={energy} />}
          <ShareEnergyButton summary={summary} />
        </>
      )}
    </>
  );
}
