import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface NumberKind {
  isSigned?: boolean;
  isInteger?: boolean;
}

function getKeyboardType({ isSigned, isInteger }: NumberKind): KeyboardTypeOptions {
  if (isSigned) {
    // The iOS numeric keypads have no minus sign.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** The form holds the typed text; `parseDecimal` converts it. */
export function FormNumberField<Values extends FieldValues, Output>({
  isSigned,
  isInteger,
  ...props
}: FormTextFieldProps<Values, Output> & NumberKind): ReactElement {
  return (
    <FormTextField
      keyboardType={getKeyboardType({ isSigned, isInteger })}
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
