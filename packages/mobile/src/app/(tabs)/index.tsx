import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayScreen } from '@/features/play/play-screen';

export default function PlayRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <PlayScreen tab={tab === 'courts' ? 'courts' : 'games'} />;
}
