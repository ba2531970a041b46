import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type { LiveEvent, Match, PlayerTournament } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import {
  refetchFromNow,
  useLiveEvents,
  useRefetchOnConnect,
} from '@/features/live-updates/live-subscriptions';

const NEXT_MATCHES_KEY = ['next-matches'];
/** Finds a tournament that has no socket yet: an entry approved at the desk, or a new day. */
const POLL_INTERVAL_MS = 60_000;

/** The user's current tournaments, each with their next match. `CallBanner` keeps it current. */
export function useNextMatches(): UseQueryResult<PlayerTournament[]> {
  return useQuery({
    queryKey: NEXT_MATCHES_KEY,
    queryFn: () => getResponseBody(api.GET('/me/next-matches')),
    enabled: useIsSignedIn(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** The first rally of a called match does not change the schedule. */
function hasOwnCallStarted(match: Match): boolean {
  const tournaments = queryClient.getQueryData<PlayerTournament[]>(NEXT_MATCHES_KEY) ?? [];
  return (
    match.status !== 'scheduled' &&
    tournaments.some(({ nextMatch }) => nextMatch?.id === match.id && nextMatch.state === 'called')
  );
}

function applyNextMatchEvent(event: LiveEvent): void {
  const isRelevant =
    event.type === 'match.updated'
      ? hasOwnCallStarted(event.record)
      : ['schedule.updated', 'tournament.updated'].includes(event.type);
  if (isRelevant) void refetchFromNow(NEXT_MATCHES_KEY);
}

/** Refetches the next matches on the tournament's events, and after a gap in its connection. */
export function useNextMatchUpdates(tournamentId: string): void {
  useLiveEvents(tournamentId, applyNextMatchEvent);
  useRefetchOnConnect(tournamentId, NEXT_MATCHES_KEY);
}
