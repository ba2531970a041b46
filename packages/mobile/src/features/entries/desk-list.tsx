import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { List, type ListProps } from '@/components/list';
import { QueryState } from '@/components/query-state';

interface DeskListProps extends Pick<ListProps<DeskEntry>, 'items' | 'renderItem' | 'header'> {
  query: UseQueryResult<DeskEntry[]>;
  empty: ReactElement;
}

/** Some of the desk's entries, with the loading and error states of the whole list. */
export function DeskList({ query, empty, header, ...props }: DeskListProps): ReactElement {
  return (
    <List
      getKey={(entry) => entry.id}
      header={query.data && header}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      onRefresh={query.refetch}
      {...props}
    />
  );
}
