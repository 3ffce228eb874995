import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from './formBinding';
import { TextField, type TextFieldProps } from './TextField';

export type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'error' | 'onBlur'>;

/** `onChangeText` is called after the form has the new text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
    />
  );
}
