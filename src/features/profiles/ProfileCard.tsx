import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getLightWindows } from '../../domain/profiles/lightSchedule';
import type { Profile } from '../../domain/profiles/profile';

import { useFormatter } from '../../state/ControllerScope';
import { PHASE_APPEARANCE } from '../../ui/appearance';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { keepNumbersAttached } from '../../ui/keepNumbersAttached';
import { LightTimeline } from '../../ui/LightTimeline';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatisticsRow } from '../../ui/StatisticsRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { formatLightHours, formatLightTimes, formatTargets } from './profileText';

const MIN_INLINE_ACTION_WIDTH = 360;

interface ProfileCardProps {
  profile: Profile;
  canApply: boolean;
  onEdit: () => void;
  onApply: () => void;
  onOpenActions: () => void;
}

export function ProfileCard({
  profile,
  canApply,
  onEdit,
  onApply,
  onOpenActions,
}: ProfileCardProps): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout(MIN_INLINE_ACTION_WIDTH);
  const { name, phase, lightSchedule, active } = profile;
  const summary = `${phase} · ${keepNumbersAttached(formatLightHours(lightSchedule))}`;
  const targets = formatTargets(profile, formatter);
  const status = active ? (
    <Row>
      <Tag label="Active" tone="accent" />
    </Row>
  ) : (
    <Button
      label="Apply"
      accessibilityLabel={`Apply ${name}`}
      variant="secondary"
      isCompact
      disabled={!canApply}
      onPress={onApply}
    />
  );
  return (
    <Card>
      <Row style={styles.header}>
        <Touchable
          aria-label={`Edit ${name}`}
          accessibilityHint={summary}
          onPress={onEdit}
          style={styles.title}
        >
          <IconBadge {...PHASE_APPEARANCE[phase]} />
          <Stack flex={1}>
            <Text weight="bold">{name}</Text>
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          </Stack>
        </Touchable>
        {!isNarrow && status}
        <IconButton icon={Ellipsis} label={`More actions for ${name}`} onPress={onOpenActions} />
      </Row>
      {isNarrow && active && status}
      <Pressable accessible={false} tabIndex={-1} onPress={onEdit} style={styles.details}>
        <LightTimeline
          windows={getLightWindows(lightSchedule)}
          accessibilityLabel={`Lights: ${formatLightTimes(lightSchedule, formatter)}`}
        />
        <StatisticsRow
          items={[
            { label: 'Day / night', value: targets.temperature },
            { label: 'Humidity', value: targets.humidity },
            { label: 'VPD', value: targets.vpd },
          ]}
        />
      </Pressable>
      {isNarrow && !active && status}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last button's touch target extends into the card's padding.
  header: { marginEnd: -spacing.lg, marginTop: -2 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingEnd: spacing.xs },
  details: { gap: spacing.md },
});
