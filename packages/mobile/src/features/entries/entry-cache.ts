import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import type { Entry } from '@/api/schema';
import type { Period } from '@/components/period-list-screen';

export const entryKeys = {
  all: ['entries'],
  lists: ['entries', 'list'],
  list: (period: Period, tournamentId?: string) => [...entryKeys.lists, period, tournamentId],
  detail: (id: string) => ['entries', 'detail', id],
};

export type EntryCommand = 'accept' | 'decline' | 'withdraw' | 'resubmit';

function updateCachedLists(update: (entries: Entry[]) => Entry[]): void {
  queryClient.setQueriesData<InfiniteData<{ items: Entry[] }>>(
    { queryKey: entryKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: update(page.items) })),
      },
  );
}

export function cacheEntryDetail(entry: Entry): void {
  queryClient.setQueryData(entryKeys.detail(entry.id), entry);
}

/** Shows a saved entry at once; the refetch that follows can take long on hall Wi-Fi. */
export function cacheChangedEntry(entry: Entry): void {
  cacheEntryDetail(entry);
  updateCachedLists((entries) => entries.map((other) => (other.id === entry.id ? entry : other)));
}

function getAcceptanceChanges({ members }: Entry): Partial<Entry> {
  return {
    actions: [],
    viewerRole: members[0]?.player.isViewer ? 'entrant' : 'partner',
    members: members.map((member) =>
      member.player.isViewer ? { ...member, state: 'accepted' } : member,
    ),
  };
}

/** A command's response is empty. What only the server knows, such as the pass, needs the refetch. */
export function cacheCommandResult(entry: Entry, command: EntryCommand): void {
  switch (command) {
    case 'accept':
      return cacheChangedEntry({ ...entry, ...getAcceptanceChanges(entry) });
    case 'decline':
      return updateCachedLists((entries) => entries.filter(({ id }) => id !== entry.id));
    case 'withdraw':
      return cacheChangedEntry({ ...entry, status: 'withdrawn', actions: [], passText: null });
    case 'resubmit':
      return cacheChangedEntry({ ...entry, status: 'submitted' });
  }
}
