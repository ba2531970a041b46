import { formatGameTime, formatPlacesLeft } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { lockExistingAccount } from '../../database/account-lock';
import { runInTransaction } from '../../database/transaction';
import { ConflictError } from '../../http/errors';
import { notifyUsers } from '../notifications/notifications.service';
import { lockGame, requireUpcoming } from './game-access.service';
import * as queries from './games.queries';

function notifyHost(context: Context, game: queries.GameRow, title: string): Promise<void> {
  return notifyUsers(context, [game.hostId], {
    kind: 'gamePlayersChanged',
    targetId: game.id,
    title,
    body: `${formatGameTime(game)} at ${game.venue.name}. ${formatPlacesLeft(game)}.`,
  });
}

export function joinGame(context: Context, userId: string, gameId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockExistingAccount(context, userId);
    const game = await lockGame(context, gameId);
    if (game.playerIds.includes(userId)) return;
    requireUpcoming(context, game);
    if (game.playerCount >= game.slots) {
      throw new ConflictError('game_full', 'This game is full. Someone took the last place.');
    }
    await queries.insertPlayer(context.db, gameId, userId);
    const playerCount = game.playerCount + 1;
    await notifyHost(context, { ...game, playerCount }, 'A player joined your game');
  });
}

export function leaveGame(context: Context, userId: string, gameId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const game = await lockGame(context, gameId);
    if (!game.playerIds.includes(userId)) return;
    requireUpcoming(context, game);
    if (game.hostId === userId) {
      throw new ConflictError('host_cannot_leave', 'You host this game. Cancel it instead.');
    }
    await queries.deletePlayer(context.db, gameId, userId);
    const playerCount = game.playerCount - 1;
    await notifyHost(context, { ...game, playerCount }, 'A player left your game');
  });
}
