import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSING_VALUE } from '../../domain/formatter';
import { getInRangePercent } from '../../domain/history/statistics';
import { getTotalPercent, type Score } from '../../domain/insights/scores';
import { SENSOR_APPEARANCE } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing, useTheme } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent} %`;
}

function ScoreRow({ score, isCurrent }: { score: Score; isCurrent: boolean }): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { reading, day, night } = score;
  const { icon, color } = SENSOR_APPEARANCE[reading.type];
  const hue = isCurrent ? color : 'textMuted';
  const percent = getTotalPercent([score]);
  const periods = Object.entries({ Day: getInRangePercent(day), Night: getInRangePercent(night) })
    .filter(([, periodPercent]) => periodPercent !== null)
    .map(([name, periodPercent]) => `${name} ${formatPercent(periodPercent)}`);
  const details = periods.length > 0 ? periods : ['Nothing to compare'];
  return (
    <Stack
      accessible
      aria-label={`${reading.label}: ${formatPercent(percent)} in range. ${details.join(', ')}`}
      gap="xs"
    >
      <View style={!isNarrow && styles.header}>
        {!isNarrow && <Icon icon={icon} color={hue} size={18} />}
        <Text weight="semibold" style={styles.label}>
          {reading.label}
        </Text>
        <Text weight="bold" color={isCurrent ? 'text' : 'textMuted'} style={styles.percent}>
          {formatPercent(percent)}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.fill, { width: `${percent ?? 0}%`, backgroundColor: colors[hue] }]} />
      </View>
      <Row wrap style={styles.details}>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

/** Renders nothing when no time was scored. */
export function TimeInRangeCard({ scores, isCurrent }: { scores: Score[]; isCurrent: boolean }): ReactNode {
  return (
    getTotalPercent(scores) !== null && (
      <Card title="Time in range">
        {scores.map((score) => (
          <ScoreRow key={score.reading.id} score={score} isCurrent={isCurrent} />
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
  percent: { flexShrink: 0 },
  track: { height: 6, marginTop: 2, borderRadius: radius.pill },
  fill: { flex: 1, borderRadius: radius.pill },
});
