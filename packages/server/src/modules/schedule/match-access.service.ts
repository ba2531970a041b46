import { isMatchResolved } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import { getMatch, lockMatch } from '../matches/matches.service';
import { lockOwnTournament } from '../tournaments/tournament-access.service';
import { callNextMatches } from './court-queue.service';

/** Runs the organiser's `change` on a locked, unresolved match, then updates the queue. */
export function changeOwnMatch(
  context: Context,
  userId: string,
  matchId: string,
  change: (context: Context, match: Match) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { tournamentId } = await getMatch(context, matchId);
    await lockOwnTournament(context, userId, tournamentId);
    const match = await lockMatch(context, matchId);
    if (isMatchResolved(match)) throw new ConflictError('match_over', 'This match is over.');
    await change(context, match);
    await callNextMatches(context, tournamentId);
  });
}
