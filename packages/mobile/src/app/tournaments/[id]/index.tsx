import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TournamentScreen } from '@/features/tournaments/tournament-screen';

export default function TournamentRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <TournamentScreen id={id} tab={tab} />;
}
