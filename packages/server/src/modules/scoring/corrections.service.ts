import { isDeepStrictEqual } from 'node:util';
import {
  applyScoringEvent,
  findEventProblem,
  replayScoringEvents,
  type CorrectionEvent,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, InvalidFieldsError } from '../../http/errors';
import { reconcileDraw } from '../draws/reconciliation.service';
import type { Match } from '../matches/matches.schemas';
import { getMatch, lockMatch } from '../matches/matches.service';
import { callNextMatches } from '../schedule/court-queue.service';
import { lockOwnTournament } from '../tournaments/tournament-access.service';
import { requireNotWalkover } from './batch-rules';
import { formatResult, recordMatchHistory } from './match-history.service';
import * as queries from './match-log.queries';
import { appendEvents, applyMatchState } from './match-log.service';
import type { CorrectionInput } from './scoring.schemas';

/** Replaces a confirmed result. The same result again changes nothing, so a retry is safe. */
export function correctResult(
  context: Context,
  userId: string,
  matchId: string,
  input: CorrectionInput,
): Promise<Match> {
  return runInTransaction(context, async (context) => {
    await lockOwnTournament(context, userId, (await getMatch(context, matchId)).tournamentId);
    const match = await lockMatch(context, matchId);
    requireNotWalkover(match);
    if (match.status !== 'done') {
      throw new ConflictError('not_confirmed', 'Only a confirmed result can be corrected.');
    }

    const log = await queries.findLoggedEvents(context.db, matchId);
    const loggedEvents = log.map(({ event }) => event);
    const state = replayScoringEvents(match.scoring, loggedEvents);
    const event: CorrectionEvent = { type: 'correction', ...input };
    const problem = findEventProblem(match.scoring, state, event);
    if (problem !== null) throw new InvalidFieldsError({ games: problem });

    const correctedState = applyScoringEvent(match.scoring, state, event);
    const isUnchanged =
      isDeepStrictEqual(correctedState.games, state.games) &&
      correctedState.retiredSide === state.retiredSide;
    if (isUnchanged) return match;

    const correctedMatch = applyMatchState(match, correctedState, context.clock.now());
    const savedMatch = await appendEvents(context, correctedMatch, {
      userId,
      deviceId: null,
      previousSequence: log.length,
      events: [event],
    });
    // This throws, and so rolls back, if the correction changes who plays in a started match.
    await reconcileDraw(context, match.categoryId);
    await recordMatchHistory(context, userId, match, {
      summary: `corrected from ${formatResult(match)} to ${formatResult(savedMatch)}`,
      reason: input.reason,
    });
    await callNextMatches(context, match.tournamentId);
    return savedMatch;
  });
}
