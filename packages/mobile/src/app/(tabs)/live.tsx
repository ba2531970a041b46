import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LiveScreen } from '@/features/live/live-screen';

export default function LiveRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId?: string }>();
  return <LiveScreen tournamentId={tournamentId} />;
}
