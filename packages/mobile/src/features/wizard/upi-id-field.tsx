import type { ReactElement } from 'react';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import type { WizardForm } from './wizard-form';

export function UpiIdField({ form, hint }: { form: WizardForm; hint: string }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="upiId"
      label="UPI ID"
      placeholder="name@bank"
      hint={hint}
      inputMode="email"
      {...IDENTIFIER_INPUT}
    />
  );
}
