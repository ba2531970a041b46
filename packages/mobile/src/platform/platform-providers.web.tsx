import type { ReactNode } from 'react';

/** The web's sheets and keyboard handling need no provider. */
export function PlatformProviders({ children }: { children: ReactNode }): ReactNode {
  return children;
}
