import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';

export function MeScreen(): ReactElement {
  return <Screen title="Me">{null}</Screen>;
}
