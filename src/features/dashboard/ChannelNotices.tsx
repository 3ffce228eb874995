import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';

import type { Channel } from '../../domain/channel';
import { describeOutput, describeOverrideEnd, getChannelOutput } from '../../domain/override';
import { SECOND_MS } from '../../domain/time';
import { useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { useCommandNotice } from '../../state/useCommandNotice';
import { useNow } from '../../state/useNow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

function OverrideNotice({ channel }: { channel: Channel }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useNow(10 * SECOND_MS);
  const isOnline = useLiveState(({ status }) => status === 'Online');
  return (
    <Card style={{ paddingVertical: 10 }}>
      <ListRow
        icon={Hand}
        color={isOnline ? 'warning' : 'textMuted'}
        title={`${channel.label} ${isOnline ? 'is' : 'was'} manually ${describeOutput(getChannelOutput(channel))}`}
        subtitle={describeOverrideEnd(channel, nowMs, formatter)}
        onPress={() => navigation.navigate('Main', { screen: 'Control' })}
      />
    </Card>
  );
}

function ChannelNotice({ channel }: { channel: Channel }): ReactNode {
  const commandNotice = useCommandNotice(channel);
  if (commandNotice?.mayBeRunning) {
    const { title, message, actions } = commandNotice;
    return (
      <Notice
        tone="warning"
        title={`${channel.label}: ${title.toLowerCase()}`}
        message={message}
        actions={actions}
      />
    );
  }
  return channel.mode === 'Manual' && <OverrideNotice channel={channel} />;
}

/** Shows each running override, and each channel that may be running unintentionally. */
export function ChannelNotices(): ReactNode {
  const channels = useLiveState((state) => state.channels);
  return channels.map((channel) => <ChannelNotice key={channel.id} channel={channel} />);
}
