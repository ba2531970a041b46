import type { ReactElement, ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { layout, useColors } from '@/theme';
import { Column, Row } from '../layout';
import { Stepper, type StepperProps } from '../stepper';
import { Text } from '../text';
import { FieldMessage, type FieldProps } from './field';

function InlineField({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" style={{ minHeight: layout.touchTarget }}>
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </Column>
      {children}
    </Row>
  );
}

export function StepperField({ hint, error, ...stepper }: FieldProps & StepperProps): ReactElement {
  return (
    <InlineField label={stepper.label} hint={hint} error={error}>
      <Stepper {...stepper} />
    </InlineField>
  );
}

export function SwitchField({
  value,
  onChange,
  ...field
}: FieldProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const { borderStrong, primary, paper } = useColors();
  return (
    <InlineField {...field}>
      <Switch
        aria-label={field.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: borderStrong, true: primary }}
        thumbColor={paper}
        {...Platform.select({ web: { activeThumbColor: paper } })}
      />
    </InlineField>
  );
}
