import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookCourtScreen } from '@/features/bookings/book-court-screen';

export default function VenueRoute(): ReactElement {
  const { id, distanceKm } = useLocalSearchParams<{ id: string; distanceKm?: string }>();
  return <BookCourtScreen venueId={id} distanceKm={Number(distanceKm)} />;
}
