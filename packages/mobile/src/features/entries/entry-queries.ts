import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { Entry, EntryInput, LiveEvent, PlayerChoice } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { createUploadOptions } from '@/api/upload';
import type { Period } from '@/components/period-list-screen';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
  useRefetchOnConnect,
} from '@/features/live-updates/live-subscriptions';
import { playSuccessHaptic } from '@/platform/haptics';
import {
  cacheChangedEntry,
  cacheCommandResult,
  cacheEntryDetail,
  entryKeys,
  type EntryCommand,
} from './entry-cache';
import { usePaymentDraftStore } from './payment/payment-draft';

/** The key prefixes that a change to one of the tournament's entries makes stale. */
export function getEntryChangeKeys(tournamentId: string): string[][] {
  return [entryKeys.all, getTournamentKey(tournamentId)];
}

export function useOwnEntries(period: Period, tournamentId?: string): PagedQuery<Entry> {
  return usePagedQuery({
    queryKey: entryKeys.list(period, tournamentId),
    enabled: useIsSignedIn(),
    async fetchPage(cursor) {
      const page = await getResponseBody(
        api.GET('/me/entries', { params: { query: { period, tournamentId, cursor } } }),
      );
      // A pass then opens without a connection, even if its entry was never opened before.
      page.items.forEach(cacheEntryDetail);
      return page;
    },
  });
}

function applyEntryEvent({ type }: LiveEvent): void {
  if (type === 'tournament.updated') void refetchFromNow(entryKeys.all);
}

export function useEntry(id: string): UseQueryResult<Entry> {
  const query = useQuery({
    queryKey: entryKeys.detail(id),
    queryFn: () => getResponseBody(api.GET('/entries/{id}', { params: { path: { id } } })),
    enabled: useIsSignedIn(),
  });
  const tournamentId = query.data?.tournament.id ?? null;
  useLiveEvents(tournamentId, applyEntryEvent);
  useRefetchOnConnect(tournamentId, entryKeys.detail(id));
  return query;
}

export function useCreateEntry(tournamentId: string): UseMutationResult<Entry, Error, EntryInput> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: (body) =>
      sendOnce(body, (header) =>
        getResponseBody(api.POST('/entries', { params: { header }, body })),
      ),
    onSuccess: cacheEntryDetail,
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

export function useSubmitScreenshot({
  id,
  tournament,
}: Entry): UseMutationResult<Entry, Error, { screenshot: string; txnRef: string }> {
  return useMutation({
    mutationFn: async (fields) =>
      getResponseBody(
        api.POST('/entries/{id}/screenshot', {
          params: { path: { id } },
          ...(await createUploadOptions(fields, 'screenshot')),
        }),
      ),
    onSuccess(entry) {
      cacheChangedEntry(entry);
      usePaymentDraftStore.setState({ reference: null, screenshot: null });
      playSuccessHaptic();
    },
    meta: { invalidates: getEntryChangeKeys(tournament.id), showsOwnError: true },
  });
}

/** Sends one of the commands that take no input. */
export function useEntryCommand(entry: Entry): UseMutationResult<unknown, Error, EntryCommand> {
  const { id, tournament } = entry;
  return useMutation({
    mutationFn: (command) =>
      getResponseBody(api.POST(`/entries/{id}/${command}`, { params: { path: { id } } })),
    onSuccess: (_result, command) => cacheCommandResult(entry, command),
    meta: { invalidates: getEntryChangeKeys(tournament.id) },
  });
}

export function useSetPartner(
  tournamentId: string,
  id: string,
): UseMutationResult<unknown, Error, PlayerChoice> {
  return useMutation({
    mutationFn: (partner) =>
      getResponseBody(
        api.PUT('/entries/{id}/partner', { params: { path: { id } }, body: { partner } }),
      ),
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}
