import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EnterScreen } from '@/features/entries/enter-screen';

export default function EnterRoute(): ReactElement {
  const { id, categoryId } = useLocalSearchParams<{ id: string; categoryId?: string }>();
  return <EnterScreen tournamentId={id} categoryId={categoryId} />;
}
