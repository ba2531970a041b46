import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

// react-native-web gives a Modal the z-index 9999.
const LAYER_STYLE = { position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 } as const;

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(<div style={LAYER_STYLE}>{children}</div>, document.body);
}
