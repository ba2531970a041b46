import { parsePosition, type Coordinates } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { VenueInput } from '@/api/schema';
import { FieldMessage } from '@/components/form/field';
import { FormTextField } from '@/components/form/text-field';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { useCitySearch } from '@/features/cities/city-queries';
import { useTileUrl } from '@/features/map/map-queries';
import { PinPicker } from '@/features/map/pin-picker';
import { CurrentLocationButton } from './current-location-button';
import { parseLocation, type VenueFormValues } from './venue-form-schema';

const AXES = [
  { name: 'latitude', label: 'Latitude' },
  { name: 'longitude', label: 'Longitude' },
] as const;
const CENTRE_OF_INDIA = { latitude: 21.1458, longitude: 79.0882 };

export function LocationFields({
  form,
}: {
  form: UseFormReturn<VenueFormValues, unknown, VenueInput>;
}): ReactElement {
  const { control } = form;
  const [city, latitude, longitude] = useWatch({
    control,
    name: ['city', 'latitude', 'longitude'],
  });
  const position = parseLocation({ latitude, longitude });
  const hint = useTileUrl()
    ? 'Or drag the map until the pin is on your venue, or type its coordinates.'
    : 'Or type the coordinates of your venue, or paste them from a map app.';
  const listedCities = useCitySearch(city?.city ?? '').data;
  const cityPosition = listedCities?.find(({ state }) => state === city?.state) ?? CENTRE_OF_INDIA;

  function setDegrees(axis: keyof Coordinates, text: string): void {
    form.setValue(axis, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function movePin(position: Coordinates): void {
    for (const { name } of AXES) setDegrees(name, String(position[name]));
  }

  /** Map apps copy a position as one text, which then fills both fields. */
  function changeText(axis: keyof Coordinates, text: string): void {
    const pastedPosition = parsePosition(text);
    if (pastedPosition) movePin(pastedPosition);
    else setDegrees(axis, text);
  }

  return (
    <Section
      title="Location"
      action={
        position ? (
          <Tag tone="success" icon="check" text="Set" />
        ) : (
          <Tag tone="warning" text="Not set yet" />
        )
      }
    >
      <CurrentLocationButton onLocate={movePin} />
      <FieldMessage hint={hint} />
      <PinPicker position={position} fallbackPosition={cityPosition} onChange={movePin} />
      <Row gap="md" align="flex-start">
        {AXES.map((axis) => (
          <Column key={axis.name} isFlexible>
            <FormTextField
              control={control}
              {...axis}
              inputMode="decimal"
              onChangeText={(text) => changeText(axis.name, text)}
            />
          </Column>
        ))}
      </Row>
    </Section>
  );
}
