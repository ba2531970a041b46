import { normaliseSearchText } from '@shuttle-adda/domain';
import type { DeskEntry } from '@/api/schema';

export function canCheckIn({ status, checkedIn, noShow }: DeskEntry): boolean {
  return status === 'approved' && !checkedIn && !noShow;
}

export const CHECK_IN_FILTERS = {
  All: (entry) => entry.status !== 'withdrawn',
  'To arrive': canCheckIn,
  'Checked in': (entry) => entry.status === 'approved' && entry.checkedIn,
  'Not approved': (entry) => entry.status !== 'approved' && entry.status !== 'withdrawn',
} satisfies Record<string, (entry: DeskEntry) => boolean>;

export type CheckInFilter = keyof typeof CHECK_IN_FILTERS;

/** A number finds that entry. Otherwise every word must be in a name, a username or the category. */
export function searchEntries(entries: DeskEntry[], text: string): DeskEntry[] {
  const searchText = normaliseSearchText(text);
  const entryNumber = /^#?\s*(\d+)$/.exec(searchText)?.[1];
  if (entryNumber) return entries.filter((entry) => entry.number === Number(entryNumber));

  const words = searchText.split(' ');
  return entries.filter(({ name, categoryName, members }) => {
    const usernames = members.flatMap(({ player }) =>
      player.username ? `@${player.username}` : [],
    );
    const entryText = normaliseSearchText([name, categoryName, ...usernames].join(' '));
    return words.every((word) => entryText.includes(word));
  });
}
