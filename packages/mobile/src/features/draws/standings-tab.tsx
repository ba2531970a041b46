import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { combineQueries } from '@/api/query-view';
import type { Tournament } from '@/api/schema';
import { List } from '@/components/list';
import { StateMessage } from '@/components/state-message';
import { useNamedEntries } from '@/features/tournaments/named-entry-queries';
import { BodyQueryState } from './body-query-state';
import { CategoryTab, type CategoryProps } from './category-tab';
import { useDraw, useStandings } from './draw-queries';
import { StandingsCard } from './standings-card';

function CategoryStandingsView({ scope }: CategoryProps): ReactNode {
  const query = combineQueries({
    standings: useStandings(scope),
    draw: useDraw(scope),
    entries: useNamedEntries(scope.tournamentId),
  });
  return (
    <BodyQueryState query={query}>
      {({ standings, draw, entries }) => (
        <List
          items={standings.pools.filter((table) => table.rows.length > 0)}
          getKey={(table) => String(table.poolIndex)}
          renderItem={(table) => <StandingsCard table={table} draw={draw} entries={entries} />}
          onRefresh={query.refetch}
          empty={
            <StateMessage
              icon="bracket"
              title="Knockout only"
              message="This category has no pools. Its results are in the bracket."
              action={{
                title: 'See the bracket',
                onPress: () => router.setParams({ tab: 'draw' }),
              }}
            />
          }
        />
      )}
    </BodyQueryState>
  );
}

export function StandingsTab({ tournament }: { tournament: Tournament }): ReactElement {
  return (
    <CategoryTab tournament={tournament}>
      {(props) => <CategoryStandingsView {...props} />}
    </CategoryTab>
  );
}
