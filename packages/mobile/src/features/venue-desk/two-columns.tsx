import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/layout';
import { useIsWide } from '@/theme';

/** Puts `aside` beside the children in a wide window, and below them on a phone. */
export function TwoColumns({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactElement {
  const isWide = useIsWide();
  const Container = isWide ? Row : Column;
  return (
    <Container gap={isWide ? 'lg' : 'md'} align="stretch">
      <Column isFlexible={isWide}>{children}</Column>
      <Column isFlexible={isWide}>{aside}</Column>
    </Container>
  );
}
