import type { Context } from '../../context';
import { cancelGame } from './game-hosting.service';
import { leaveGame } from './game-players.service';
import * as queries from './games-erasure.queries';

export async function previewGamesErasure(
  context: Context,
  userId: string,
): Promise<{ hostedGameCount: number; joinedGameCount: number }> {
  const games = await queries.findUpcomingGames(context.db, userId, context.clock.now());
  const hostedGameCount = games.filter((game) => game.isHost).length;
  return { hostedGameCount, joinedGameCount: games.length - hostedGameCount };
}

/** Cancels or leaves the user's upcoming games, and clears notes, which can hold a phone number. */
export async function eraseUserGames(context: Context, userId: string): Promise<void> {
  for (const game of await queries.lockUpcomingGames(context.db, userId, context.clock.now())) {
    if (game.isHost) await cancelGame(context, userId, game.id);
    else await leaveGame(context, userId, game.id);
  }
  await queries.clearHostNotes(context.db, userId);
}
