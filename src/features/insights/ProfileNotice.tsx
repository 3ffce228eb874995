import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useProfiles } from '../../state/queries/profiles';
import { Notice } from '../../ui/Notice';

const LIMITATION = 'Only power cuts and condensation risk are checked.';

/** Says why the report has no targets. Renders nothing when it has. */
export function ProfileNotice(): ReactNode {
  const navigation = useNavigation();
  const { data: profiles, refetch } = useProfiles();
  if (!profiles) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return (
      <Notice tone="warning" title="Couldn’t load the profile" message={LIMITATION} actions={[action]} />
    );
  }
  const action = {
    label: 'Choose a profile',
    onPress: () =>
      navigation.navigate('Main', { screen: 'Automation', params: { segment: 'profiles' } }, { pop: true }),
  };
  return (
    !profiles.some(({ active }) => active) && (
      <Notice title="No active profile" message={LIMITATION} actions={[action]} />
    )
  );
}
