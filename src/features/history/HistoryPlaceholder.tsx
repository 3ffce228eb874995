import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HistoryProblem } from '../../state/history/useHistoryProblem';
import { Card } from '../../ui/Card';
import { CHART_HEIGHTS } from '../../ui/chart/TimeSeriesChart';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';

const STATISTICS_CARD_HEIGHT = 72;

export function DownloadProgress({ text, progress }: { text: string; progress: number }): ReactElement {
  return (
    <Stack gap="sm">
      <ProgressBar label="Loading history" progress={progress} />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Stack>
  );
}

export function LoadingHistory({ progress }: { progress: number }): ReactElement {
  return (
    <>
      <Card>
        <Skeleton height={CHART_HEIGHTS.regular - 20} style={styles.chart} />
        <DownloadProgress text="Loading history…" progress={progress} />
      </Card>
      <Skeleton height={STATISTICS_CARD_HEIGHT} />
      <Skeleton height={STATISTICS_CARD_HEIGHT} />
    </>
  );
}

export function UnavailableHistory({
  problem: { icon, title, cause, action },
}: {
  problem: HistoryProblem;
}): ReactElement {
  return (
    <Card>
      <EmptyState icon={icon} color="danger" title={title} message={cause} action={action} />
    </Card>
  );
}

interface EmptyHistoryProps {
  periodPhrase: string;
  hasFaults: boolean;
  onRefresh(): void;
}

export function EmptyHistory({ periodPhrase, hasFaults, onRefresh }: EmptyHistoryProps): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={ChartLine}
        color="textMuted"
        title={`No readings ${periodPhrase}`}
        message={
          hasFaults
            ? 'The sensor sent only impossible values. Check its cable.'
            : 'The controller recorded nothing from this sensor in that time.'
        }
        action={{ label: 'Check again', onPress: onRefresh }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { borderRadius: radius.field } });
