import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAge, roundToDisplayPrecision, type Formatter } from '../../domain/formatter';
import { isDayPeriod } from '../../domain/profiles/lightSchedule';
import {
  getRangePosition,
  getTargetRange,
  type RangePosition,
  type TargetRange,
} from '../../domain/profiles/targets';
import { isOutdated, type Reading } from '../../domain/reading';
import { isFaultyValue } from '../../domain/sensor';
import { SECOND_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { useScoringBasis } from '../../state/history/useScoringBasis';
import { useLiveState } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag, type TagTone } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface StatusTag {
  label: string;
  tone: TagTone;
}

const POSITION_TAGS: Record<RangePosition, StatusTag> = {
  low: { label: 'Low', tone: 'warning' },
  inRange: { label: 'In range', tone: 'accent' },
  high: { label: 'High', tone: 'warning' },
};

function getStatusTag(
  { type, value }: Reading,
  target: TargetRange | null,
  isLive: boolean,
): StatusTag | null {
  if (value === null) {
    return { label: 'No reading', tone: 'textMuted' };
  }
  if (!isLive) {
    return { label: 'Not live', tone: 'textMuted' };
  }
  if (isFaultyValue(type, value)) {
    return { label: 'Sensor fault', tone: 'danger' };
  }
  return target && POSITION_TAGS[getRangePosition(roundToDisplayPrecision(type, value), target)];
}

function describeTarget(reading: Reading, range: TargetRange, isDay: boolean, formatter: Formatter): string {
  const formatTarget = (value: number): string => formatter.formatTarget(reading.type, value);
  const unit = formatter.formatUnit(reading);
  return range.target === null
    ? `Target ${formatTarget(range.min)}–${formatTarget(range.max)} ${unit}`
    : `${isDay ? 'Day' : 'Night'} target ${formatTarget(range.target)} ${unit}`;
}

export function CurrentReading({ reading }: { reading: Reading }): ReactElement {
  const formatter = useFormatter();
  const basis = useScoringBasis();
  const nowMs = useNow(5 * SECOND_MS);
  const isOnline = useLiveState(({ status }) => status === 'Online');
  const isLive = isOnline && !isOutdated(reading, nowMs);
  const isDay = basis ? isDayPeriod(basis.profile.lightSchedule, nowMs, basis.timeZone) : false;
  const target = basis && reading.hasTarget ? getTargetRange(reading.type, basis.profile, isDay) : null;
  const statusTag = getStatusTag(reading, target, isLive);
  const details = [
    target && describeTarget(reading, target, isDay, formatter),
    reading.updatedAtMs !== null &&
      `${target ? 'updated' : 'Updated'} ${formatAge(nowMs - reading.updatedAtMs)}`,
  ];
  return (
    <Stack accessible gap="xs" style={styles.container}>
      <Row gap="sm" align="baseline" wrap>
        <Text variant="hero" color={isLive ? 'text' : 'textMuted'}>
          {formatter.formatValue(reading.type, reading.value)}
        </Text>
        <Text variant="title" weight="medium" color="textMuted">
          {formatter.formatUnit(reading)}
        </Text>
        {reading.calculatedFrom && <Tag label="calculated" />}
      </Row>
      <Row gap="sm" wrap>
        {statusTag && <Tag {...statusTag} />}
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.xs } });
