import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../../domain/formatter';
import { getLightMinutes } from '../../../domain/profiles/lighting';
import { getLightWindows } from '../../../domain/profiles/lightSchedule';
import type { ProfileValues } from '../../../domain/profiles/profileValues';
import { MINUTES_PER_DAY } from '../../../domain/time';
import { useFormatter } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { LightTimeline } from '../../../ui/LightTimeline';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { formatLightHours, formatLightTimes, getLightLabel } from '../profileText';
import { useDraftSchedule } from './useDraftSchedule';

const AXIS_TIMES = ['00:00', '12:00', '00:00'];

/** The 24 h timeline of each light, and the hours of light that they add up to. */
export function SchedulePreview({ control }: { control: Control<ProfileValues> }): ReactElement {
  const formatter = useFormatter();
  const channels = useLiveState((state) => state.channels);
  const schedule = useDraftSchedule(control);
  return (
    <Stack gap="sm">
      <Row wrap align="baseline" justify="space-between" style={styles.summary}>
        <Text variant="title">{formatLightHours(schedule)}</Text>
        <Text color="textMuted">{formatDuration(MINUTES_PER_DAY - getLightMinutes(schedule))} dark</Text>
      </Row>
      {schedule.map((entry, index) => {
        const label = getLightLabel(channels, entry.channelIndex);
        return (
          <Stack key={index} gap="xs">
            <Row aria-hidden wrap justify="space-between" style={styles.summary}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="caption" color="textMuted">
                {entry.level > 0 ? `${formatDuration(getLightMinutes([entry]))} at ${entry.level} %` : 'Off'}
              </Text>
            </Row>
            <LightTimeline
              windows={getLightWindows([entry])}
              accessibilityLabel={`${label}: ${formatLightTimes([entry], formatter)}`}
            />
          </Stack>
        );
      })}
      <Row aria-hidden justify="space-between">
        {AXIS_TIMES.map((time, index) => (
          <Text key={index} variant="tag" weight="medium" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatter.formatTimeOfDay(time)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { columnGap: spacing.md } });
