import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, NotFoundError } from '../../http/errors';
import { getUserIdByUsername } from '../players/players.service';
import { getCategory } from '../tournaments/categories.service';
import { lockOwnTournament, type TournamentRow } from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import * as queries from './entry-players.queries';
import { insertEntryPlayer } from './entry-players.service';
import { listEntryRecords } from './entry-records.service';

function changePlaceholder(
  context: Context,
  userId: string,
  placeholderId: string,
  change: (context: Context, tournament: TournamentRow) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const placeholder = await queries.findPlaceholder(context.db, placeholderId);
    if (!placeholder) throw new NotFoundError('player');
    await change(context, await lockOwnTournament(context, userId, placeholder.tournamentId));
    await publishTournamentChange(context, placeholder.tournamentId);
  });
}

export function renamePlaceholder(
  context: Context,
  userId: string,
  placeholderId: string,
  name: string,
): Promise<void> {
  return changePlaceholder(context, userId, placeholderId, (context) =>
    queries.renamePlaceholders(context.db, [placeholderId], name),
  );
}

/** Invites the account to every entry of the placeholder, which keeps its name until they accept. */
export function linkPlaceholder(
  context: Context,
  userId: string,
  placeholderId: string,
  username: string,
): Promise<void> {
  return changePlaceholder(context, userId, placeholderId, async (context, tournament) => {
    const linkedUserId = await getUserIdByUsername(context, username, 'username');
    for (const entry of await listEntryRecords(context, { tournamentId: tournament.id })) {
      const position = entry.players.findIndex((player) => player.placeholderId === placeholderId);
      const player = entry.players[position];
      if (!player || player.userId === linkedUserId || entry.status === 'withdrawn') continue;
      if (player.isAccepted) {
        throw new ConflictError('already_linked', 'This player is already linked to an account.');
      }
      const access = {
        userId,
        entry,
        tournament,
        category: await getCategory(context, entry.categoryId),
      };
      await queries.deleteEntryPlayers(context.db, entry.id, [position]);
      await insertEntryPlayer(
        context,
        access,
        { userId: linkedUserId, placeholderId },
        { position, fieldPath: 'username' },
      );
    }
  });
}
