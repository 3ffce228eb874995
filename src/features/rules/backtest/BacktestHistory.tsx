import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';

import { isReachable } from '../../../domain/connection';
import type { RuleSensor } from '../../../domain/rules/equipment';
import { hasAllNumbers, type PartialRule } from '../../../domain/rules/partialRule';
import { describeFailure } from '../../../state/describeFailure';
import { useHistories } from '../../../state/history/useHistories';
import { useLiveState, useReadings } from '../../../state/liveHooks';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Skeleton } from '../../../ui/Skeleton';
import { Stack } from '../../../ui/Stack';
import { BACKTEST_MIN_HEIGHT, BacktestMessage } from './BacktestMessage';
import { BacktestResult } from './BacktestResult';

interface BacktestHistoryProps {
  rule: PartialRule;
  sensor: RuleSensor;
  durationMs: number;
}

/** Loads the sensor's history, and shows the backtest or the reason why there is none. */
export const BacktestHistory = memo(function BacktestHistory({
  rule,
  sensor,
  durationMs,
}: BacktestHistoryProps): ReactElement {
  const readings = useReadings().filter(({ id }) => id === sensor.id);
  const { data, isFetching, progress, refresh } = useHistories(readings, { durationMs });
  const isConnected = useLiveState(({ status }) => isReachable(status));
  const history = data?.histories.get(sensor.id);
  const failure = data?.failure;
  const retryAction = { label: 'Try again', onPress: () => void refresh() };
  const progressBar = <ProgressBar label="Loading past readings" progress={progress} />;

  if (history?.values.length) {
    if (!hasAllNumbers(rule)) {
      return <BacktestMessage title="Nothing to replay yet" message="Complete the numbers above first." />;
    }
    return (
      <>
        <BacktestResult rule={rule} sensor={sensor} history={history} />
        {failure && isFetching && progressBar}
        {failure && !isFetching && (
          <Notice
            tone="warning"
            title="Some days didn’t load"
            message={describeFailure(failure)}
            actions={isConnected ? [retryAction] : []}
          />
        )}
      </>
    );
  }
  if (!isConnected) {
    return (
      <BacktestMessage icon={WifiOff} title="No connection" message="Past readings load once it’s back." />
    );
  }
  if (!data || isFetching) {
    return (
      <Stack gap="sm">
        <Skeleton height={BACKTEST_MIN_HEIGHT} />
        {progressBar}
      </Stack>
    );
  }
  if (failure) {
    return (
      <BacktestMessage
        icon={CircleAlert}
        color="danger"
        title="Couldn’t load past readings"
        message={describeFailure(failure)}
        action={retryAction}
      />
    );
  }
  return <BacktestMessage title="No past readings" message={`${sensor.label} has none in this period.`} />;
});
