import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { InvalidFieldsError, NotFoundError } from '../../http/errors';
import { saveAndPublishMatch } from '../matches/matches.service';
import { lockOwnTournament } from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import * as queries from './assignments.queries';
import type { CourtChange, MatchAssignment } from './assignments.schemas';
import { callNextMatches } from './court-queue.service';
import { changeOwnMatch } from './match-access.service';

async function requireStaffMember(
  context: Context,
  tournamentId: string,
  staffId: string,
): Promise<void> {
  if (!(await queries.findStaffMember(context.db, tournamentId, staffId))) {
    throw new InvalidFieldsError({ staffId: 'Choose one of this tournament’s scorers.' });
  }
}

export function assignMatch(
  context: Context,
  userId: string,
  matchId: string,
  assignment: MatchAssignment,
): Promise<void> {
  return changeOwnMatch(context, userId, matchId, async (context, match) => {
    const { courtId = match.courtId, staffId = match.staffId } = assignment;
    if (staffId) await requireStaffMember(context, match.tournamentId, staffId);
    if (courtId && !(await queries.findCourt(context.db, match.tournamentId, courtId))) {
      throw new NotFoundError('court');
    }
    await saveAndPublishMatch(context, { ...match, courtId, staffId });
  });
}

/** A match that is on a court when it closes is played to its end. */
export function changeCourt(
  context: Context,
  userId: string,
  { tournamentId, courtId }: { tournamentId: string; courtId: string },
  change: CourtChange,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockOwnTournament(context, userId, tournamentId);
    const court = await queries.findCourt(context.db, tournamentId, courtId);
    if (!court) throw new NotFoundError('court');
    if (change.staffId) await requireStaffMember(context, tournamentId, change.staffId);
    await queries.updateCourt(context.db, { ...court, ...change });
    await publishTournamentChange(context, tournamentId);
    await callNextMatches(context, tournamentId);
  });
}
