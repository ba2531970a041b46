import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { List } from '@/components/list';
import { QueryState } from '@/components/query-state';
import { useIsWide } from '@/theme';

interface DeskListProps {
  query: UseQueryResult<DeskEntry[]>;
  items: DeskEntry[];
  renderItem: (entry: DeskEntry) => ReactElement;
  header?: ReactElement | null;
  empty: ReactElement;
}

/** Some of the desk's entries, with the states of the whole list. A wide window gets two columns. */
export function DeskList({ query, items, renderItem, header, empty }: DeskListProps): ReactElement {
  const columnCount = useIsWide() ? 2 : 1;

  function renderRow(_firstEntry: DeskEntry, rowIndex: number): ReactElement {
    return (
      <Row gap="md" align="flex-start">
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const entry = items[rowIndex * columnCount + columnIndex];
          return (
            <Column key={columnIndex} isFlexible>
              {entry && renderItem(entry)}
            </Column>
          );
        })}
      </Row>
    );
  }

  return (
    <List
      items={items.filter((_entry, index) => index % columnCount === 0)}
      getKey={(entry) => entry.id}
      renderItem={renderRow}
      header={query.data && header}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      onRefresh={query.refetch}
    />
  );
}
