import { hasTournamentEnded, indexById } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { deleteImages } from '../images/images.service';
import { changeEntry, getEntryRole, type EntryAccess } from './entry-access.service';
import { renamePlaceholders } from './entry-players.queries';
import { listEntryRecords, saveEntryRecords, type EntryRecord } from './entry-records.service';
import { findEntryTournaments } from './entry-views.queries';
import { getLoadedRecord } from './entry-views.service';
import { removeUserFromEntry } from './partners.service';
import { withdrawUndrawnEntry } from './withdrawals.service';

/** Counts the entries in unfinished tournaments that deleting the account takes the user out of. */
export async function previewEntriesErasure(
  context: Context,
  userId: string,
): Promise<{ activeEntryCount: number }> {
  const entries = (await listEntryRecords(context, { userId })).filter(
    (entry) => entry.status !== 'withdrawn' && getEntryRole(entry, userId) !== 'invitee',
  );
  const tournamentIds = entries.map((entry) => entry.tournamentId);
  const tournamentsById = indexById(await findEntryTournaments(context.db, tournamentIds));
  const activeEntries = entries.filter(
    (entry) => !hasTournamentEnded(getLoadedRecord(tournamentsById, entry.tournamentId).status),
  );
  return { activeEntryCount: activeEntries.length };
}

async function erasePersonalData(
  context: Context,
  { entry, userId }: EntryAccess,
): Promise<EntryRecord> {
  const placeholderId = entry.players.find((player) => player.userId === userId)?.placeholderId;
  if (placeholderId) await renamePlaceholders(context.db, [placeholderId], 'Deleted player');
  if (getEntryRole(entry, userId) !== 'entrant') return entry;

  const erasedEntry = { ...entry, screenshotId: null, txnRef: null, rejectReason: null };
  await saveEntryRecords(context, [erasedEntry]);
  await deleteImages(context, [entry.screenshotId]);
  return erasedEntry;
}

/**
 * Erases the user's payment details, withdraws their undrawn entries and takes them out of other
 * players' pairs. Returns the ids of their drawn entries in unfinished tournaments, which the
 * caller withdraws through the draw.
 */
export async function eraseUserEntries(context: Context, userId: string): Promise<string[]> {
  const drawnEntryIds: string[] = [];
  const entries = await listEntryRecords(context, { userId });
  // One lock order keeps two deletions from deadlocking.
  entries.sort((first, second) => first.tournamentId.localeCompare(second.tournamentId));
  for (const { id } of entries) {
    await changeEntry(context, userId, id, async (context, access) => {
      const role = getEntryRole(access.entry, userId);
      const hasEnded = hasTournamentEnded(access.tournament.status);
      // Staying on a past entry makes its matches read "Deleted player", as the rankings do.
      if (role === 'invitee') return hasEnded ? undefined : removeUserFromEntry(context, access);

      const entry = await erasePersonalData(context, access);
      if (entry.status === 'withdrawn' || hasEnded) return;
      if (entry.isDrawn) drawnEntryIds.push(id);
      else if (role === 'partner') await removeUserFromEntry(context, access);
      else await withdrawUndrawnEntry(context, { ...access, entry });
    });
  }
  return drawnEntryIds;
}
