import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration, type Formatter } from '../../../domain/formatter';
import { getLightMinutes } from '../../../domain/profiles/lighting';
import type { Profile } from '../../../domain/profiles/profile';
import { useFormatter } from '../../../state/ControllerScope';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { formatLightLevels, formatLightTimes, formatTargets } from '../profileText';

/** Returns the text of each setting by its label. */
function describeSettings(profile: Profile, formatter: Formatter): Record<string, string> {
  const targets = formatTargets(profile, formatter);
  return {
    'Light per day': formatDuration(getLightMinutes(profile.lightSchedule)),
    'Lights on': formatLightTimes(profile.lightSchedule, formatter),
    Intensity: formatLightLevels(profile.lightSchedule, formatter),
    Temperature: targets.temperature,
    Humidity: targets.humidity,
    VPD: `${targets.vpd} kPa`,
    'CO₂': targets.co2,
    'Soil moisture': targets.soil,
  };
}

interface ProfileComparisonProps {
  profile: Profile;
  activeProfile: Profile | undefined;
}

/** Lists the settings of `profile`, each after the active profile's where that differs. */
export function ProfileComparison({ profile, activeProfile }: ProfileComparisonProps): ReactElement {
  const formatter = useFormatter();
  const oldSettings = activeProfile && describeSettings(activeProfile, formatter);
  return (
    <Stack gap="sm">
      <Text variant="caption" color="textMuted">
        {activeProfile ? `Replaces “${activeProfile.name}”.` : 'No profile is active yet.'} Pairs are day /
        night.
      </Text>
      {Object.entries(describeSettings(profile, formatter)).map(([label, value]) => {
        const oldValue = oldSettings?.[label] ?? value;
        const isChanged = oldValue !== value;
        return (
          <Row
            key={label}
            accessible
            aria-label={isChanged ? `${label}: from ${oldValue} to ${value}` : `${label}: ${value}`}
            wrap
            justify="space-between"
            style={styles.row}
          >
            <Text variant="caption">{label}</Text>
            <Row wrap style={styles.values}>
              {isChanged && (
                <Text variant="caption" color="textMuted">
                  {oldValue} →
                </Text>
              )}
              <Text weight="bold">{value}</Text>
            </Row>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  values: { flexShrink: 1, columnGap: spacing.xs },
});
