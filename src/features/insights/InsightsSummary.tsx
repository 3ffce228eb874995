import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getVerdict, type Verdict } from '../../domain/insights/report';
import { MINUTE_MS } from '../../domain/time';
import { useFormatter, useSession } from '../../state/ControllerScope';
import { getDefaultPeriod, getHistorySpan, limitPeriod } from '../../state/insights/reportPeriods';
import { useSummaryHistories } from '../../state/insights/summaryHistories';
import { useIsCurrent, useReport } from '../../state/insights/useReport';
import { useReportReadings } from '../../state/insights/useReportReadings';
import { useVisit, useVisitTracker } from '../../state/insights/useVisit';
import { useIsDisconnected } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import type { Appearance } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { describeSummary } from './describeSummary';

const NEUTRAL_APPEARANCE: Appearance = { icon: RotateCcwClock, color: 'textMuted' };
const VERDICT_APPEARANCE: Partial<Record<Verdict, Appearance>> = {
  allClear: { icon: RotateCcwClock, color: 'accent' },
  events: { icon: TriangleAlert, color: 'warning' },
};

/** The Dashboard's one-line report. While it is mounted, it also records the grower's visits. */
export function InsightsSummary(): ReactNode {
  useVisitTracker();
  const navigation = useNavigation();
  const { controllerId } = useSession();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const isDisconnected = useIsDisconnected();
  const readings = useReportReadings();
  const visit = useVisit();
  const period = limitPeriod(getDefaultPeriod(visit), visit, nowMs);
  const isVisible = useIsFocused() && visit !== undefined;
  const report = useReport(readings, useSummaryHistories(readings, getHistorySpan(period, visit), isVisible));
  const isCurrent = useIsCurrent(report?.range.endMs, nowMs);

  if (readings.length === 0) {
    return null;
  }
  const { headline, detail } = report
    ? describeSummary(report, { formatter, nowMs, period, isCurrent })
    : { headline: 'Insights', detail: isDisconnected ? 'need a connection' : 'are loading…' };
  const appearance = report && isCurrent ? VERDICT_APPEARANCE[getVerdict(report)] : undefined;
  return (
    <Card
      accessibilityLabel={`${headline} ${detail}. Open Insights`}
      onPress={() => navigation.navigate('Insights', { controllerId })}
      style={styles.card}
    >
      <Icon {...(appearance ?? NEUTRAL_APPEARANCE)} />
      <Text color={isCurrent ? 'text' : 'textMuted'} style={styles.text}>
        <Text weight="bold">{headline}</Text> {detail}
      </Text>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, fontSize: 14 },
});
