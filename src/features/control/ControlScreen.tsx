import Plug from 'lucide-react-native/icons/plug';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { CHANNEL_KINDS, type ChannelKind } from '../../domain/channel';
import { useSession } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { EmptyState } from '../../ui/EmptyState';
import { OfflineState } from '../../ui/OfflineState';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton } from '../../ui/Skeleton';
import { ChannelCard } from './ChannelCard';

const SECTION_TITLES: Record<ChannelKind, string> = { Light: 'Lights', Fan: 'Fans', Relay: 'Relays' };

function ChannelSections(): ReactNode {
  const session = useSession();
  const channels = useLiveState((state) => state.channels);
  const hasData = useLiveState(({ lastSeenAtMs }) => lastSeenAtMs !== null);
  const isConnecting = useLiveState(({ status }) => status === 'Connecting');

  if (!hasData && isConnecting) {
    return [0, 1, 2].map((index) => (
      <Skeleton key={index} height={128} label={index === 0 ? 'Loading channels' : undefined} />
    ));
  }
  if (!hasData) {
    return <OfflineState pluralNoun="channels" />;
  }
  if (channels.length === 0) {
    return (
      <EmptyState
        icon={Plug}
        title="Nothing to control yet"
        message="The controller reports no lights, fans or relays."
        action={{ label: 'Check again', onPress: () => void session.refresh() }}
      />
    );
  }
  return CHANNEL_KINDS.map((kind) => {
    const sectionChannels = channels
      .filter((channel) => channel.kind === kind)
      .sort((a, b) => a.index - b.index);
    return (
      <Fragment key={kind}>
        {sectionChannels.length > 0 && <SectionHeader title={SECTION_TITLES[kind]} />}
        {sectionChannels.map((channel) => (
          <ChannelCard key={channel.id} channel={channel} />
        ))}
      </Fragment>
    );
  });
}

export function ControlScreen({ notice }: { notice: ReactNode }): ReactElement {
  const session = useSession();
  return (
    <Screen isInsideTabs onRefresh={() => session.refresh()}>
      {notice}
      <ChannelSections />
    </Screen>
  );
}
