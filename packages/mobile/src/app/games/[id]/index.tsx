import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GameScreen } from '@/features/games/game-screen';

export default function GameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GameScreen id={id} />;
}
