import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CorrectResultScreen } from '@/features/matches/correct-result-screen';

export default function CorrectResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectResultScreen key={id} matchId={id} />;
}
