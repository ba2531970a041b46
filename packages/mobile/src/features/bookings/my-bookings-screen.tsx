import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/paged-list';
import { PeriodListScreen, type Period } from '@/components/period-list-screen';
import { StateMessage } from '@/components/state-message';
import { BookingCard } from './booking-card';
import { useOwnBookings } from './booking-queries';

const EMPTY_MESSAGES = {
  upcoming: {
    title: 'No upcoming bookings',
    message: 'Find a court under Play, and pay at the venue.',
  },
  past: { title: 'No past bookings', message: 'Completed and cancelled bookings appear here.' },
};

function BookingList({ period }: { period: Period }): ReactElement {
  return (
    <PagedList
      query={useOwnBookings(period)}
      getKey={(booking) => booking.id}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={
        <StateMessage
          icon="calendarCheck"
          {...EMPTY_MESSAGES[period]}
          action={{ title: 'Find a court', onPress: () => router.dismissTo('/?tab=courts') }}
        />
      }
    />
  );
}

export function MyBookingsScreen(): ReactElement {
  return (
    <PeriodListScreen
      title="My bookings"
      signInMessage="Sign in to see the courts that you have booked."
    >
      {(period) => <BookingList period={period} />}
    </PeriodListScreen>
  );
}
