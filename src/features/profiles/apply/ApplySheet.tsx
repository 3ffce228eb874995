import type { ReactElement } from 'react';
import type { Profile } from '../../../domain/profiles/profile';

import { useSession } from '../../../state/ControllerScope';
import { useProfiles } from '../../../state/queries/profiles';
import { PROFILE_TYPE } from '../../../state/records/recordTypes';
import { useRecordWriter } from '../../../state/records/useRecordWriter';
import { useWriteStatus } from '../../../state/records/useWriteStatus';
import { WriteSheet } from '../../../ui/WriteSheet';
import { applyProfile } from './applyProfile';
import { LightChangesNotice } from './LightChangesNotice';
import { PriorityNotices } from './PriorityNotices';
import { ProfileComparison } from './ProfileComparison';
import { WateringNotice } from './WateringNotice';

const TITLES = { success: 'Profile applied', failure: 'Profile not applied' };

interface ApplySheetProps {
  profile: Profile;
  onClose: () => void;
}

export function ApplySheet({ profile: openedProfile, onClose }: ApplySheetProps): ReactElement {
  const { client } = useSession();
  const { gateway } = useRecordWriter(PROFILE_TYPE);
  const { isPending, error, runExclusively, reportResult } = useWriteStatus();
  const profiles = useProfiles({ refetchOnMount: 'always' }).data ?? [];
  const profile = profiles.find(({ id }) => id === openedProfile.id) ?? openedProfile;

  async function confirmApply(): Promise<void> {
    if (reportResult(await applyProfile(profile, gateway, client), TITLES)) {
      onClose();
    }
  }

  return (
    <WriteSheet
      title={`Apply “${profile.name}”?`}
      confirmLabel="Apply profile"
      isPending={isPending}
      error={error}
      onConfirm={() => runExclusively(confirmApply)}
      onClose={onClose}
    >
      <LightChangesNotice schedule={profile.lightSchedule} />
      <WateringNotice soilMin={profile.soilMin} />
      <ProfileComparison profile={profile} activeProfile={profiles.find(({ active }) => active)} />
      <PriorityNotices profile={profile} />
    </WriteSheet>
  );
}
