import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_VENUE_ADDRESS_LENGTH,
  MAX_VENUE_AREA_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { createTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import { CityField } from '@/features/cities/city-field';
import type { PlayCity } from '@/features/play/play-location';
import { getListedVenueId, type ChosenVenue, type TypedVenue } from './chosen-venue';

const typedVenueSchema = z.object({
  name: createTextSchema(MAX_VENUE_NAME_LENGTH).min(1, 'Enter the name of the venue.'),
  address: createTextSchema(MAX_VENUE_ADDRESS_LENGTH),
  area: createTextSchema(MAX_VENUE_AREA_LENGTH),
  city: z.custom<PlayCity | null>().pipe(z.custom<PlayCity>(Boolean, 'Choose a city.')),
});

type TypedVenueForm = UseFormReturn<
  z.input<typeof typedVenueSchema>,
  unknown,
  z.output<typeof typedVenueSchema>
>;

/** Starts from `venue` if that was typed in. */
export function useTypedVenueForm(venue: ChosenVenue | null): TypedVenueForm {
  const typedVenue = getListedVenueId(venue) ? null : venue;
  return useForm({
    resolver: zodResolver(typedVenueSchema),
    defaultValues: {
      name: typedVenue?.name ?? '',
      address: typedVenue?.address ?? '',
      area: typedVenue?.area ?? '',
      city: typedVenue ? { city: typedVenue.city, state: typedVenue.state } : null,
    },
  });
}

interface TypedVenueSheetProps {
  form: TypedVenueForm;
  onSelect: (venue: TypedVenue) => void;
  onClose: () => void;
}

export function TypedVenueSheet({ form, onSelect, onClose }: TypedVenueSheetProps): ReactElement {
  const { control, setFocus } = form;
  const { field, fieldState } = useController({ control, name: 'city' });
  const submit = form.handleSubmit(({ city: { city, state }, ...texts }) =>
    onSelect({ kind: 'typed', ...texts, city, state }),
  );
  return (
    <Sheet
      title="Type in a venue"
      onClose={onClose}
      footer={<Button title="Use this venue" onPress={() => void submit()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Venue name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address (optional)"
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('area')}
      />
      <FormTextField
        control={control}
        name="area"
        label="Area (optional)"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CityField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </Sheet>
  );
}
