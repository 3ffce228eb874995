import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel, ChannelCommand, ChannelMode } from '../../domain/channel';
import { isReachable } from '../../domain/connection';
import { useLiveState } from '../../state/liveHooks';
import { useCommandNotice } from '../../state/useCommandNotice';
import { CHANNEL_APPEARANCE } from '../../ui/appearance';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Slider } from '../../ui/Slider';
import { Stack } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { Tag, type TagTone } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { ChannelPromptSheet } from './ChannelPromptSheet';
import { ChannelStatus } from './ChannelStatus';
import { useChannelControls } from './useChannelControls';

const MODE_TONES: Record<ChannelMode, TagTone> = { Manual: 'warning', Profile: 'accent', Rule: 'rule' };

/** While a command is pending, the dimmed slider stays where it was released. */
function getSliderLevel(channel: Channel, pendingCommand: ChannelCommand | null): number {
  const { on, level } = pendingCommand?.type === 'override' ? pendingCommand : channel;
  return on ? Math.round(level ?? 100) : 0;
}

export const ChannelCard = memo(function ChannelCard({ channel }: { channel: Channel }): ReactElement {
  const status = useLiveState((state) => state.status);
  const pendingCommand = useLiveState(({ commandStates }) => {
    const state = commandStates.get(channel.id);
    return state?.phase === 'pending' ? state.command : null;
  });
  const controls = useChannelControls(channel);
  const notice = useCommandNotice(channel);
  const isNarrow = useIsNarrowLayout();

  const { label, mode } = channel;
  const { icon, color } = CHANNEL_APPEARANCE[channel.kind];
  const isPending = pendingCommand !== null;
  const isDisabled = !isReachable(status);
  const isLive = status === 'Online';
  const outputColor = isLive && channel.on ? color : 'textMuted';

  return (
    <View testID={`channel-${channel.id}`}>
      <Card gap="sm" style={styles.card}>
        <Row gap="md">
          {!isNarrow && <IconBadge icon={icon} color={outputColor} />}
          <Stack flex={1} accessible>
            <Row wrap style={styles.title}>
              <Text variant="heading" color={isLive ? 'text' : 'textMuted'} style={styles.label}>
                {label}
              </Text>
              <Tag label={mode} tone={isLive ? MODE_TONES[mode] : 'textMuted'} />
            </Row>
            <ChannelStatus channel={channel} />
          </Stack>
          <Switch
            label={label}
            value={channel.on}
            disabled={isDisabled}
            isBusy={isPending}
            onValueChange={controls.setSwitch}
          />
        </Row>
        {channel.dimmable && (
          <Slider
            label={`${label} level`}
            value={getSliderLevel(channel, pendingCommand)}
            color={isLive ? color : 'textMuted'}
            disabled={isDisabled}
            isBusy={isPending}
            formatValue={(level) => `${level} %`}
            onCommit={controls.setLevel}
          />
        )}
        {notice && (
          <Notice tone="warning" title={notice.title} message={notice.message} actions={notice.actions} />
        )}
        {mode === 'Manual' && (
          <Row wrap justify="space-between" style={styles.actions}>
            <Button
              variant="text"
              isCompact
              label="Change time"
              accessibilityLabel={`Change time for ${label}`}
              disabled={isDisabled || isPending}
              onPress={controls.changeTime}
            />
            <Button
              variant="text"
              isCompact
              label="Release"
              accessibilityLabel={`Release ${label}`}
              disabled={isDisabled || isPending}
              onPress={controls.releaseOverride}
            />
          </Row>
        )}
      </Card>
      <ChannelPromptSheet channel={channel} controls={controls} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14 },
  title: { columnGap: spacing.sm },
  label: { fontSize: 16 },
  // The buttons' touch targets extend into the card's padding.
  actions: { columnGap: spacing.lg, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
