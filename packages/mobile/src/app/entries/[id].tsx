import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryScreen } from '@/features/entries/entry-screen';

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryScreen entryId={id} />;
}
