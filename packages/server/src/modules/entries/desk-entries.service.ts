import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { ConflictError, InvalidFieldsError } from '../../http/errors';
import type { Category } from '../tournaments/categories.schemas';
import { getCategory } from '../tournaments/categories.service';
import { lockOwnTournament } from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import type { DeskEntryInput } from './entries.schemas';
import { addEntryPlayer } from './entry-players.service';
import { insertEntry } from './entry-records.queries';
import { getEntryRecord, saveEntryRecords } from './entry-records.service';

/** `category` must have been read under the tournament's lock. */
export function requireFreeSlot(category: Category): void {
  if (category.approvedCount >= category.cap) {
    throw new ConflictError(
      'category_full',
      `${category.name} is full: all ${category.cap} places are taken.`,
    );
  }
}

/** Creates an approved entry that was paid in cash, and returns its id. */
export function createDeskEntry(
  context: Context,
  creator: Creator,
  input: DeskEntryInput,
): Promise<string> {
  return createOnce(context, 'desk-entry', creator, async (context) => {
    const { tournamentId } = await getCategory(context, input.categoryId);
    const tournament = await lockOwnTournament(context, creator.userId, tournamentId);
    if (tournament.status === 'draft')
      throw new ConflictError('tournament_draft', 'Publish the tournament first.');
    const category = await getCategory(context, input.categoryId);
    requireFreeSlot(category);
    if (category.type === 'singles' && input.players.length > 1) {
      throw new InvalidFieldsError({ players: 'A singles entry has one player.' });
    }

    const now = context.clock.now();
    const { id: entryId } = await insertEntry(context.db, {
      tournamentId,
      categoryId: category.id,
      status: 'approved',
      source: 'desk',
      feePaise: category.feePaise,
      createdAt: now,
      submittedAt: now,
    });
    for (const [position, choice] of input.players.entries()) {
      await addEntryPlayer(context, {
        tournament,
        category,
        entryId,
        position,
        choice,
        actorId: creator.userId,
        fieldPath: `players.${position}`,
      });
    }
    if (input.checkedIn)
      await saveEntryRecords(context, [
        { ...(await getEntryRecord(context, entryId)), checkedIn: true },
      ]);
    await publishTournamentChange(context, tournamentId);
    return entryId;
  });
}
