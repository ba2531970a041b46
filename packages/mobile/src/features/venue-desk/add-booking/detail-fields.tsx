import { formatAmountInput, formatRupees } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { SwitchField } from '@/components/form/inline-fields';
import { AMOUNT_INPUT, FormTextField } from '@/components/form/text-field';
import { NAME_FIELD, PHONE_FIELD } from '@/features/bookings/contact-fields';
import type { BookingKind, Details, DetailValues } from './add-booking-form';

interface DetailFieldsProps {
  control: Control<DetailValues, unknown, Details>;
  kind: BookingKind;
}

export function LabelField({ control, kind }: DetailFieldsProps): ReactElement {
  return kind === 'block' ? (
    <FormTextField
      key="reason"
      control={control}
      name="reason"
      label="Reason"
      placeholder="Floor repair"
    />
  ) : (
    <FormTextField
      key="name"
      control={control}
      {...NAME_FIELD}
      placeholder={kind === 'weekly' ? 'Member or coaching batch' : undefined}
    />
  );
}

export function PaymentFields({
  control,
  kind,
  listedPaise,
}: DetailFieldsProps & { listedPaise: number | null }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="amountPaise"
        label={kind === 'weekly' ? 'Amount per session' : 'Amount'}
        {...AMOUNT_INPUT}
        {...(listedPaise !== null && {
          placeholder: formatAmountInput(listedPaise),
          hint: `Leave it empty for the listed price, ${formatRupees(listedPaise)}.`,
        })}
      />
      {kind === 'walkin' && (
        <Controller
          control={control}
          name="isPaid"
          render={({ field }) => (
            <SwitchField label="Already paid" value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField control={control} {...PHONE_FIELD} />
    </>
  );
}
