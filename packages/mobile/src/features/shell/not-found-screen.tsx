import type { ReactElement } from 'react';
import { NotFoundState } from '@/components/error-state';
import { Screen } from '@/components/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Shuttle Adda" parentHref="/">
      <NotFoundState message="This link does not lead to a page." />
    </Screen>
  );
}
