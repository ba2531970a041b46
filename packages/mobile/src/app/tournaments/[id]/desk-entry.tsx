import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeskEntryScreen } from '@/features/desk/desk-entry/desk-entry-screen';

export default function DeskEntryRoute(): ReactElement {
  const { id, categoryId } = useLocalSearchParams<{ id: string; categoryId?: string }>();
  return <DeskEntryScreen tournamentId={id} categoryId={categoryId} />;
}
