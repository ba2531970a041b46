import { getMatchEntryIds, hasTournamentEnded, isMatchOnCourt } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Chip, ChipRow } from '@/components/chip';
import { List } from '@/components/list';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { StateMessage } from '@/components/state-message';
import { DayState } from './day-state';
import { MatchCard } from './match-card';
import { formatEstimate } from './match-labels';
import { NextMatchCard } from './next-match-card';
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
};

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
  const [period, setPeriod] = useState<Period>(hasEnded ? 'results' : 'upcoming');
  const [filterId, setFilterId] = useState('all');

  const isMine = (fixture: Fixture): boolean =>
    getMatchEntryIds(fixture).some((entryId) => entries.get(entryId)?.isMine);
  const isIncluded = ({ fixture }: WaitingMatch): boolean =>
    filterId === 'mine' ? isMine(fixture) : ['all', fixture.categoryId].includes(filterId);
  const drawnCategories = tournament.categories.filter((category) => category.isDrawn);
  const filters = [
    { id: 'all', name: 'All' },
    ...(day.fixtures.some(isMine) ? [{ id: 'mine', name: 'My matches' }] : []),
    ...(drawnCategories.length > 1 ? drawnCategories : []),
  ];

  return (
    <List
      items={listMatches(day, period).filter(isIncluded)}
      getKey={({ fixture }) => fixture.id}
      renderItem={({ fixture, queued }) => (
        <MatchCard tournament={tournament} matchId={fixture.id} entries={entries} queued={queued} />
      )}
      onRefresh={onRefresh}
      header={
        <>
          <NextMatchCard tournamentId={tournament.id} />
          {filters.length > 1 && (
            <ChipRow>
              {filters.map(({ id, name }) => (
                <Chip
                  key={id}
                  title={name}
                  isSelected={id === filterId}
                  onPress={() => setFilterId(id)}
                />
              ))}
            </ChipRow>
          )}
          <SegmentedControl options={PERIODS} value={period} onChange={setPeriod} />
          {period === 'upcoming' && !hasEnded && schedule.estimatedEndAt !== null && (
            <Notice
              icon="clock"
              text={`Expected finish: ${formatEstimate(schedule.estimatedEndAt)}. Times move with the pace of play, so stay close.`}
            />
          )}
        </>
      }
      empty={<StateMessage icon="calendar" {...EMPTY_MESSAGES[period]} />}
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
          title="No schedule yet"
          message="The order of play appears once the organiser makes the draw."
        />
      }
    >
      {(day, refetch) => <MatchList day={day} onRefresh={refetch} />}
    </DayState>
  );
}
