import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeskScreen } from '@/features/desk/desk-screen';

export default function DeskRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <DeskScreen id={id} tab={tab} />;
}
