import type { ReactElement } from 'react';

export function ScoringSync(): ReactElement | null {
  return null;
}
