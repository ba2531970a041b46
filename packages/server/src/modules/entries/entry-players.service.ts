import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import { notifyUsers } from '../notifications/notifications.service';
import { getUserIdByUsername } from '../players/players.service';
import type { Category } from '../tournaments/categories.schemas';
import type { TournamentRow } from '../tournaments/tournament-access.service';
import type { PlayerChoice } from './entries.schemas';
import * as queries from './entry-players.queries';

interface PlayerAddition {
  tournament: TournamentRow;
  category: Category;
  entryId: string;
  position: number;
  choice: PlayerChoice;
  /** The user who adds the player. Anyone else with an account is invited. */
  actorId: string;
  /** The form field under which a refusal is shown. */
  fieldPath: string;
}

/** The caller must hold the tournament's lock. */
export async function addEntryPlayer(context: Context, addition: PlayerAddition): Promise<void> {
  const { tournament, category, entryId, position, choice, actorId, fieldPath } = addition;
  const userId =
    choice.kind === 'account'
      ? await getUserIdByUsername(context, choice.username, fieldPath)
      : null;
  const placeholder =
    choice.kind === 'typed'
      ? await queries.insertPlaceholder(context.db, tournament.id, choice.name)
      : null;
  const isAccepted = userId === actorId;

  const isInserted = await queries.insertEntryPlayer(context.db, {
    entryId,
    position,
    userId,
    isAccepted,
    categoryId: category.id,
    placeholderId: placeholder?.id ?? null,
  });
  if (!isInserted)
    throw new InvalidFieldsError({ [fieldPath]: `This player is already in ${category.name}.` });

  if (userId && !isAccepted) {
    await notifyUsers(context, [userId], {
      kind: 'entryInvitation',
      targetId: entryId,
      title: 'You were added to an entry',
      body: `${category.name} at ${tournament.name}. Accept or decline.`,
    });
  }
}
