import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditVenueScreen } from '@/features/venues/venue-form-screens';

export default function EditVenueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditVenueScreen venueId={id} />;
}
