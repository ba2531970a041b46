import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditGameScreen } from '@/features/games/edit-game-screen';

export default function EditGameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditGameScreen id={id} />;
}
