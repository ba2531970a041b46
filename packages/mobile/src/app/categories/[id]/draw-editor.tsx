import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DrawEditorScreen } from '@/features/draws/editor/draw-editor-screen';

export default function DrawEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DrawEditorScreen categoryId={id} />;
}
