import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';

export function DeskSummary(_props: { tournament: Tournament }): ReactElement | null {
  return null;
}
