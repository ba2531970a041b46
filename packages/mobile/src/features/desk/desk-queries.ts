import type { RefundOutcome } from '@shuttle-adda/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { queryClient } from '@/api/query-client';
import type {
  DeskEntry,
  DeskEntryInput,
  Entry,
  EntryReview,
  LiveEvent,
  PassScanResult,
} from '@/api/schema';
import { getEntryChangeKeys } from '@/features/entries/entry-queries';
import {
  getTournamentKey,
  refetchFromNow,
  useLiveEvents,
} from '@/features/live-updates/live-subscriptions';
import { showToast } from '@/platform/toast';

type DeskMutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

function getDeskKey(tournamentId: string): string[] {
  return [...getTournamentKey(tournamentId), 'desk-entries'];
}

function applyDeskEvent({ type }: LiveEvent, tournamentId: string): void {
  if (type === 'tournament.updated') void refetchFromNow(getDeskKey(tournamentId));
}

/** Shows a saved change at once; the refetch that follows can take long on hall Wi-Fi. */
function patchDeskEntries(tournamentId: string, ids: string[], patch: Partial<DeskEntry>): void {
  queryClient.setQueryData<DeskEntry[]>(getDeskKey(tournamentId), (entries) =>
    entries?.map((entry) => (ids.includes(entry.id) ? { ...entry, ...patch } : entry)),
  );
}

export function useDeskEntries(id: string): UseQueryResult<DeskEntry[]> {
  const query = useQuery({
    queryKey: getDeskKey(id),
    queryFn: () =>
      getResponseBody(api.GET('/tournaments/{id}/desk-entries', { params: { path: { id } } })),
  });
  useLiveEvents(query.data || query.isPending ? id : null, applyDeskEvent);
  return query;
}

export function useReviewEntry(
  tournamentId: string,
): DeskMutation<{ id: string; review: EntryReview }, Entry> {
  return useMutation({
    mutationFn: ({ id, review }) =>
      getResponseBody(
        api.PATCH('/entries/{id}/review', { params: { path: { id } }, body: review }),
      ),
    onSuccess({ id, name, status, payment }) {
      patchDeskEntries(tournamentId, [id], { status, ...payment });
      showToast(`${name} ${status}`);
    },
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

const COMMAND_CHANGES = {
  'cash-payment': { status: 'approved', paymentMethod: 'cash', refundReason: null },
  withdraw: { status: 'withdrawn', checkedIn: false, actions: [] },
} satisfies Record<string, Partial<DeskEntry>>;

/** Sends one of the commands that take no input. */
export function useDeskCommand(
  tournamentId: string,
): DeskMutation<{ entry: DeskEntry; command: keyof typeof COMMAND_CHANGES }> {
  return useMutation({
    mutationFn: ({ entry: { id }, command }) =>
      getResponseBody(api.POST(`/entries/{id}/${command}`, { params: { path: { id } } })),
    onSuccess(_result, { entry, command }) {
      const changes = COMMAND_CHANGES[command];
      patchDeskEntries(tournamentId, [entry.id], changes);
      showToast(`${entry.name} ${changes.status}`);
    },
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

export function useCreateDeskEntry(tournamentId: string): DeskMutation<DeskEntryInput> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: (body) =>
      sendOnce(body, (header) =>
        getResponseBody(api.POST('/desk-entries', { params: { header }, body })),
      ),
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

export function useSetCheckedIn(
  id: string,
): DeskMutation<{ entryIds: string[]; checkedIn: boolean }> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(api.POST('/tournaments/{id}/check-ins', { params: { path: { id } }, body })),
    onSuccess: (_result, { entryIds, checkedIn }) => patchDeskEntries(id, entryIds, { checkedIn }),
    meta: { invalidates: [getTournamentKey(id)] },
  });
}

export function useScanPass(id: string): DeskMutation<string, PassScanResult> {
  return useMutation({
    mutationFn: (text) =>
      getResponseBody(
        api.POST('/tournaments/{id}/pass-scans', { params: { path: { id } }, body: { text } }),
      ),
    onSuccess: ({ entry }) => patchDeskEntries(id, [entry.id], entry),
    meta: { invalidates: [getTournamentKey(id)], showsOwnError: true },
  });
}

export function useSetRefundOutcome(
  tournamentId: string,
): DeskMutation<{ id: string; outcome: RefundOutcome | null }> {
  return useMutation({
    mutationFn: ({ id, outcome }) =>
      getResponseBody(
        api.PUT('/entries/{id}/refund', { params: { path: { id } }, body: { outcome } }),
      ),
    onSuccess: (_result, { id, outcome }) =>
      patchDeskEntries(tournamentId, [id], { refundOutcome: outcome }),
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

export function useLinkPlaceholder(tournamentId: string, id: string): DeskMutation<string> {
  return useMutation({
    mutationFn: (username) =>
      getResponseBody(
        api.PUT('/placeholders/{id}/account', { params: { path: { id } }, body: { username } }),
      ),
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}

export function useRenamePlaceholder(tournamentId: string, id: string): DeskMutation<string> {
  return useMutation({
    mutationFn: (name) =>
      getResponseBody(
        api.PATCH('/placeholders/{id}', { params: { path: { id } }, body: { name } }),
      ),
    meta: { invalidates: getEntryChangeKeys(tournamentId) },
  });
}
