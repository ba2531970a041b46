import type { ReactElement } from 'react';

export function CallBanner(): ReactElement | null {
  return null;
}
