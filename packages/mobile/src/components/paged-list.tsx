import type { ReactElement } from 'react';
import { isAccessRefusal } from '@/api/errors';
import type { PagedQuery } from '@/api/paging';
import { Button } from './button';
import { List, type ListProps } from './list';
import { QueryState } from './query-state';
import { CardsSkeleton } from './skeleton';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQuery<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
}

/** A `List` that loads its pages while scrolling, with the loading, error and empty states. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  footer,
  onRefresh = query.refetch,
  ...props
}: PagedListProps<Item>): ReactElement {
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const nextPageFooter = query.isFetchNextPageError ? (
    <Button variant="tonal" title="Load more" onPress={loadNextPage} />
  ) : (
    <CardsSkeleton count={1} label="Loading more" />
  );
  return (
    <List
      items={isAccessRefusal(query.error) ? [] : (query.data ?? [])}
      empty={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      footer={query.hasNextPage && !query.isPaused ? nextPageFooter : footer}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onRefresh={onRefresh}
      {...props}
    />
  );
}
