import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';

export function LiveScreen(): ReactElement {
  return <Screen title="Live">{null}</Screen>;
}
