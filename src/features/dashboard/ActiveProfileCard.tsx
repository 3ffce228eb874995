import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration, type Formatter } from '../../domain/formatter';
import { getLightWindows, isDayPeriod } from '../../domain/profiles/lightSchedule';
import { getPhaseDay } from '../../domain/profiles/phaseDay';
import type { Profile } from '../../domain/profiles/profile';
import { getMinuteOfDay, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { getCoveredMinutes, getNextWindowChangeMs } from '../../domain/timeWindow';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useNow } from '../../state/useNow';
import { PHASE_APPEARANCE } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { LightTimeline } from '../../ui/LightTimeline';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { PhaseStartSheet } from './PhaseStartSheet';

const MIN_SINGLE_ROW_WIDTH = 350;

function describeNextLightChange(
  { lightSchedule }: Profile,
  nowMs: number,
  formatter: Formatter,
): [title: string, detail: string] {
  const { timeZone } = formatter.options;
  const isDay = isDayPeriod(lightSchedule, nowMs, timeZone);
  const changeMs = getNextWindowChangeMs(getLightWindows(lightSchedule), nowMs, timeZone);
  if (changeMs === null) {
    return [isDay ? 'Lights on' : 'Lights off', 'all day'];
  }
  return [
    `Lights ${isDay ? 'off' : 'on'} ${formatter.formatTime(changeMs)}`,
    `in ${formatDuration(Math.ceil((changeMs - nowMs) / MINUTE_MS))}`,
  ];
}

export function ActiveProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { timeZone, profileObservation } = useController();
  const formatter = useFormatter();
  const nowMs = useNow(10 * SECOND_MS);
  const isOnline = useLiveState(({ status }) => status === 'Online');
  const isNarrow = useIsNarrowLayout(MIN_SINGLE_ROW_WIDTH);
  const hasIcon = !useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { icon, color } = PHASE_APPEARANCE[profile.phase];
  const textColor = isOnline ? 'text' : 'textMuted';
  const startDate = profileObservation?.phase === profile.phase ? profileObservation.phaseStartDate : null;
  const dayText = startDate === null ? 'set start' : `day ${getPhaseDay(startDate, nowMs, timeZone)}`;
  const windows = getLightWindows(profile.lightSchedule);
  const lightText = `${formatDuration(getCoveredMinutes(windows))} of light a day`;
  const [changeTitle, changeDetail] = describeNextLightChange(profile, nowMs, formatter);

  const nextChange = (
    <Stack align={isNarrow ? 'baseline' : 'flex-end'} wrap={isNarrow} style={isNarrow && styles.changeRow}>
      <Text weight="bold" color={textColor}>
        {changeTitle}
      </Text>
      <Text variant="caption" color="textMuted">
        {changeDetail}
      </Text>
    </Stack>
  );

  return (
    <>
      <Card
        accessibilityLabel={`Profile ${profile.name}, ${profile.phase}, ${dayText}. ${lightText}. ${changeTitle}, ${changeDetail}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="md">
          {hasIcon && <IconBadge icon={icon} color={isOnline ? color : 'textMuted'} />}
          <Stack flex={1}>
            <Text variant="heading" color={textColor}>
              {profile.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {profile.phase} · <Text color={startDate === null ? 'accent' : 'textMuted'}>{dayText}</Text>
            </Text>
          </Stack>
          {!isNarrow && nextChange}
        </Row>
        <LightTimeline
          windows={windows}
          nowMinute={getMinuteOfDay(nowMs, timeZone)}
          isMuted={!isOnline}
          accessibilityLabel={lightText}
        />
        {isNarrow && nextChange}
      </Card>
      {isSheetOpen && (
        <PhaseStartSheet
          profile={profile}
          startDate={startDate}
          nowMs={nowMs}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changeRow: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
});
