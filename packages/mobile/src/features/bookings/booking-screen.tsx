import { getIntervalMinutes } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema';
import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { ShareButton } from '@/features/sharing/share-button';
import { showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { formatBookingTime, parseInterval } from './booking-labels';
import { useBooking, useCancelBooking } from './booking-queries';
import { BookingSummary } from './booking-summary';

function CancelRow({ booking }: { booking: Booking }): ReactElement {
  const cancelBooking = useCancelBooking(booking.id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this booking?',
      message: `${booking.courtName}, ${formatBookingTime(parseInterval(booking))}, will be free for others to book.`,
      confirmTitle: 'Cancel booking',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed)
      cancelBooking.mutate({}, { onSuccess: () => showToast('The court is free again') });
  }

  return (
    <ListGroup>
      <ListRow
        icon="closeCircle"
        title={cancelBooking.isPending ? 'Cancelling…' : 'Cancel booking'}
        label="Cancel booking"
        subtitle="Possible until the booking starts"
        isDestructive
        onPress={confirmCancellation}
      />
    </ListGroup>
  );
}

function renderMainAction(booking: Booking, isUpcoming: boolean): ReactElement | null {
  const { venue, start } = booking;
  if (booking.viewerRole === 'owner') {
    const params = { id: venue.id, tab: 'sheet', at: start };
    return (
      <Button
        title="Open the day sheet"
        onPress={() => router.push({ pathname: '/venues/[id]/desk', params })}
      />
    );
  }
  if (!venue.isListed) return null;
  if (!isUpcoming) {
    return <Button title="Book again" onPress={() => router.push(`/venues/${venue.id}`)} />;
  }
  const params = {
    venueId: venue.id,
    startsAt: start,
    durationMin: getIntervalMinutes(parseInterval(booking)),
  };
  return (
    <Button
      icon="shuttle"
      title="Host a game here"
      onPress={() => router.push({ pathname: '/games/new', params })}
    />
  );
}

/** A booking opens for its two parties only, so the link leads to its venue. */
function renderShareButton(booking: Booking): ReactElement | null {
  const { venue, courtName, viewerRole } = booking;
  if (viewerRole !== 'player' || !venue.isListed) return null;
  const title = `${courtName} is booked at ${venue.name}: ${formatBookingTime(parseInterval(booking))}`;
  return <ShareButton title={title} path={`/venues/${venue.id}`} />;
}

export function BookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const now = useNow();
  const isUpcoming = query.data?.status === 'booked' && new Date(query.data.start) > now;
  return (
    <Screen
      title="Booking"
      parentHref="/me/bookings"
      onRefresh={query.refetch}
      actions={query.data && isUpcoming && renderShareButton(query.data)}
      footer={query.data && renderMainAction(query.data, isUpcoming)}
    >
      <QueryState query={query} skeleton={<CardsSkeleton count={2} heroHeight={200} />}>
        {(booking) => (
          <>
            <BookingSummary booking={booking} />
            {isUpcoming && booking.viewerRole === 'player' && <CancelRow booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
