import type { ReactNode } from 'react';

export interface SheetScrollerProps {
  /** The size of `children`, without the headers. */
  contentWidth: number;
  contentHeight: number;
  initialOffsetY: number;
  /** Stays at the top. */
  columnHeaders: ReactNode;
  /** Stays at the left. */
  rowHeaders: ReactNode;
  children: ReactNode;
}
