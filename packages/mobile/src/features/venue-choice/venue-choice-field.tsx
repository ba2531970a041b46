import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { PickerField } from '@/components/form/field';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { usePlayLocation } from '@/features/play/play-location';
import { formatLocality } from '@/features/venues/venue-labels';
import { getListedVenueId, type ChosenVenue } from './chosen-venue';
import { TypedVenueSheet, useTypedVenueForm } from './typed-venue-sheet';
import { VenueListSheet } from './venue-list-sheet';

interface VenueChoiceFieldProps {
  value: ChosenVenue | null;
  onChange: (venue: ChosenVenue) => void;
  error?: string;
  /** Hides the reminder to book a court. */
  isCourtBooked?: boolean;
}

/** Picks a listed venue for a game or tournament, or takes one that is typed in. */
export function VenueChoiceField(props: VenueChoiceFieldProps): ReactElement {
  const { value, onChange, error, isCourtBooked } = props;
  const [openSheet, setOpenSheet] = useState<'list' | 'typed' | 'booking' | null>(null);
  // The form outlives its sheet, so that closing the sheet loses no typed text.
  const typedVenueForm = useTypedVenueForm(value);
  const { city } = usePlayLocation();
  const closeSheet = (): void => setOpenSheet(null);

  function selectVenue(venue: ChosenVenue): void {
    closeSheet();
    onChange(venue);
  }

  /** Opens a listed venue's booking screen, and otherwise asks which venue to book. */
  function openBooking(venue: ChosenVenue | null): void {
    const venueId = getListedVenueId(venue);
    if (venueId) router.push(`/venues/${venueId}`);
    else setOpenSheet('booking');
  }

  function openTypedVenueSheet(searchText: string): void {
    if (searchText) typedVenueForm.setValue('name', searchText);
    if (!typedVenueForm.getValues('city')) typedVenueForm.setValue('city', city);
    setOpenSheet('typed');
  }

  return (
    <Column gap="sm">
      <PickerField
        label="Venue"
        placeholder="Choose a venue"
        valueText={value && `${value.name}, ${formatLocality(value)}`}
        error={error}
        onPress={() => setOpenSheet('list')}
      />
      {!isCourtBooked && (
        <Notice
          text="Choosing a venue does not reserve a court."
          action={
            <Button
              variant="text"
              isCompact
              title="Book"
              label="Book a court"
              onPress={() => openBooking(value)}
            />
          }
        />
      )}
      {openSheet === 'list' && (
        <VenueListSheet
          title="Choose a venue"
          onSelect={selectVenue}
          onTypeVenue={openTypedVenueSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'booking' && (
        <VenueListSheet
          title="Book a court"
          onSelect={(venue) => {
            selectVenue(venue);
            openBooking(venue);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'typed' && (
        <TypedVenueSheet form={typedVenueForm} onSelect={selectVenue} onClose={closeSheet} />
      )}
    </Column>
  );
}
