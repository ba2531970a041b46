import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VenueDeskScreen } from '@/features/venue-desk/venue-desk-screen';

export default function VenueDeskRoute(): ReactElement {
  const { id, tab, at } = useLocalSearchParams<{ id: string; tab?: string; at?: string }>();
  return <VenueDeskScreen venueId={id} tab={tab} at={at} />;
}
