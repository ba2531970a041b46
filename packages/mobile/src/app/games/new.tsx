import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CopyGameScreen } from '@/features/games/copy-game-screen';
import { NewGameScreen } from '@/features/games/new-game-screen';

export default function NewGameRoute(): ReactElement {
  const { copyOf, ...preset } = useLocalSearchParams<{
    copyOf?: string;
    venueId?: string;
    startsAt?: string;
    durationMin?: string;
  }>();
  return copyOf ? <CopyGameScreen id={copyOf} /> : <NewGameScreen {...preset} />;
}
