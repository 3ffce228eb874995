import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useSession } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { getProfilesQuery } from '../../state/queries/profiles';
import { OfflineState } from '../../ui/OfflineState';
import { Screen } from '../../ui/Screen';
import { ChannelNotices } from './ChannelNotices';
import { ClockNotice } from './ClockNotice';
import { ProfileSection } from './ProfileSection';
import { SensorGrid, SensorGridSkeleton } from './SensorGrid';

interface DashboardScreenProps {
  /** Explains a connection problem. */
  notice: ReactNode;
  /** Summarizes the recent history. */
  summary: ReactNode;
}

export function DashboardScreen({ notice, summary }: DashboardScreenProps): ReactElement {
  const session = useSession();
  const queryClient = useQueryClient();
  const hasData = useLiveState(({ lastSeenAtMs }) => lastSeenAtMs !== null);
  const isConnecting = useLiveState(({ status }) => status === 'Connecting');

  async function refreshDashboard(): Promise<void> {
    await session.refresh();
    await queryClient.invalidateQueries({ queryKey: getProfilesQuery(session).queryKey });
  }

  return (
    <Screen isInsideTabs onRefresh={refreshDashboard}>
      {notice}
      <ClockNotice />
      <ProfileSection />
      {hasData && summary}
      <ChannelNotices />
      {hasData && <SensorGrid />}
      {!hasData && (isConnecting ? <SensorGridSkeleton /> : <OfflineState pluralNoun="readings" />)}
    </Screen>
  );
}
