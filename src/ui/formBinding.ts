import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a field to react-hook-form. `Output` is the type that the form's resolver returns. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
