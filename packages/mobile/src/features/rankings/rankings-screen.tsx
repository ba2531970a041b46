import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';

export function RankingsScreen(): ReactElement {
  return <Screen title="Rankings">{null}</Screen>;
}
