import { findCallBlocker, formatTime, isMatchOnCourt, isMatchStarted } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError } from '../../http/errors';
import { loadEntryNames } from '../entries/entry-names.service';
import { getEntryRecord } from '../entries/entry-records.service';
import type { Match } from '../matches/matches.schemas';
import { getCourt, toQueueState, type TournamentDay } from './tournament-day.service';

export function requireNotStarted(match: Match): void {
  if (isMatchStarted(match))
    throw new ConflictError('match_started', 'This match has already started.');
}

export function requireFreeCourt(day: TournamentDay, courtId: string): void {
  const court = getCourt(day, courtId);
  if (court.isClosed) throw new ConflictError('court_closed', `${court.name} is closed.`);
  if (day.matches.some((match) => match.courtId === courtId && isMatchOnCourt(match))) {
    throw new ConflictError('court_busy', `${court.name} already has a match on it.`);
  }
}

export async function requireAvailablePlayers(
  context: Context,
  day: TournamentDay,
  match: Match,
  overridesRest: boolean,
): Promise<void> {
  const blocker = findCallBlocker(toQueueState(day, context.clock.now()), match);
  if (!blocker || (blocker.type === 'resting' && overridesRest)) return;
  if (blocker.type === 'undecided') {
    throw new ConflictError(
      'match_undecided',
      'This match is still waiting for an earlier result.',
    );
  }

  const entry = await getEntryRecord(context, blocker.entryId);
  const { name } = (await loadEntryNames(context, day.tournament.organiserId, [entry]))(entry);
  const subject = entry.players.length > 1 ? `A player of ${name}` : name;
  if (blocker.type === 'notCheckedIn')
    throw new ConflictError('not_checked_in', `Check in ${name} first.`);
  if (blocker.type === 'resting') {
    throw new ConflictError(
      'player_resting',
      `${subject} is resting until ${formatTime(blocker.restEndsAt)}.`,
    );
  }
  const { courtId } = blocker.match;
  const location = courtId ? `on ${getCourt(day, courtId).name}` : 'in another match';
  throw new ConflictError('player_busy', `${subject} is ${location}.`);
}
