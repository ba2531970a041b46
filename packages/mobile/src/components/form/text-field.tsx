import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Text } from '../text';
import type { ControlProps } from './control-props';
import { Field, type FieldProps } from './field';
import { TextBox, type TextBoxProps } from './text-box';

type TextFieldProps = FieldProps & TextBoxProps;

/** Keyboard settings for a username, UPI ID or code, which must not be corrected. */
export const IDENTIFIER_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

export const AMOUNT_INPUT: Partial<TextBoxProps> = {
  inputMode: 'decimal',
  leading: (
    <Text variant="bodyLarge" color="textSecondary">
      ₹
    </Text>
  ),
};

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
