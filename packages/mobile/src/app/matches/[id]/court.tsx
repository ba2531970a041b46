import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtModeScreen } from '@/features/court-mode/court-mode-screen';

export default function CourtModeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourtModeScreen key={id} matchId={id} />;
}
