import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { calculateLightIntegrals } from '../../domain/insights/lightIntegral';
import type { Reading } from '../../domain/reading';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import type { ReadingHistory } from '../../state/history/loadHistories';
import { useHistories } from '../../state/history/useHistories';
import { useHistoryProblem } from '../../state/history/useHistoryProblem';
import { REPORT_REFRESH_INTERVAL_MS, useIsCurrent } from '../../state/insights/useReport';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { describeTime } from './describeTime';
import { formatIntegral, LightIntegralChart, PARTIAL_MARK } from './LightIntegralChart';

function LightIntegrals({ label, history }: { label: string; history: ReadingHistory }): ReactElement {
  const formatter = useFormatter();
  const { timeZone } = formatter.options;
  const nowMs = useNow(MINUTE_MS);
  const { endMs } = history.range;
  const isCurrent = useIsCurrent(endMs, nowMs);
  const { last24Hours, days } = useMemo(
    () => calculateLightIntegrals(history, timeZone),
    [history, timeZone],
  );
  if (history.values.length === 0) {
    const cause = history.missingRanges.length > 0 ? 'didn’t load' : 'has no readings to add up';
    return (
      <Text color="textMuted">
        The history of {label} {cause}.
      </Text>
    );
  }
  return (
    <>
      <Stack accessible>
        <Row gap="xs" align="baseline" wrap>
          <Text variant="value" color={isCurrent ? 'text' : 'textMuted'}>
            {formatIntegral(last24Hours, formatter)}
          </Text>
          <Text color="textMuted">mol/m²</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {isCurrent ? 'Last 24 h' : `24 h up to ${describeTime(endMs, { formatter, nowMs })}`} · {label}
        </Text>
      </Stack>
      <LightIntegralChart days={days} isMuted={!isCurrent} />
      <Text variant="caption" color="textMuted">
        {PARTIAL_MARK} Partial: the day isn’t over, or readings are missing.
      </Text>
    </>
  );
}

/** `reading` reports PPFD. Renders nothing while the controller is disconnected and no history is loaded. */
export function LightIntegralCard({ reading }: { reading: Reading }): ReactNode {
  const query = useHistories(
    [reading],
    { durationMs: 7 * DAY_MS },
    { isBackground: true, refreshIntervalMs: REPORT_REFRESH_INTERVAL_MS },
  );
  const problem = useHistoryProblem(query);
  const history = query.data?.histories.get(reading.id);
  if (!history && problem?.isDisconnected) {
    return null;
  }
  return (
    <Card title="Daily light integral">
      {history ? (
        <LightIntegrals label={reading.label} history={history} />
      ) : (
        <Skeleton height={240} label="Loading daily light integral" style={styles.skeleton} />
      )}
      {problem && !problem.isDisconnected && (
        <Button variant="secondary" label="Load missing days" onPress={problem.action.onPress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ skeleton: { borderRadius: radius.field } });
