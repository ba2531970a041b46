import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScanScreen } from '@/features/desk/scan/scan-screen';

export default function ScanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScanScreen tournamentId={id} />;
}
