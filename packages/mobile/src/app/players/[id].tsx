import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerScreen } from '@/features/players/player-screen';

export default function PlayerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen id={id} />;
}
