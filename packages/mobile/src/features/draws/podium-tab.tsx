import type { ReactElement } from 'react';
import { combineQueries } from '@/api/query-view';
import type { CategoryPodium, NamedEntry, Tournament } from '@/api/schema';
import { ListGroup } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import type { TagProps } from '@/components/tag';
import { useNamedEntries, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { CategoryTab, type CategoryProps } from './category-tab';
import { usePodium } from './draw-queries';
import { PodiumPlacing } from './podium-placing';
import { PodiumSteps } from './podium-steps';

function renderPlacings(entries: NamedEntry[], tag: TagProps): ReactElement[] {
  return entries.map((entry) => <PodiumPlacing key={entry.id} entry={entry} tag={tag} />);
}

function Placings({
  podium,
  entries,
  isCancelled,
}: {
  podium: CategoryPodium;
  isCancelled: boolean;
  entries: EntriesById;
}): ReactElement {
  const findEntries = (entryIds: (string | null)[]): NamedEntry[] =>
    entryIds.flatMap((entryId) => entries.get(entryId ?? '') ?? []);
  const first = findEntries([podium.championEntryId]);
  const second = findEntries(podium.runnerUpEntryIds);
  const third = findEntries(podium.thirdEntryIds);

  if (!podium.isComplete && third.length === 0) {
    return (
      <StateMessage
        icon="podium"
        title={isCancelled ? 'No places were decided' : 'No places decided yet'}
        message={
          isCancelled
            ? 'The tournament was cancelled before any place was decided.'
            : 'The podium fills in as the semifinals and the final finish.'
        }
      />
    );
  }
  return (
    <>
      <PodiumSteps first={first} second={second} third={third} isComplete={podium.isComplete} />
      {podium.isComplete && first.length === 0 && (
        <Notice text="There is no champion, because neither finalist played the final." />
      )}
      <ListGroup>
        {renderPlacings(first, { text: 'Champion', tone: 'warning', icon: 'trophy' })}
        {renderPlacings(second, { text: 'Runner-up', tone: 'info' })}
        {renderPlacings(third, { text: third.length > 1 ? 'Joint third' : 'Third' })}
      </ListGroup>
    </>
  );
}

function CategoryPodiumView({ tournament, scope }: CategoryProps): ReactElement {
  const query = combineQueries({
    podium: usePodium(scope),
    entries: useNamedEntries(scope.tournamentId),
  });
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardsSkeleton count={1} heroHeight={230} />}>
        {(data) => <Placings {...data} isCancelled={tournament.status === 'cancelled'} />}
      </QueryState>
    </ScrollBody>
  );
}

export function PodiumTab({ tournament }: { tournament: Tournament }): ReactElement {
  return (
    <CategoryTab tournament={tournament}>
      {(props) => <CategoryPodiumView {...props} />}
    </CategoryTab>
  );
}
