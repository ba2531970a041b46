import { indexById } from '@shuttle-adda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, guestApi, getResponseBody } from '@/api/client';
import type { LiveEvent, NamedEntry } from '@/api/schema';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
} from '@/features/live-updates/live-subscriptions';

export type EntriesById = Map<string, NamedEntry>;

function getNamedEntriesKey(tournamentId: string): string[] {
  return [...getTournamentKey(tournamentId), 'named-entries'];
}

function applyEntryEvent({ type }: LiveEvent, tournamentId: string): void {
  if (type === 'tournament.updated') void refetchFromNow(getNamedEntriesKey(tournamentId));
}

/** Resolves the entry ids in matches and draws. A public display passes the `guest` audience. */
export function useNamedEntries(
  tournamentId: string,
  audience: 'viewer' | 'guest' = 'viewer',
): UseQueryResult<EntriesById> {
  useLiveEvents(tournamentId, applyEntryEvent);
  const client = audience === 'guest' ? guestApi : api;
  return useQuery({
    queryKey: [...getNamedEntriesKey(tournamentId), audience],
    queryFn: () =>
      getResponseBody(
        client.GET('/tournaments/{id}/entries', { params: { path: { id: tournamentId } } }),
      ),
    select: indexById<NamedEntry>,
  });
}

/** The entry's players, with the viewer as "You". */
export function formatEntryName(entry: NamedEntry | undefined, fallback = 'To be decided'): string {
  return (
    entry?.players.map((player) => (player.isViewer ? 'You' : player.name)).join(' / ') ?? fallback
  );
}
