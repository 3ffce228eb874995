import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Channel } from '../../domain/channel';
import { describeOverrideEnd } from '../../domain/override';
import { getLightWindows, isDayPeriod } from '../../domain/profiles/lightSchedule';
import { findDrivingRule } from '../../domain/rules/drivingRule';
import { SECOND_MS } from '../../domain/time';
import { getNextWindowChangeMs } from '../../domain/timeWindow';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useActiveProfile } from '../../state/queries/profiles';
import { useRules } from '../../state/queries/rules';
import { useNow } from '../../state/useNow';
import { Text } from '../../ui/Text';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

function describeSwitch({ on }: Channel): string {
  return on ? 'On' : 'Off';
}

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

function ManualStatus({ channel }: { channel: Channel }): ReactElement {
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const formatter = useFormatter();
  return <StatusText text={describeOverrideEnd(channel, nowMs, formatter)} />;
}

function RuleStatus({ channel }: { channel: Channel }): ReactElement {
  const { data: rules = [] } = useRules({ refetchInterval: useIsFocused() && REFRESH_INTERVAL_MS });
  return <StatusText text={findDrivingRule(channel, rules)?.name ?? describeSwitch(channel)} />;
}

function ScheduledLightStatus({ channel }: { channel: Channel }): ReactElement {
  const { timeZone } = useController();
  const formatter = useFormatter();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const schedule =
    useActiveProfile()?.lightSchedule.filter(({ channelIndex }) => channelIndex === channel.index) ?? [];
  const changeMs = getNextWindowChangeMs(getLightWindows(schedule), nowMs, timeZone);
  const followsSchedule = isDayPeriod(schedule, nowMs, timeZone) === channel.on;
  const untilText = changeMs !== null && followsSchedule ? ` until ${formatter.formatTime(changeMs)}` : '';
  return <StatusText text={describeSwitch(channel) + untilText} />;
}

/** Says what drives the channel, and until when. */
export function ChannelStatus({ channel }: { channel: Channel }): ReactElement {
  const phase = useLiveState(({ commandStates }) => commandStates.get(channel.id)?.phase);
  const isLive = useLiveState(({ status }) => status === 'Online');
  if (phase === 'pending') {
    return <StatusText text="Sending…" />;
  }
  if (phase === 'unknown' || phase === 'released') {
    return <StatusText text="Checking…" />;
  }
  if (!isLive && channel.mode !== 'Manual') {
    return <StatusText text={channel.on ? 'Was on' : 'Was off'} />;
  }
  switch (channel.mode) {
    case 'Manual':
      return <ManualStatus channel={channel} />;
    case 'Rule':
      return <RuleStatus channel={channel} />;
    case 'Profile':
      return channel.kind === 'Light' ? (
        <ScheduledLightStatus channel={channel} />
      ) : (
        <StatusText text={describeSwitch(channel)} />
      );
  }
}
