import { indexById } from '@shuttle-adda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type { LiveEvent, Match } from '@/api/schema';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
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

function applyMatchEvent(event: LiveEvent, tournamentId: string): void {
  const queryKey = getMatchesKey(tournamentId);
  if (event.type === 'match.updated') {
    const matches = queryClient.getQueryData<Match[]>(queryKey);
    if (matches?.some((match) => match.id === event.record.id)) {
      queryClient.setQueryData(queryKey, keepNewerMatches(matches, [event.record]));
    } else {
      void refetchFromNow(queryKey);
    }
  } else if (event.type === 'draw.updated') {
    void refetchFromNow(queryKey);
  }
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
