import { indexById } from '@shuttle-adda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type { LiveEvent, Match } from '@/api/schema';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
  waitForFetches,
} from '@/features/live-updates/live-subscriptions';

function getMatchesKey(tournamentId: string): string[] {
  return [...getTournamentKey(tournamentId), 'matches'];
}

/** Events and responses can overtake each other, so the higher version of a match wins. */
function keepNewerMatches(matches: Match[], candidates: Match[]): Match[] {
  const candidatesById = indexById(candidates);
  return matches.map((match) => {
    const candidate = candidatesById.get(match.id);
    return candidate && candidate.version > match.version ? candidate : match;
  });
}

async function fetchMatches(tournamentId: string): Promise<Match[]> {
  const matches = await getResponseBody(
    api.GET('/tournaments/{id}/matches', { params: { path: { id: tournamentId } } }),
  );
  return keepNewerMatches(
    matches,
    queryClient.getQueryData<Match[]>(getMatchesKey(tournamentId)) ?? [],
  );
}

async function cacheMatch(match: Match): Promise<void> {
  const queryKey = getMatchesKey(match.tournamentId);
  // A rally often arrives during the first fetch, and must not cost a second one.
  if (!queryClient.getQueryData(queryKey)) await waitForFetches(queryKey);
  const matches = queryClient.getQueryData<Match[]>(queryKey);
  if (matches?.some(({ id }) => id === match.id)) {
    queryClient.setQueryData(queryKey, keepNewerMatches(matches, [match]));
  } else {
    await refetchFromNow(queryKey);
  }
}

function applyMatchEvent(event: LiveEvent, tournamentId: string): void {
  if (event.type === 'match.updated') void cacheMatch(event.record);
  if (event.type === 'draw.updated') void refetchFromNow(getMatchesKey(tournamentId));
}

/**
 * A tournament's matches, kept current by live events. An unchanged match keeps its identity; pass
 * a stable `select` to re-render only when that selection changes.
 */
export function useMatches<Selection = Match[]>(
  tournamentId: string,
  select?: (matches: Match[]) => Selection,
): UseQueryResult<Selection> {
  useLiveEvents(tournamentId, applyMatchEvent);
  return useQuery({
    queryKey: getMatchesKey(tournamentId),
    queryFn: () => fetchMatches(tournamentId),
    select,
  });
}
