import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTournamentScreen } from '@/features/wizard/wizard-screen';

export default function EditTournamentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTournamentScreen id={id} />;
}
