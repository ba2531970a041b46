import { hasTournamentEnded, isMatchOnCourt } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Chip, ChipRow } from '@/components/chip';
import { SearchField } from '@/components/form/search-field';
import { List } from '@/components/list';
import { SegmentedControl } from '@/components/segmented-control';
import { StateMessage } from '@/components/state-message';
import { Text } from '@/components/text';
import { DayState } from './day-state';
import { MatchCard } from './match-card';
import { formatEstimate } from './match-labels';
import { NextMatchCard } from './next-match-card';
import { createMatchPredicate, listScopes, type ScheduleFilter } from './schedule-filters';
import {
  listResults,
  listWaitingMatches,
  type Fixture,
  type TournamentDay,
  type WaitingMatch,
} from './tournament-day';

const PERIODS = [
  { value: 'upcoming', label: 'Order of play' },
  { value: 'results', label: 'Results' },
] as const;
type Period = (typeof PERIODS)[number]['value'];

const EMPTY_MESSAGES = {
  upcoming: { title: 'No matches left to play', message: 'The scores are under Results.' },
  results: { title: 'No results yet', message: 'Each result appears here once it is confirmed.' },
  undrawn: {
    title: 'No schedule yet',
    message: 'The order of play appears once the organiser makes the draw.',
  },
  ended: { title: 'No results', message: 'The tournament ended before any match was played.' },
};

const NO_FILTER: ScheduleFilter = { scopeId: 'all', searchText: '' };

function listMatches(day: TournamentDay, period: Period): WaitingMatch[] {
  const toItem = (fixture: Fixture): WaitingMatch => ({ fixture, queued: undefined });
  if (period === 'results') return listResults(day).map(toItem);
  return [...day.fixtures.filter(isMatchOnCourt).map(toItem), ...listWaitingMatches(day)];
}

function MatchList({
  day,
  onRefresh,
}: {
  day: TournamentDay;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { tournament, entries, schedule } = day;
  const hasEnded = hasTournamentEnded(tournament.status);
  const [chosenPeriod, setChosenPeriod] = useState<Period>('upcoming');
  const [filter, setFilter] = useState(NO_FILTER);
  const period = hasEnded ? 'results' : chosenPeriod;
  const scopes = listScopes(day);
  const matches = listMatches(day, period);
  const isIncluded = createMatchPredicate(filter, entries);

  return (
    <List
      items={matches.filter(({ fixture }) => isIncluded(fixture))}
      getKey={({ fixture }) => fixture.id}
      renderItem={({ fixture, queued }) => (
        <MatchCard tournament={tournament} matchId={fixture.id} entries={entries} queued={queued} />
      )}
      onRefresh={onRefresh}
      header={
        <>
          <NextMatchCard tournamentId={tournament.id} />
          {!hasEnded && (
            <SegmentedControl options={PERIODS} value={period} onChange={setChosenPeriod} />
          )}
          <SearchField
            label="Find a player’s matches"
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
          {scopes.length > 1 && (
            <ChipRow>
              {scopes.map(({ id, name }) => (
                <Chip
                  key={id}
                  title={name}
                  isSelected={id === filter.scopeId}
                  onPress={() => setFilter({ ...filter, scopeId: id })}
                />
              ))}
            </ChipRow>
          )}
          {period === 'upcoming' && schedule.estimatedEndAt !== null && (
            <Text variant="caption" color="textSecondary">
              Expected finish: {formatEstimate(schedule.estimatedEndAt)}. Times move with the pace
              of play, so stay close.
            </Text>
          )}
        </>
      }
      empty={
        matches.length > 0 ? (
          <StateMessage
            icon="search"
            title="No matches for these filters"
            message="Check the spelling of the name, or show every match."
            action={{ title: 'Clear filters', onPress: () => setFilter(NO_FILTER) }}
          />
        ) : (
          <StateMessage icon="calendar" {...EMPTY_MESSAGES[hasEnded ? 'ended' : period]} />
        )
      }
    />
  );
}

export function ScheduleTab({ tournament }: { tournament: Tournament }): ReactElement {
  return (
    <DayState
      tournament={tournament}
      empty={
        <StateMessage
          icon="calendar"
          {...EMPTY_MESSAGES[hasTournamentEnded(tournament.status) ? 'ended' : 'undrawn']}
        />
      }
    >
      {(day, refetch) => <MatchList day={day} onRefresh={refetch} />}
    </DayState>
  );
}
