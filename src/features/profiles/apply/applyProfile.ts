import isEqual from 'fast-deep-equal';

import type { ControllerClient } from '../../../api/controllerClient';
import type { Profile, ProfileDraft } from '../../../domain/profiles/profile';
import type { RecordGateway } from '../../../state/records/recordGateway';
import { PROFILE_TYPE } from '../../../state/records/recordTypes';
import type { WriteResult } from '../../../state/records/writeResult';

/** Applies `previewedProfile`, unless the controller's version differs from what the grower was shown. */
export function applyProfile(
  previewedProfile: Profile,
  gateway: RecordGateway<ProfileDraft, Profile>,
  client: ControllerClient,
): Promise<WriteResult> {
  const { id } = previewedProfile;
  return gateway.runWithFreshItems<WriteResult>(async (profiles) => {
    const currentProfile = profiles.find((profile) => profile.id === id);
    if (!currentProfile) {
      return { outcome: 'failed', failure: { kind: 'notFound' } };
    }
    if (!isEqual(PROFILE_TYPE.getDraft(currentProfile), PROFILE_TYPE.getDraft(previewedProfile))) {
      return {
        outcome: 'restricted',
        message: 'It was changed elsewhere. Check the updated preview, then apply it again.',
      };
    }
    return gateway.sendWrite({
      send: () => client.applyProfile(id),
      isApplied: (items) => items.some((item) => item.id === id && item.active),
      updateItems: (items) => items.map((item) => ({ ...item, active: item.id === id })),
    });
  });
}
