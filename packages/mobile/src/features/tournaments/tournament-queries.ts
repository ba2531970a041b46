import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type {
  LiveEvent,
  operations,
  Tournament,
  TournamentInput,
  TournamentSummary,
} from '@/api/schema';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
} from '@/features/live-updates/live-subscriptions';

export type TournamentFilter = NonNullable<operations['listTournaments']['parameters']['query']>;

export const tournamentKeys = {
  all: ['tournaments'],
  lists: ['tournaments', 'list'],
  list: (filter: TournamentFilter) => [...tournamentKeys.lists, filter],
  organised: ['tournaments', 'list', 'organised'],
  /** Everything that is cached about one tournament. */
  scope: getTournamentKey,
  detail: (id: string) => [...getTournamentKey(id), 'detail'],
};

export function useTournaments(
  filter: TournamentFilter,
  refetchInterval?: number,
): PagedQuery<TournamentSummary> {
  return usePagedQuery({
    queryKey: tournamentKeys.list(filter),
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/tournaments', { params: { query: { ...filter, cursor } } })),
    refetchInterval,
  });
}

export function useOrganisedTournaments(): PagedQuery<TournamentSummary> {
  return usePagedQuery({
    queryKey: tournamentKeys.organised,
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/me/tournaments', { params: { query: { cursor } } })),
  });
}

function applyTournamentEvent({ type }: LiveEvent, tournamentId: string): void {
  if (type === 'tournament.updated' || type === 'draw.updated')
    void refetchFromNow(tournamentKeys.detail(tournamentId));
}

export function useTournament(id: string): UseQueryResult<Tournament> {
  const query = useQuery({
    queryKey: tournamentKeys.detail(id),
    queryFn: () => getResponseBody(api.GET('/tournaments/{id}', { params: { path: { id } } })),
  });
  // The first response can already be older than an event that arrives before it.
  const isFollowed = query.data ? query.data.status !== 'draft' : query.isPending;
  useLiveEvents(isFollowed ? id : null, applyTournamentEvent);
  return query;
}

/** Creates a draft if `id` is null, and otherwise replaces that tournament's settings. */
export function useSaveTournament(): UseMutationResult<
  Tournament,
  Error,
  { id: string | null; body: TournamentInput }
> {
  // Every attempt is for the same draft, whatever was edited in between.
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: ({ id, body }) =>
      id
        ? getResponseBody(api.PUT('/tournaments/{id}', { params: { path: { id } }, body }))
        : sendOnce('draft', (header) =>
            getResponseBody(api.POST('/tournaments', { params: { header }, body })),
          ),
    onSuccess: (tournament) =>
      queryClient.setQueryData(tournamentKeys.detail(tournament.id), tournament),
    meta: { invalidates: [tournamentKeys.lists] },
  });
}

/** Shows a saved status at once; the refetch that follows can take long on hall Wi-Fi. */
function cacheStatus(id: string, status: Tournament['status']): void {
  queryClient.setQueryData<Tournament>(
    tournamentKeys.detail(id),
    (tournament) => tournament && { ...tournament, status },
  );
}

export function useChangeTournamentStatus(): UseMutationResult<
  unknown,
  Error,
  { id: string; status: 'open' | 'closed' }
> {
  return useMutation({
    mutationFn: ({ id, status }) =>
      getResponseBody(
        api.PUT('/tournaments/{id}/status', { params: { path: { id } }, body: { status } }),
      ),
    onSuccess: (_result, { id, status }) => cacheStatus(id, status),
    meta: { invalidates: [tournamentKeys.all] },
  });
}

export function useCancelTournament(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      getResponseBody(api.POST('/tournaments/{id}/cancel', { params: { path: { id } } })),
    onSuccess: () => cacheStatus(id, 'cancelled'),
    meta: { invalidates: [tournamentKeys.all] },
  });
}

export function useDeleteDraft(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      getResponseBody(api.DELETE('/tournaments/{id}', { params: { path: { id } } })),
    meta: { invalidates: [tournamentKeys.lists] },
  });
}

export function useFinishTournament(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      getResponseBody(api.POST('/tournaments/{id}/finish', { params: { path: { id } } })),
    onSuccess: () => cacheStatus(id, 'finished'),
    meta: { invalidates: [tournamentKeys.all, ['rankings']] },
  });
}
