import { indexById, parsePassText } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, HttpError, NotFoundError } from '../../http/errors';
import { callNextMatches } from '../schedule/court-queue.service';
import { getOwnTournament, lockOwnTournament } from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import type { CheckInInput, PassScanResult } from './desk.schemas';
import { listDeskEntries } from './desk.service';
import { listEntryRecords, saveEntryRecords, type EntryRecord } from './entry-records.service';
import { getLoadedRecord } from './entry-views.service';

function requireCheckable({ number, status, noShow }: EntryRecord): void {
  if (status !== 'approved') {
    const problem = status === 'withdrawn' ? 'was withdrawn' : 'is not approved yet';
    throw new ConflictError('entry_not_approved', `Entry #${number} ${problem}.`);
  }
  if (noShow) {
    throw new ConflictError(
      'entry_no_show',
      `Entry #${number} is marked as a no-show. Clear that first.`,
    );
  }
}

/** Checks all of `entryIds` in, or out, or none of them. */
export function setCheckedIn(
  context: Context,
  userId: string,
  tournamentId: string,
  { entryIds, checkedIn }: CheckInInput,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockOwnTournament(context, userId, tournamentId);
    const entries = (await listEntryRecords(context, { entryIds })).filter(
      (entry) => entry.tournamentId === tournamentId,
    );
    if (entries.length < new Set(entryIds).size) throw new NotFoundError('entry');
    entries.forEach(requireCheckable);
    await saveEntryRecords(
      context,
      entries.map((entry) => ({ ...entry, checkedIn })),
    );
    await publishTournamentChange(context, tournamentId);
    await callNextMatches(context, tournamentId);
  });
}

/** Checks in the entry whose QR pass holds `text`. */
export async function scanPass(
  context: Context,
  userId: string,
  tournamentId: string,
  text: string,
): Promise<PassScanResult> {
  await getOwnTournament(context, userId, tournamentId);
  const passCode = parsePassText(text);
  const [record] = passCode ? await listEntryRecords(context, { passCode }) : [];
  if (!record) throw new HttpError(400, 'pass_unreadable', 'This code is not a Shuttle Adda pass.');
  if (record.tournamentId !== tournamentId) {
    throw new ConflictError('pass_other_tournament', 'This pass is for another tournament.');
  }
  await setCheckedIn(context, userId, tournamentId, { entryIds: [record.id], checkedIn: true });

  const entriesById = indexById(await listDeskEntries(context, userId, tournamentId));
  const entry = getLoadedRecord(entriesById, record.id);
  const relatedEntries = entry.relatedEntryIds.map((entryId) =>
    getLoadedRecord(entriesById, entryId),
  );
  return { entry, relatedEntries, wasCheckedIn: record.checkedIn };
}
