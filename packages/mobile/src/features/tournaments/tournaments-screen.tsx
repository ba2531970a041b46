import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StateMessage } from '@/components/state-message';
import { FilterBar } from './filter-bar';
import { LiveTournamentCard } from './live-tournament-card';
import { openWizard } from './open-wizard';
import { TournamentCard } from './tournament-card';
import { useTournaments, type TournamentFilter } from './tournament-queries';

// The rest are on the Live tab.
const MAX_LIVE_CARD_COUNT = 2;

export function TournamentsScreen(): ReactElement {
  const [filter, setFilter] = useState<TournamentFilter>({});
  const isFinished = filter.phase === 'finished';
  const tournamentsQuery = useTournaments({ ...filter, phase: filter.phase ?? 'upcoming' });
  const liveQuery = useTournaments({ ...filter, phase: 'live' });
  const liveTournaments = isFinished ? [] : (liveQuery.data?.slice(0, MAX_LIVE_CARD_COUNT) ?? []);
  const hasFilter = Object.values(filter).some((value) => value !== undefined);

  const header = (
    <>
      {liveTournaments.map((tournament) => (
        <LiveTournamentCard key={tournament.id} tournament={tournament} />
      ))}
      {Boolean(tournamentsQuery.data?.length) && (
        <Section title={isFinished ? 'Finished' : 'Coming up'} />
      )}
    </>
  );
  const empty = hasFilter ? (
    <StateMessage
      icon="filter"
      title="No matches for these filters"
      message="Try other dates, or a wider fee range."
      action={{ title: 'Clear filters', onPress: () => setFilter({}) }}
    />
  ) : (
    <StateMessage
      icon="trophy"
      title="No tournaments coming up"
      message="Run your own, with entries, draws and live scores in one place."
      action={{ title: 'Create a tournament', onPress: openWizard }}
    />
  );

  return (
    <Screen
      title="Tournaments"
      isScrollable={false}
      actions={
        <Button
          variant="outline"
          icon="add"
          title="Create"
          label="Create tournament"
          isCompact
          onPress={openWizard}
        />
      }
      toolbar={<FilterBar filter={filter} onChange={setFilter} />}
    >
      <PagedList
        query={tournamentsQuery}
        getKey={(tournament) => tournament.id}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        header={header}
        empty={empty}
        footer={
          isFinished || hasFilter || !tournamentsQuery.data ? null : (
            <Button
              variant="text"
              icon="history"
              title="See finished tournaments"
              onPress={() => setFilter({ phase: 'finished' })}
            />
          )
        }
        onRefresh={() => Promise.all([tournamentsQuery.refetch(), liveQuery.refetch()])}
      />
    </Screen>
  );
}
