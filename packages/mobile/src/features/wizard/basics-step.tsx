import { getIndiaDate, MAX_TOURNAMENT_COURTS } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/date-time-fields';
import { StepperField } from '@/components/form/inline-fields';
import { AMOUNT_INPUT, FormTextField } from '@/components/form/text-field';
import { Column, Row } from '@/components/layout';
import { getListedVenueId, type ChosenVenue } from '@/features/venue-choice/chosen-venue';
import { VenueChoiceField } from '@/features/venue-choice/venue-choice-field';
import { UpiIdField } from './upi-id-field';
import { fetchCourtNames } from './venue-courts';
import { resizeCourtNames, type WizardForm } from './wizard-form';

function DateFields({
  form: { control, getValues, setValue },
}: {
  form: WizardForm;
}): ReactElement {
  const startDate = useWatch({ control, name: 'startDate' });
  function changeStartDate(date: string): void {
    const { startDate, endDate } = getValues();
    if (endDate < date || endDate === startDate) setValue('endDate', date);
    setValue('startDate', date, { shouldDirty: true });
  }
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>
        <Controller
          control={control}
          name="startDate"
          render={({ field, fieldState }) => (
            <DateField
              label="First day"
              value={field.value}
              minDate={getIndiaDate(new Date())}
              onChange={changeStartDate}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>
      <Column isFlexible>
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Last day"
              value={field.value}
              minDate={startDate}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>
    </Row>
  );
}

export function BasicsStep({ form }: { form: WizardForm }): ReactElement {
  const { control, getValues, setValue } = form;

  async function adoptCourts(venue: ChosenVenue): Promise<void> {
    const venueId = getListedVenueId(venue);
    const previousState = JSON.stringify(getValues(['venue', 'courtNames']));
    // Without a connection the courts stay as they are, and can be counted by hand.
    const courtNames = venueId ? await fetchCourtNames(venueId).catch(() => []) : [];
    // A slow response must not replace a later choice of venue or courts.
    const isCurrent = JSON.stringify(getValues(['venue', 'courtNames'])) === previousState;
    if (isCurrent && courtNames.length > 0)
      setValue('courtNames', courtNames, { shouldDirty: true });
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        label="Tournament name"
        placeholder="Republic Day Cup"
        autoCapitalize="words"
      />
      <DateFields form={form} />
      <Controller
        control={control}
        name="venue"
        render={({ field, fieldState }) => (
          <VenueChoiceField
            value={field.value}
            error={fieldState.error?.message}
            onChange={(venue) => {
              field.onChange(venue);
              void adoptCourts(venue);
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="courtNames"
        render={({ field, fieldState }) => (
          <StepperField
            label="Courts"
            hint={field.value.join(', ')}
            error={fieldState.error?.message}
            value={field.value.length}
            min={1}
            max={MAX_TOURNAMENT_COURTS}
            onChange={(courtCount) => field.onChange(resizeCourtNames(field.value, courtCount))}
          />
        )}
      />
      <UpiIdField
        form={form}
        hint="Entry fees go straight to this ID. A free tournament needs none."
      />
      <FormTextField
        control={control}
        name="prizePaise"
        label="Total prize money (optional)"
        hint="Players can filter tournaments by this amount."
        {...AMOUNT_INPUT}
      />
      <FormTextField
        control={control}
        name="prizeText"
        label="Prizes (optional)"
        placeholder="Trophies for winners and runners-up"
        multiline
      />
    </Column>
  );
}
