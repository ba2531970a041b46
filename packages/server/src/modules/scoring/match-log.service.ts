import {
  getMatchStatus,
  MAX_MATCH_EVENTS,
  type MatchState,
  type ScoringEvent,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import { saveAndPublishMatch } from '../matches/matches.service';
import * as queries from './match-log.queries';

/** Returns the id of the device that writes to the match, if there is one. */
export async function requireScorer(
  context: Context,
  userId: string,
  matchId: string,
): Promise<string | null> {
  const access = await queries.findScoringAccess(context.db, matchId, userId);
  if (!access.canScore) throw new ForbiddenError('This match is not assigned to you.');
  return access.scoringDeviceId;
}

/** `match` with the fields that are derived from its log. */
export function applyMatchState(match: Match, state: MatchState, now: Date): Match {
  const status = getMatchStatus(state);
  const winnerId = state.winner === 'A' ? match.entryA : match.entryB;
  return {
    ...match,
    status,
    games: state.games,
    winner: state.isConfirmed ? winnerId : null,
    servingSide: state.service?.side ?? null,
    retiredSide: state.retiredSide,
    isCorrected: state.isCorrected,
    startedAt: status === 'scheduled' ? null : (match.startedAt ?? now),
    finishedAt: state.isConfirmed ? (match.finishedAt ?? now) : null,
  };
}

/** Appends `events` to the log of a locked match, and saves `match` as their result. */
export async function appendEvents(
  context: Context,
  match: Match,
  batch: queries.EventAuthor & { previousSequence: number; events: ScoringEvent[] },
): Promise<Match> {
  if (batch.previousSequence + batch.events.length > MAX_MATCH_EVENTS) {
    throw new ConflictError('log_full', 'This match has had too many changes to take another.');
  }
  await queries.insertEvents(context.db, match.id, { ...batch, receivedAt: context.clock.now() });
  return saveAndPublishMatch(context, match);
}
