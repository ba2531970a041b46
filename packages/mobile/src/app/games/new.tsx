import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewGameScreen } from '@/features/games/new-game-screen';

export default function NewGameRoute(): ReactElement {
  const params = useLocalSearchParams<{
    venueId?: string;
    startsAt?: string;
    durationMin?: string;
  }>();
  return <NewGameScreen {...params} />;
}
