import type { ReactElement, ReactNode } from 'react';
import { layout } from '@/theme';
import { Column, Row } from '../layout';
import { Stepper, type StepperProps } from '../stepper';
import { Text } from '../text';
import { FieldMessage, type FieldProps } from './field';
import { Switch, type SwitchProps } from './switch';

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

export function SwitchField({ hint, error, ...props }: FieldProps & SwitchProps): ReactElement {
  return (
    <InlineField label={props.label} hint={hint} error={error}>
      <Switch {...props} />
    </InlineField>
  );
}
