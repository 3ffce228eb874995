import { useNavigation } from '@react-navigation/native';
import { createUniqueName } from '../../domain/defaultName';
import type { Profile, ProfileDraft } from '../../domain/profiles/profile';

import { useController } from '../../state/ControllerScope';
import { useProfiles } from '../../state/queries/profiles';
import { PROFILE_TYPE } from '../../state/records/recordTypes';

interface ProfileNavigation {
  editProfile(profile: Profile): void;
  /** Opens the editor on `draft`, under a name that is not in use. */
  createProfile(draft: ProfileDraft): void;
  copyProfile(profile: Profile, targetControllerId: string): void;
}

export function useProfileNavigation(): ProfileNavigation {
  const navigation = useNavigation();
  const controllerId = useController().id;
  const existingNames = useProfiles().data?.map(({ name }) => name) ?? [];
  return {
    editProfile: (profile) =>
      navigation.navigate('ProfileEditor', { controllerId, mode: 'edit', source: profile }),
    createProfile: (draft) =>
      navigation.navigate('ProfileEditor', {
        controllerId,
        mode: 'create',
        source: { ...draft, name: createUniqueName(draft.name, existingNames) },
      }),
    copyProfile: (profile, targetControllerId) =>
      navigation.navigate('ProfileEditor', {
        controllerId: targetControllerId,
        mode: 'copy',
        source: PROFILE_TYPE.getDraft(profile),
      }),
  };
}
