import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser keeps the focused field and the footer in view by itself.

export function KeyboardAwareScrollView({
  bottomOffset,
  ...props
}: ScrollViewProps & { bottomOffset?: number }): ReactElement {
  // A keyboard user must be able to scroll a page that has no control.
  return <ScrollView tabIndex={0} {...props} />;
}

export function KeyboardStickyView({ children }: { children: ReactNode }): ReactNode {
  return children;
}
