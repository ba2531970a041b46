import { MIN_PASSCODE_LENGTH } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ControlProps } from '@/components/form/control-props';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { IconButton } from '@/components/icon-button';

interface PasscodeFieldProps {
  label: string;
  /** Whether the user is choosing a passcode, rather than entering the one that they have. */
  isNew: boolean;
  returnKeyType?: 'go' | 'next';
  onSubmitEditing: () => void;
}

export function PasscodeField<Values extends FieldValues, Output>({
  isNew,
  returnKeyType = 'go',
  ...props
}: ControlProps<Values, Output> & PasscodeFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...IDENTIFIER_INPUT}
      {...props}
      hint={isNew ? `At least ${MIN_PASSCODE_LENGTH} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      returnKeyType={returnKeyType}
      boxStyle={styles.box}
      trailing={
        <IconButton
          icon={isVisible ? 'eyeOff' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 2 } });
