import { getIntervalMinutes } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema';
import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { formatBookingTime, parseInterval } from './booking-labels';
import { useBooking, useCancelBooking } from './booking-queries';
import { BookingSummary } from './booking-summary';

function CancelButton({ booking }: { booking: Booking }): ReactElement {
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
    <>
      <Button
        variant="danger"
        title="Cancel booking"
        isLoading={cancelBooking.isPending}
        onPress={confirmCancellation}
      />
      <Text variant="caption" color="textSecondary" align="center">
        You can cancel until the booking starts.
      </Text>
    </>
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

export function BookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const now = useNow();
  const isUpcoming = query.data?.status === 'booked' && new Date(query.data.start) > now;
  return (
    <Screen
      title="Booking"
      parentHref="/me/bookings"
      onRefresh={query.refetch}
      footer={query.data && renderMainAction(query.data, isUpcoming)}
    >
      <QueryState query={query} skeleton={<CardsSkeleton count={2} heroHeight={200} />}>
        {(booking) => (
          <>
            <BookingSummary booking={booking} />
            {isUpcoming && booking.viewerRole === 'player' && <CancelButton booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
