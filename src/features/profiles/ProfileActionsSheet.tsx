import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { DeleteRecordSheet } from '../../components/records/DeleteRecordSheet';
import type { Profile } from '../../domain/profiles/profile';

import { useSavedControllers } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { PROFILE_TYPE } from '../../state/records/recordTypes';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { Sheet } from '../../ui/Sheet';
import { useProfileNavigation } from './useProfileNavigation';

interface ProfileActionsSheetProps {
  profile: Profile;
  onClose: () => void;
}

export function ProfileActionsSheet({ profile, onClose }: ProfileActionsSheetProps): ReactElement {
  const controllerId = useController().id;
  const otherControllers = useSavedControllers().filter(({ id }) => id !== controllerId);
  const { editProfile, createProfile, copyProfile } = useProfileNavigation();
  const [step, setStep] = useState<'actions' | 'copy' | 'delete'>('actions');
  const deleteRestriction = PROFILE_TYPE.findDeleteRestriction?.(profile);

  if (step === 'delete') {
    return <DeleteRecordSheet type={PROFILE_TYPE} item={profile} onDeleted={onClose} onClose={onClose} />;
  }
  if (step === 'copy') {
    return (
      <OptionSheet
        title="Copy to which controller?"
        message="You can check the copy before you save it there."
        options={otherControllers.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={(targetControllerId) => {
          onClose();
          copyProfile(profile, targetControllerId);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={profile.name} onClose={onClose}>
      <ListRow
        icon={Pencil}
        title="Edit"
        onPress={() => {
          onClose();
          editProfile(profile);
        }}
      />
      <ListRow
        icon={Copy}
        title="Duplicate"
        onPress={() => {
          onClose();
          createProfile({ ...PROFILE_TYPE.getDraft(profile), name: `${profile.name} copy` });
        }}
      />
      {otherControllers.length > 0 && (
        <ListRow icon={Send} title="Copy to another controller" onPress={() => setStep('copy')} />
      )}
      {deleteRestriction ? (
        <ListRow icon={Trash} color="textMuted" title="Delete" subtitle={deleteRestriction} />
      ) : (
        <ListRow icon={Trash} color="danger" title="Delete" onPress={() => setStep('delete')} />
      )}
    </Sheet>
  );
}
