import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RecordListStatus } from '../../components/records/RecordListStatus';
import type { Profile } from '../../domain/profiles/profile';

import { useSession } from '../../state/ControllerScope';
import { useCanRequest } from '../../state/liveHooks';
import { useProfiles } from '../../state/queries/profiles';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { ApplySheet } from './apply/ApplySheet';
import { ProfileActionsSheet } from './ProfileActionsSheet';
import { ProfileCard } from './ProfileCard';
import { TemplateSheet } from './TemplateSheet';
import { useProfileNavigation } from './useProfileNavigation';

type OpenSheet = { kind: 'template' } | { kind: 'apply' | 'actions'; profile: Profile };

export function ProfileList({ notice }: { notice: ReactNode }): ReactElement {
  const query = useProfiles();
  const session = useSession();
  const canRequest = useCanRequest();
  const { editProfile } = useProfileNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const profiles = query.data ?? [];
  const newProfileAction = { label: 'New profile', onPress: () => setSheet({ kind: 'template' }) };
  const newProfileButton = profiles.length > 0 && <Button icon={Plus} {...newProfileAction} />;
  // With large text, a fixed footer would leave little room for the list.
  const isNarrow = useIsNarrowLayout();

  function closeSheet(): void {
    setSheet(null);
  }

  return (
    <Screen
      isInsideTabs
      footer={!isNarrow && newProfileButton}
      onRefresh={() => (canRequest ? query.refetch() : session.refresh())}
    >
      {notice}
      <RecordListStatus pluralNoun="profiles" query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon={Sprout}
          title="No profiles yet"
          message="A profile holds the light schedule and climate targets for one growth phase."
          action={newProfileAction}
        />
      )}
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          canApply={canRequest}
          onEdit={() => editProfile(profile)}
          onApply={() => setSheet({ kind: 'apply', profile })}
          onOpenActions={() => setSheet({ kind: 'actions', profile })}
        />
      ))}
      {isNarrow && newProfileButton}
      {sheet?.kind === 'template' && <TemplateSheet onClose={closeSheet} />}
      {sheet?.kind === 'apply' && <ApplySheet profile={sheet.profile} onClose={closeSheet} />}
      {sheet?.kind === 'actions' && <ProfileActionsSheet profile={sheet.profile} onClose={closeSheet} />}
    </Screen>
  );
}
