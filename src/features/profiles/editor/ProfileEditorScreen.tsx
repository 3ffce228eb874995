import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordEditor } from '../../../components/records/RecordEditor';
import { PHASES, type Profile, type ProfileDraft } from '../../../domain/profiles/profile';

import {
  createProfileSchema,
  findDependentField,
  findErrorField,
} from '../../../domain/profiles/profileSchema';
import { toProfileDraft, toProfileValues, type ProfileValues } from '../../../domain/profiles/profileValues';
import { useController, useFormatter } from '../../../state/ControllerScope';
import { useActiveProfile } from '../../../state/queries/profiles';
import { PROFILE_TYPE } from '../../../state/records/recordTypes';
import { useRecordForm } from '../../../state/records/useRecordForm';
import { Card } from '../../../ui/Card';
import { FormSelectField } from '../../../ui/FormSelectField';
import { FormTextField } from '../../../ui/FormTextField';
import { Notice } from '../../../ui/Notice';
import { LightsCard } from './LightsCard';
import { ClimateCard, IrrigationCard } from './TargetCards';

const PHASE_OPTIONS = PHASES.map((phase) => ({ value: phase, label: phase }));
const TITLES = { edit: 'Edit profile', create: 'New profile', copy: 'Copy profile' };

/** `controllerId` is the controller that the profile is saved to. */
type ProfileEditorParams = { controllerId: string } & (
  { mode: 'edit'; source: Profile } | { mode: 'create' | 'copy'; source: ProfileDraft }
);

export function ProfileEditorScreen({
  route: { params },
}: StaticScreenProps<ProfileEditorParams>): ReactElement {
  const controller = useController();
  const formatter = useFormatter();
  const form = useRecordForm<ProfileValues>({
    defaultValues: toProfileValues(params.source, formatter),
    resolver: yupResolver(createProfileSchema(formatter.options.temperatureUnit)),
    findDependentField,
  });
  const initialProfile = params.mode === 'edit' ? params.source : null;
  const activeProfile = useActiveProfile();
  const isActive = initialProfile !== null && activeProfile?.id === initialProfile.id;

  return (
    <RecordEditor
      title={TITLES[params.mode]}
      type={PROFILE_TYPE}
      initialItem={initialProfile}
      form={form}
      toDraft={(values, sourceProfile) => toProfileDraft(values, sourceProfile ?? params.source, formatter)}
      toValues={(profile) => toProfileValues(profile, formatter)}
      findFieldName={(errorKey) => findErrorField(errorKey, form.getValues())}
      savedTitle={isActive ? 'Saved and in effect' : undefined}
      deleteRestriction={isActive ? PROFILE_TYPE.findDeleteRestriction?.(activeProfile) : null}
    >
      {isActive && (
        <Notice tone="warning" title="This profile is active" message="Saved changes take effect at once." />
      )}
      {params.mode === 'copy' && (
        <Notice
          title={`Saving adds it to ${controller.name}`}
          message="It won’t run there until you apply it."
        />
      )}
      <Card gap="sm">
        <FormTextField control={form.control} name="name" label="Name" returnKeyType="done" />
        <FormSelectField control={form.control} name="phase" label="Phase" options={PHASE_OPTIONS} />
      </Card>
      <LightsCard form={form} />
      <ClimateCard control={form.control} />
      <IrrigationCard control={form.control} />
    </RecordEditor>
  );
}
