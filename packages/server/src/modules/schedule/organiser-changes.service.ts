import { isMatchResolved } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import { getMatch } from '../matches/matches.service';
import { lockOwnTournament } from '../tournaments/tournament-access.service';
import { callNextMatches } from './court-queue.service';
import type { TournamentDay } from './tournament-day.service';

/** Runs the organiser's `change` under the tournament's lock, then updates the queue. */
export function changeOwnDay(
  context: Context,
  userId: string,
  tournamentId: string,
  change: (context: Context, day: TournamentDay) => Promise<void> | void,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockOwnTournament(context, userId, tournamentId);
    await callNextMatches(context, tournamentId, (day) => change(context, day));
  });
}

/** `changeOwnDay` for one match that is not over. */
export async function changeOwnMatch(
  context: Context,
  userId: string,
  matchId: string,
  change: (context: Context, day: TournamentDay, match: Match) => Promise<void> | void,
): Promise<void> {
  const { tournamentId } = await getMatch(context, matchId);
  return changeOwnDay(context, userId, tournamentId, (context, day) => {
    const match = day.matches.find(({ id }) => id === matchId);
    if (!match) throw new NotFoundError('match');
    if (isMatchResolved(match)) throw new ConflictError('match_over', 'This match is over.');
    return change(context, day, match);
  });
}
