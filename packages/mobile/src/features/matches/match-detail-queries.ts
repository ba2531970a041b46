import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { combineQueries, type QueryView } from '@/api/query-view';
import type { CorrectionInput, Match, Tournament } from '@/api/schema';
import { useMatches } from '@/features/tournaments/match-queries';
import { useNamedEntries, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { tournamentKeys, useTournament } from '@/features/tournaments/tournament-queries';

export interface MatchDetail {
  match: Match;
  tournament: Tournament;
  entries: EntriesById;
}

function findCachedTournamentId(matchId: string): string | undefined {
  const matchLists = queryClient.getQueriesData<Match[]>({
    queryKey: tournamentKeys.all,
    predicate: ({ queryKey }) => queryKey.at(-1) === 'matches',
  });
  return matchLists.flatMap(([, matches]) => matches ?? []).find(({ id }) => id === matchId)
    ?.tournamentId;
}

/** Needs a request only after a deep link, since a screen that lists the match has cached it. */
export function useMatchTournamentId(matchId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['matches', matchId, 'tournament-id'],
    queryFn: async () => {
      const match = await getResponseBody(
        api.GET('/matches/{id}', { params: { path: { id: matchId } } }),
      );
      return match.tournamentId;
    },
    initialData: () => findCachedTournamentId(matchId),
    staleTime: Infinity,
  });
}

/** `match` is null if a draw edit has removed it. */
export function useMatchDetail(
  tournamentId: string,
  matchId: string,
): QueryView<Omit<MatchDetail, 'match'> & { match: Match | null }> {
  const selectMatch = useCallback(
    (matches: Match[]) => matches.find(({ id }) => id === matchId) ?? null,
    [matchId],
  );
  return combineQueries({
    match: useMatches(tournamentId, selectMatch),
    tournament: useTournament(tournamentId),
    entries: useNamedEntries(tournamentId),
  });
}

export function useCorrectResult(match: Match): UseMutationResult<Match, Error, CorrectionInput> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(
        api.POST('/matches/{id}/corrections', { params: { path: { id: match.id } }, body }),
      ),
    meta: { invalidates: [tournamentKeys.scope(match.tournamentId)], showsOwnError: true },
  });
}
