import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';

import type { Reading } from '../../domain/reading';
import { isPpfdSensor } from '../../domain/sensor';
import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../../state/ControllerScope';
import { useHistories } from '../../state/history/useHistories';
import {
  getDefaultPeriod,
  getHistorySpan,
  limitPeriod,
  listReportPeriods,
  type ReportPeriod,
} from '../../state/insights/reportPeriods';
import { useSummaryUpdate } from '../../state/insights/summaryHistories';
import { REPORT_REFRESH_INTERVAL_MS } from '../../state/insights/useReport';
import { useReportReadings } from '../../state/insights/useReportReadings';
import { useVisit } from '../../state/insights/useVisit';
import { useNow } from '../../state/useNow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Footnote } from './Footnote';
import { LightIntegralCard } from './LightIntegralCard';
import { ReportSection } from './ReportSection';
import { VpdCard } from './VpdCard';

const PERIOD_LABELS: Record<ReportPeriod, string> = {
  sinceVisit: 'Since visit',
  day: '24 h',
  week: '7 d',
};

function InsightsContent({ readings }: { readings: Reading[] }): ReactElement {
  const visit = useVisit();
  const nowMs = useNow(MINUTE_MS);
  const [selectedPeriod, setSelectedPeriod] = useState<ReportPeriod>();
  const periods = listReportPeriods(visit);
  const shownPeriod = periods.find((period) => period === selectedPeriod) ?? getDefaultPeriod(visit);
  const period = limitPeriod(shownPeriod, visit, nowMs);
  const span = getHistorySpan(period, visit);
  const query = useHistories(readings, span, { refreshIntervalMs: REPORT_REFRESH_INTERVAL_MS });
  useSummaryUpdate(readings, span, query.data);
  return (
    <>
      <SegmentedControl
        label="Period"
        options={periods.map((value) => ({ value, label: PERIOD_LABELS[value] }))}
        value={shownPeriod}
        onChange={setSelectedPeriod}
      />
      <ReportSection readings={readings} query={query} period={period} />
      <VpdCard />
      {readings.filter(isPpfdSensor).map((reading) => (
        <LightIntegralCard key={reading.id} reading={reading} />
      ))}
      <Footnote text="The app can’t alert you while it’s closed. It reads the controller’s own history when you open it." />
    </>
  );
}

export function InsightsScreen(_props: StaticScreenProps<{ controllerId: string }>): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const queryClient = useQueryClient();
  const readings = useReportReadings();

  async function refreshInsights(): Promise<void> {
    await session.refresh();
    await queryClient.refetchQueries(
      { queryKey: [session.controllerId, 'history'], type: 'active' },
      { cancelRefetch: false },
    );
  }

  return (
    <Screen header={<ScreenHeader title="Insights" onBack={navigation.goBack} />} onRefresh={refreshInsights}>
      {readings.length > 0 ? (
        <InsightsContent readings={readings} />
      ) : (
        <EmptyState
          icon={Unplug}
          color="textMuted"
          title="No sensors"
          message="Connect a sensor to the controller to get a report."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
