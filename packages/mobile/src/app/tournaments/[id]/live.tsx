import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LiveScoresScreen } from '@/features/live/live-scores-screen';

export default function LiveScoresRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LiveScoresScreen tournamentId={id} />;
}
