import { getIndiaDate, isCategoryFull, isOpenForEntries } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import { consumeRateLimit } from '../../http/rate-limit';
import type { Category } from '../tournaments/categories.schemas';
import { getCategory } from '../tournaments/categories.service';
import {
  lockOwnTournament,
  lockTournament,
  requireNotEnded,
} from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import type { DeskEntryInput } from './desk.schemas';
import type { EntryInput } from './entries.schemas';
import { getEntryRole, type EntryAccess } from './entry-access.service';
import { addEntryPlayer, insertEntryPlayer } from './entry-players.service';
import * as queries from './entry-records.queries';
import {
  getEntryRecord,
  listEntryRecords,
  saveEntryRecords,
  type EntryRecord,
} from './entry-records.service';
import { INVITATION_LIMIT, removeUserFromEntry } from './partners.service';

/** `category` must have been read under the tournament's lock. */
export function requireFreeSlot(category: Category): void {
  if (isCategoryFull(category)) {
    throw new ConflictError(
      'category_full',
      `${category.name} is full: all ${category.cap} places are taken.`,
    );
  }
}

async function insertEntry(
  context: Context,
  category: Category,
  { status, source }: Pick<EntryRecord, 'status' | 'source'>,
): Promise<EntryRecord> {
  requireFreeSlot(category);
  const now = context.clock.now();
  const { id } = await queries.insertEntry(context.db, {
    status,
    source,
    tournamentId: category.tournamentId,
    categoryId: category.id,
    feePaise: category.feePaise,
    createdAt: now,
    submittedAt: status === 'pending' ? null : now,
  });
  return getEntryRecord(context, id);
}

/** Refuses a second entry in a category, and declines an invitation that would block the first. */
async function releaseCategory(
  context: Context,
  access: Omit<EntryAccess, 'entry'>,
): Promise<void> {
  const { userId, category } = access;
  const entry = (await listEntryRecords(context, { userId })).find(
    ({ categoryId, status }) => categoryId === category.id && status !== 'withdrawn',
  );
  if (!entry) return;
  if (getEntryRole(entry, userId) !== 'invitee') {
    throw new ConflictError('already_entered', `You are already in ${category.name}.`, {
      details: { entryId: entry.id },
    });
  }
  await removeUserFromEntry(context, { ...access, entry });
}

/** Creates a player's own entry, and returns its id. */
export async function createEntry(
  context: Context,
  creator: Creator,
  input: EntryInput,
): Promise<string> {
  const { userId } = creator;
  if (input.partner?.kind === 'account') await consumeRateLimit(context, INVITATION_LIMIT, userId);
  return createOnce(context, 'entry', creator, async (context) => {
    const { tournamentId } = await getCategory(context, input.categoryId);
    const tournament = requireNotEnded(await lockTournament(context, userId, tournamentId));
    if (!isOpenForEntries(tournament, getIndiaDate(context.clock.now()))) {
      throw new ConflictError('entries_closed', 'Entries are closed. Ask at the organiser’s desk.');
    }
    const selectedCategory = await getCategory(context, input.categoryId);
    if (selectedCategory.isDrawn) {
      throw new ConflictError('category_drawn', 'The draw is made. Ask at the organiser’s desk.');
    }
    await releaseCategory(context, { userId, tournament, category: selectedCategory });

    // Read again: declining a desk entry frees its slot.
    const category = await getCategory(context, input.categoryId);
    const status = category.feePaise === 0 ? 'submitted' : 'pending';
    const entry = await insertEntry(context, category, { status, source: 'app' });
    const access = { userId, entry, category, tournament };
    await insertEntryPlayer(
      context,
      access,
      { userId, placeholderId: null },
      { position: 0, fieldPath: 'categoryId' },
    );
    if (input.partner)
      await addEntryPlayer(context, access, input.partner, { position: 1, fieldPath: 'partner' });
    await publishTournamentChange(context, tournamentId);
    return entry.id;
  });
}

/** Creates an approved entry that was paid in cash, and returns its id. */
export function createDeskEntry(
  context: Context,
  creator: Creator,
  input: DeskEntryInput,
): Promise<string> {
  const { userId } = creator;
  return createOnce(context, 'desk-entry', creator, async (context) => {
    const { tournamentId } = await getCategory(context, input.categoryId);
    const tournament = await lockOwnTournament(context, userId, tournamentId);
    if (tournament.status === 'draft') {
      throw new ConflictError('tournament_draft', 'Publish the tournament first.');
    }
    const category = await getCategory(context, input.categoryId);
    const entry = await insertEntry(context, category, { status: 'approved', source: 'desk' });
    const access = { userId, entry, category, tournament };
    for (const [position, choice] of input.players.entries()) {
      await addEntryPlayer(context, access, choice, { position, fieldPath: `players.${position}` });
    }
    await saveEntryRecords(context, [
      { ...entry, paymentMethod: 'cash', checkedIn: input.checkedIn },
    ]);
    await publishTournamentChange(context, tournamentId);
    return entry.id;
  });
}
