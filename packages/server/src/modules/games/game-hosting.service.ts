import { describeGameChanges, findGameStartProblem, formatGameTime } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { runInTransaction } from '../../database/transaction';
import { InvalidFieldsError } from '../../http/errors';
import { notifyUsers } from '../notifications/notifications.service';
import { resolveVenueChoice } from '../venues/venue-choice.service';
import { lockOwnGame, requireUpcoming } from './game-access.service';
import * as queries from './games.queries';
import type { GameInput } from './games.schemas';
import { getGameRow } from './games.service';

function requireValidStart(context: Context, startsAt: Date): void {
  const problem = findGameStartProblem(startsAt, context.clock.now());
  if (problem) throw new InvalidFieldsError({ startsAt: problem });
}

function getOtherPlayerIds(game: queries.GameRow): string[] {
  return game.playerIds.filter((playerId) => playerId !== game.hostId);
}

/** Creates a game with its host in the first slot, and returns its id. */
export function createGame(context: Context, creator: Creator, input: GameInput): Promise<string> {
  return createOnce(context, 'game', creator, async (context) => {
    requireValidStart(context, input.startsAt);
    const { id } = await queries.insertGame(context.db, {
      ...input,
      venueId: await resolveVenueChoice(context, creator.userId, input.venue),
      hostId: creator.userId,
      createdAt: context.clock.now(),
    });
    await queries.insertPlayer(context.db, id, creator.userId);
    return id;
  });
}

export function updateGame(
  context: Context,
  userId: string,
  gameId: string,
  input: GameInput,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const previous = await lockOwnGame(context, userId, gameId);
    requireUpcoming(context, previous);
    requireValidStart(context, input.startsAt);
    if (input.slots < previous.playerCount) {
      throw new InvalidFieldsError({
        slots: `${previous.playerCount} players have joined, so keep at least that many places.`,
      });
    }
    const venueId = await resolveVenueChoice(context, userId, input.venue, previous.venue.id);
    await queries.updateGame(context.db, gameId, { ...input, venueId });

    const next = await getGameRow(context, gameId);
    const changes = describeGameChanges(previous, next);
    if (changes.length === 0) return;
    await notifyUsers(context, getOtherPlayerIds(next), {
      kind: 'gameChanged',
      targetId: gameId,
      title: `Your game at ${previous.venue.name} changed`,
      body: changes.join(' '),
    });
  });
}

export function cancelGame(context: Context, userId: string, gameId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const game = await lockOwnGame(context, userId, gameId);
    if (game.isCancelled) return;
    requireUpcoming(context, game);
    await queries.markGameCancelled(context.db, gameId);
    await notifyUsers(context, getOtherPlayerIds(game), {
      kind: 'gameCancelled',
      targetId: gameId,
      title: 'Your game was cancelled',
      body: `${formatGameTime(game)} at ${game.venue.name} is off.`,
    });
  });
}
