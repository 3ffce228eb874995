import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ProfileDraft } from '../../../domain/profile';
import { createProfileSchema, findDependentField } from '../../../domain/profiles/profileSchema';
import { toProfileValues, type ProfileValues } from '../../../domain/profiles/profileValues';
import { useFormatter } from '../../../state/ControllerScope';

export type ProfileForm = UseFormReturn<ProfileValues>;

export function useProfileForm(source: ProfileDraft): ProfileForm {
  const formatter = useFormatter();
  const { temperatureUnit } = formatter.options;
  const resolver = useMemo(() => yupResolver(createProfileSchema(temperatureUnit)), [temperatureUnit]);
  const form = useForm<ProfileValues>({
    defaultValues: toProfileValues(source, formatter),
    resolver,
    mode: 'onTouched',
  });

  // react-hook-form revalidates only the changed field, so correcting a minimum would leave its maximum marked.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const dependentField = findDependentField(name ?? '');
          if (dependentField && form.getFieldState(dependentField).invalid) {
            void form.trigger(dependentField);
          }
        },
      }),
    [form],
  );

  return form;
}
