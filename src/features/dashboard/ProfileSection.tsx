import { useNavigation } from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';

import { getRequestFailure } from '../../api/requestError';
import { describeFailure } from '../../state/describeFailure';
import { useLiveState } from '../../state/liveHooks';
import { useProfiles } from '../../state/queries/profiles';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { ActiveProfileCard } from './ActiveProfileCard';

export function ProfileSection(): ReactNode {
  const navigation = useNavigation();
  const status = useLiveState((state) => state.status);
  const { data: profiles, error, refetch } = useProfiles();
  const activeProfile = profiles?.find(({ active }) => active);

  if (activeProfile) {
    return <ActiveProfileCard profile={activeProfile} />;
  }
  if (profiles) {
    return (
      <Card>
        <ListRow
          icon={Leaf}
          title="No active profile"
          subtitle="Apply one to set light hours and climate targets."
          onPress={() =>
            navigation.navigate('Main', { screen: 'Automation', params: { segment: 'profiles' } })
          }
        />
      </Card>
    );
  }
  if (status !== 'Online' && status !== 'Connecting') {
    // The connection notice gives the cause.
    return null;
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        title="Couldn’t load the profile"
        message={describeFailure(getRequestFailure(error))}
        actions={[{ label: 'Try again', onPress: () => void refetch() }]}
      />
    );
  }
  return <Skeleton height={94} label="Loading profile" />;
}
