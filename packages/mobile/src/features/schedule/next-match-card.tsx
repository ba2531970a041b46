import type { ReactElement } from 'react';

export function NextMatchCard(_props: { tournamentId?: string }): ReactElement | null {
  return null;
}
