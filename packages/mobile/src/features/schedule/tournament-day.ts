import {
  hasTournamentEnded,
  indexById,
  isMatchResolved,
  isMatchWaiting,
  ROUNDS,
} from '@shuttle-adda/domain';
import { useCallback } from 'react';
import { combineQueries, type QueryView } from '@/api/query-view';
import type { Match, QueuedMatch, Schedule, Tournament } from '@/api/schema';
import { useMatches } from '@/features/tournaments/match-queries';
import { useNamedEntries, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { useTournament } from '@/features/tournaments/tournament-queries';
import { useSchedule } from './schedule-queries';

/** A match without the fields that a rally changes. */
export type Fixture = Omit<Match, 'games' | 'servingSide' | 'version'>;

/** A rally changes none of this, so it re-renders only what calls `useScoredMatch` for its match. */
export interface TournamentDay {
  tournament: Tournament;
  fixtures: Fixture[];
  entries: EntriesById;
  schedule: Schedule;
}

export interface WaitingMatch {
  fixture: Fixture;
  /** Undefined past the end of the server's queue, and after the tournament has ended. */
  queued: QueuedMatch | undefined;
}

function selectFixtures(matches: Match[]): Fixture[] {
  return matches.map(({ games, servingSide, version, ...fixture }) => fixture);
}

export function useTournamentDay(
  tournamentId: string,
  audience?: 'guest',
): QueryView<TournamentDay> {
  return combineQueries({
    tournament: useTournament(tournamentId),
    fixtures: useMatches(tournamentId, selectFixtures),
    entries: useNamedEntries(tournamentId, audience),
    schedule: useSchedule(tournamentId),
  });
}

export function useScoredMatch(
  tournamentId: string,
  matchId: string | undefined,
): Match | undefined {
  const selectMatch = useCallback(
    (matches: Match[]) => matches.find(({ id }) => id === matchId),
    [matchId],
  );
  return useMatches(tournamentId, selectMatch).data;
}

/** In the expected order of play. */
export function listWaitingMatches({
  tournament,
  fixtures,
  schedule,
}: TournamentDay): WaitingMatch[] {
  const unqueuedById = indexById(fixtures.filter(isMatchWaiting));
  const queue = hasTournamentEnded(tournament.status) ? [] : schedule.queue;
  const queuedMatches = queue.flatMap((queued) => {
    const fixture = unqueuedById.get(queued.matchId);
    unqueuedById.delete(queued.matchId);
    return fixture ? { fixture, queued } : [];
  });
  const laterFixtures = [...unqueuedById.values()].sort(
    (first, second) => ROUNDS.indexOf(second.round) - ROUNDS.indexOf(first.round),
  );
  return [...queuedMatches, ...laterFixtures.map((fixture) => ({ fixture, queued: undefined }))];
}

/** The waiting matches that a hall can announce: both sides are known, and nothing holds them. */
export function listAnnouncedMatches(day: TournamentDay): WaitingMatch[] {
  return listWaitingMatches(day).filter(
    ({ fixture, queued }) => fixture.entryA && fixture.entryB && queued && !queued.isHeld,
  );
}

/** Latest first. */
export function listResults({ fixtures }: TournamentDay): Fixture[] {
  const getFinishTime = ({ finishedAt }: Fixture): number =>
    finishedAt ? Date.parse(finishedAt) : 0;
  return fixtures
    .filter(isMatchResolved)
    .sort((first, second) => getFinishTime(second) - getFinishTime(first));
}
