import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';

export function DeskPaymentsTab(_props: { tournament: Tournament }): ReactElement | null {
  return null;
}
