import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddBookingScreen } from '@/features/venue-desk/add-booking/add-booking-screen';

export default function AddBookingRoute(): ReactElement {
  const { id, at, courtId } = useLocalSearchParams<{ id: string; at?: string; courtId?: string }>();
  return <AddBookingScreen venueId={id} at={at} courtId={courtId} />;
}
