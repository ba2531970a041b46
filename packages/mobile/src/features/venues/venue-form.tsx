import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { VenueInput } from '@/api/schema';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField } from '@/components/form/text-field';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Screen } from '@/components/screen';
import { CityField } from '@/features/cities/city-field';
import { LocationFields } from './location-fields';
import { venueFormSchema, type VenueFormValues } from './venue-form-schema';

interface VenueFormProps<Result> {
  title: string;
  subtitle: string;
  submitTitle: string;
  defaultValues: VenueFormValues;
  save: (input: VenueInput) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function VenueForm<Result>(props: VenueFormProps<Result>): ReactElement {
  const form = useForm({
    resolver: zodResolver(venueFormSchema),
    defaultValues: props.defaultValues,
  });
  const { control, formState } = form;
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const submit = createSubmitHandler(
    form,
    async (input) => {
      const result = await props.save(input);
      allowLeaving();
      props.onSaved(result);
    },
    (apiPath) => apiPath.replace('location.', ''),
  );

  return (
    <Screen
      title={props.title}
      subtitle={props.subtitle}
      parentHref="/me/venues"
      footer={
        <Button title={props.submitTitle} isLoading={formState.isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Venue name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Street address"
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('area')}
      />
      <FormTextField
        control={control}
        name="area"
        label="Area"
        hint="The neighbourhood that players search for, such as Madhapur."
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <LocationFields form={form} />
    </Screen>
  );
}
