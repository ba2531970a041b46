import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/features/draws/history-screen';

export default function HistoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HistoryScreen categoryId={id} />;
}
