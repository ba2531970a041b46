import { getGameStatus } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { lockGameRow, type GameDetailRow, type GameRow } from './games.queries';
import { getGameRow } from './games.service';

/** Every change to a game or its players takes this lock, and reads the game after it. */
export async function lockGame(context: Context, gameId: string): Promise<GameDetailRow> {
  await lockGameRow(context.db, gameId);
  return getGameRow(context, gameId);
}

export async function lockOwnGame(
  context: Context,
  userId: string,
  gameId: string,
): Promise<GameDetailRow> {
  const game = await lockGame(context, gameId);
  if (game.hostId !== userId) throw new ForbiddenError('Only the host can change this game.');
  return game;
}

export function requireUpcoming(context: Context, game: GameRow): void {
  const status = getGameStatus(game, context.clock.now());
  if (status === 'cancelled') throw new ConflictError('game_cancelled', 'This game was cancelled.');
  if (status === 'done') throw new ConflictError('game_started', 'This game has already started.');
}
