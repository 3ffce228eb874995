import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

interface RecordFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  resolver: Resolver<Values>;
  /** Returns the field whose validity depends on the field `name`, or null. Must keep its identity. */
  findDependentField: (name: string) => FieldPath<Values> | null;
}

/** Creates an editor's form. A field is validated when it loses the focus, and on every change after that. */
export function useRecordForm<Values extends FieldValues>({
  findDependentField,
  ...options
}: RecordFormOptions<Values>): UseFormReturn<Values> {
  const form = useForm<Values>({ ...options, mode: 'onTouched' });

  // react-hook-form revalidates only the changed field, so correcting a minimum would leave its maximum marked.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name = '' }) => {
          const dependentField = findDependentField(name);
          if (dependentField && form.getFieldState(dependentField).invalid) {
            void form.trigger(dependentField);
          }
        },
      }),
    [form, findDependentField],
  );

  return form;
}
