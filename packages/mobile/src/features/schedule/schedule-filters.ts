import { getMatchEntryIds, normaliseSearchText } from '@shuttle-adda/domain';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import type { Fixture, TournamentDay } from './tournament-day';

export interface ScheduleFilter {
  /** `all`, `mine` or a category's id. */
  scopeId: string;
  searchText: string;
}

function isOwnMatch(fixture: Fixture, entries: EntriesById): boolean {
  return getMatchEntryIds(fixture).some((entryId) => entries.get(entryId)?.isMine);
}

/** The values that `scopeId` can take for this viewer. */
export function listScopes({
  tournament,
  fixtures,
  entries,
}: TournamentDay): { id: string; name: string }[] {
  const drawnCategories = tournament.categories.filter((category) => category.isDrawn);
  const hasOwnMatch = fixtures.some((fixture) => isOwnMatch(fixture, entries));
  return [
    { id: 'all', name: 'All' },
    ...(hasOwnMatch ? [{ id: 'mine', name: 'My matches' }] : []),
    ...(drawnCategories.length > 1 ? drawnCategories : []),
  ];
}

export function createMatchPredicate(
  { scopeId, searchText }: ScheduleFilter,
  entries: EntriesById,
): (fixture: Fixture) => boolean {
  const query = normaliseSearchText(searchText);
  const isInScope = (fixture: Fixture): boolean =>
    scopeId === 'mine'
      ? isOwnMatch(fixture, entries)
      : ['all', fixture.categoryId].includes(scopeId);
  const hasMatchingName = (entryId: string): boolean =>
    normaliseSearchText(entries.get(entryId)?.name ?? '').includes(query);
  return (fixture) =>
    isInScope(fixture) && (query === '' || getMatchEntryIds(fixture).some(hasMatchingName));
}
