import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingScreen } from '@/features/bookings/booking-screen';

export default function BookingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen bookingId={id} />;
}
