import type { ReactElement, ReactNode } from 'react';
import { hasUsableData, type QueryView } from '@/api/query-view';
import { MissingDataState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';

/** `QueryState` for content that scrolls by itself: only the other states get the page padding. */
export function BodyQueryState<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: {
  query: QueryView<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (hasUsableData(query)) return children(query.data);
  return (
    <ScrollBody>
      <MissingDataState query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
