import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to a react-hook-form form. */
export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
