import type { CategoryType } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import * as queries from './entry-records.queries';
import type { EntryPlayerRecord, EntryRecord } from './entry-records.queries';

export type { EntryPlayerRecord, EntryRecord };

/** Entries of every status, by number. */
export function listEntryRecords(
  context: Context,
  scope: queries.EntryScope,
): Promise<EntryRecord[]> {
  return queries.findEntries(context.db, scope);
}

export async function getEntryRecord(context: Context, entryId: string): Promise<EntryRecord> {
  const [entry] = await listEntryRecords(context, { entryIds: [entryId] });
  if (!entry) throw new NotFoundError('entry');
  return entry;
}

/** Saves the state of `entries`, but not their players. The caller must hold the tournament's lock. */
export async function saveEntryRecords(context: Context, entries: EntryRecord[]): Promise<void> {
  if (entries.length > 0) await queries.updateEntries(context.db, entries);
}

/** A doubles entry without a partner stays out of the draw. */
export function hasAllPlayers(entry: EntryRecord, type: CategoryType): boolean {
  return type === 'singles' || entry.players.length === 2;
}

/** The accounts on an entry, invited ones included: the recipients of its notifications. */
export function getEntryUserIds(entry: EntryRecord): string[] {
  return entry.players.flatMap((player) => player.userId ?? []);
}
