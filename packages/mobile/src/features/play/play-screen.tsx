import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';

export function PlayScreen(): ReactElement {
  return <Screen title="Play">{null}</Screen>;
}
