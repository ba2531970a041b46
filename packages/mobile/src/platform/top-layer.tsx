import type { ReactNode } from 'react';

/** Draws above open sheets. On a phone, being the root's last child is enough. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
