import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from './formBinding';
import { TimeField, type TimeFieldProps } from './TimeField';

interface FormTimeFieldProps<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, Omit<TimeFieldProps, 'value' | 'error' | 'onChange' | 'onClear'> {
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...props
}: FormTimeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}
