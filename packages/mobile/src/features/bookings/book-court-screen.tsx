import { formatDistance, formatPhoneNumber } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '@/api/account';
import { NetworkError } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import type { Venue } from '@/api/schema';
import { runIfSignedIn } from '@/api/sign-in-guard';
import { IconButton } from '@/components/icon-button';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ShareButton } from '@/features/sharing/share-button';
import { VenueDetails, VenueTags } from '@/features/venues/venue-details';
import { formatLocality } from '@/features/venues/venue-labels';
import { VenueLoader } from '@/features/venues/venue-loader';
import { VENUE_PHOTO_HEIGHT, VenuePhoto } from '@/features/venues/venue-photo';
import { venueKeys } from '@/features/venues/venue-queries';
import { playSuccessHaptic } from '@/platform/haptics';
import { useNow } from '@/platform/use-now';
import { BookingBar } from './booking-bar';
import { useCreateBooking } from './booking-queries';
import { ContactSheet } from './contact-sheet';
import { SlotPicker } from './slot-picker';
import { StartTimeSkeleton } from './start-time-grid';
import { useContact } from './use-contact';
import { INITIAL_CHOICE, useSlotSelection } from './use-slot-selection';

interface BookingFormProps {
  venue: Venue;
  /** NaN if the player's position is unknown. */
  distanceKm: number;
}

function BookingForm({ venue, distanceKm }: BookingFormProps): ReactElement {
  const [choice, setChoice] = useState(INITIAL_CHOICE);
  const now = useNow();
  const account = useAccount();
  const createBooking = useCreateBooking();
  const isUnanswered = createBooking.isPending || createBooking.error instanceof NetworkError;
  const unansweredInput = isUnanswered ? createBooking.variables : undefined;
  const selection = useSlotSelection(venue, choice, now, unansweredInput);
  const [contact, setContact] = useContact();
  const [isContactOpen, setIsContactOpen] = useState(false);
  const { slot } = selection;

  function bookSlot(): void {
    if (!slot) return;
    if (contact.contactName === '') return setIsContactOpen(true);
    const { court, start, amountPaise } = slot;
    createBooking.mutate(
      {
        venueId: venue.id,
        courtId: court.id,
        ...contact,
        start: start.toISOString(),
        durationMin: choice.durationMin,
        amountPaise,
      },
      {
        onSuccess: ({ id }) => {
          playSuccessHaptic();
          router.replace(`/bookings/${id}`);
        },
      },
    );
  }

  return (
    <Screen
      title={venue.name}
      subtitle={formatLocality(venue) + (distanceKm >= 0 ? ` · ${formatDistance(distanceKm)}` : '')}
      parentHref="/"
      onRefresh={() => queryClient.invalidateQueries({ queryKey: venueKeys.all })}
      actions={
        <>
          {venue.isOwner && (
            <IconButton
              icon="clipboard"
              label="Open the venue desk"
              onPress={() => router.push(`/venues/${venue.id}/desk`)}
            />
          )}
          <ShareButton title={venue.name} path={`/venues/${venue.id}`} />
        </>
      }
      footer={
        <BookingBar
          venue={venue}
          selection={selection}
          contactPhone={contact.contactPhone}
          isBooking={createBooking.isPending}
          onBook={() => runIfSignedIn(bookSlot)}
        />
      }
    >
      {venue.status === 'draft' && (
        <Notice
          tone="warning"
          icon="eyeOff"
          text="Only you can see this page until you publish the venue."
        />
      )}
      <VenuePhoto venue={venue} />
      <VenueTags venue={venue} now={now} />
      <SlotPicker
        selection={selection}
        onChange={(change) => setChoice({ ...choice, ...change })}
      />
      {slot && account && (
        <ListGroup>
          <ListRow
            icon="account"
            title={`Booking for ${contact.contactName || 'you'}`}
            subtitle={
              contact.contactPhone
                ? formatPhoneNumber(contact.contactPhone)
                : 'Add a number, so the venue can reach you'
            }
            onPress={() => setIsContactOpen(true)}
          />
        </ListGroup>
      )}
      <VenueDetails venue={venue} />
      {isContactOpen && (
        <ContactSheet
          contact={contact}
          onSave={setContact}
          onClose={() => setIsContactOpen(false)}
        />
      )}
    </Screen>
  );
}

export function BookCourtScreen({
  venueId,
  distanceKm,
}: {
  venueId: string;
  distanceKm: number;
}): ReactElement {
  return (
    <VenueLoader
      venueId={venueId}
      title="Venue"
      skeleton={<StartTimeSkeleton heroHeight={VENUE_PHOTO_HEIGHT} />}
    >
      {(venue) => <BookingForm venue={venue} distanceKm={distanceKm} />}
    </VenueLoader>
  );
}
