import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from './formBinding';
import { SelectField, type SelectFieldProps } from './SelectField';

interface FormSelectFieldProps<Values extends FieldValues, Output, Value>
  extends FormBinding<Values, Output>, Omit<SelectFieldProps<Value>, 'value' | 'error' | 'onChange'> {
  /** Called after the form has the new value. */
  onChange?: (value: Value) => void;
}

export function FormSelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  onChange,
  ...props
}: FormSelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<Value>
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
