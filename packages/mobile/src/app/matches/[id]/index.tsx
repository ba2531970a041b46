import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchScreen } from '@/features/matches/match-screen';

export default function MatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchScreen key={id} matchId={id} />;
}
