import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DisplayScreen } from '@/features/live/display/display-screen';

export default function DisplayRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DisplayScreen tournamentId={id} />;
}
