import { groupBy, indexById } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { listCategories } from '../tournaments/categories.service';
import { getOwnTournament } from '../tournaments/tournament-access.service';
import type { DeskEntry } from './desk.schemas';
import { loadDuplicates } from './duplicate-payments.service';
import { loadEntryNames } from './entry-names.service';
import { hasAllPlayers, listEntryRecords, type EntryRecord } from './entry-records.service';
import { getLoadedRecord, toEntryBasics, toEntryPayment } from './entry-views.service';

function getPlayerKeys(entry: EntryRecord): string[] {
  return entry.players.flatMap(({ userId, placeholderId }) =>
    [userId, placeholderId].filter((key) => key !== null),
  );
}

/** Returns a function that lists the ids of the other approved entries of an entry's players. */
function indexRelatedEntries(entries: EntryRecord[]): (entry: EntryRecord) => string[] {
  const memberships = entries
    .filter((entry) => entry.status === 'approved')
    .flatMap((entry) => getPlayerKeys(entry).map((key) => ({ key, entryId: entry.id })));
  const membershipsByKey = groupBy(memberships, ({ key }) => key);
  return (entry) => {
    const related = getPlayerKeys(entry).flatMap((key) => membershipsByKey.get(key) ?? []);
    return [...new Set(related.map(({ entryId }) => entryId))].filter(
      (entryId) => entryId !== entry.id,
    );
  };
}

/**
 * Every entry of a tournament, by number. The list is not paged, so that the desk can search it
 * and derive its queue, totals and refunds without a connection.
 */
export async function listDeskEntries(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<DeskEntry[]> {
  const tournament = await getOwnTournament(context, userId, tournamentId);
  const entries = await listEntryRecords(context, { tournamentId });
  const categoriesById = indexById(await listCategories(context, [tournamentId]));
  const nameEntry = await loadEntryNames(context, userId, entries);
  const getDuplicates = await loadDuplicates(context, userId, entries);
  const getRelatedEntryIds = indexRelatedEntries(entries);

  return entries.map((entry) => {
    const category = getLoadedRecord(categoriesById, entry.categoryId);
    const access = { userId, entry, category, tournament };
    return {
      ...toEntryBasics(access, nameEntry(entry)),
      ...toEntryPayment(access),
      categoryId: category.id,
      categoryName: category.name,
      needsPartner: !hasAllPlayers(entry, category.type),
      relatedEntryIds: getRelatedEntryIds(entry),
      duplicates: getDuplicates(entry),
    };
  });
}
