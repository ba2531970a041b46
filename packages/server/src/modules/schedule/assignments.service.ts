import { isMatchCalled, isMatchOnCourt } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import { findStaffMember, updateCourt } from './assignments.queries';
import type { CourtChange, MatchAssignment } from './assignments.schemas';
import { requireFreeCourt } from './call-rules.service';
import { clearCall, saveAssignment, saveCall } from './match-calls.service';
import { changeOwnDay, changeOwnMatch } from './organiser-changes.service';
import { getCourt, type TournamentDay } from './tournament-day.service';

async function requireStaffMember(
  context: Context,
  tournamentId: string,
  staffId: string,
): Promise<void> {
  if (!(await findStaffMember(context.db, tournamentId, staffId))) {
    throw new InvalidFieldsError({ staffId: 'Choose one of this tournament’s scorers.' });
  }
}

/** A waiting match may be assigned to a busy court. One that is on court moves, so it needs a free one. */
async function assignCourt(
  context: Context,
  day: TournamentDay,
  match: Match,
  courtId: string | null,
): Promise<void> {
  const court = courtId === null ? null : getCourt(day, courtId);
  if (court && isMatchOnCourt(match)) requireFreeCourt(day, court.id);
  if (!isMatchCalled(match)) await saveAssignment(context, day, match.id, { courtId });
  else if (court) await saveCall(context, day, { matchId: match.id, courtId: court.id });
  else await clearCall(context, day, match.id);
}

export function assignMatch(
  context: Context,
  userId: string,
  matchId: string,
  assignment: MatchAssignment,
): Promise<void> {
  return changeOwnMatch(context, userId, matchId, async (context, day, match) => {
    const { courtId = match.courtId, staffId = match.staffId } = assignment;
    if (staffId) await requireStaffMember(context, match.tournamentId, staffId);
    if (staffId !== match.staffId) await saveAssignment(context, day, matchId, { staffId });
    if (courtId !== match.courtId) await assignCourt(context, day, match, courtId);
  });
}

/** A match that is on a court when it closes is played to its end. */
export function changeCourt(
  context: Context,
  userId: string,
  { tournamentId, courtId }: { tournamentId: string; courtId: string },
  change: CourtChange,
): Promise<void> {
  return changeOwnDay(context, userId, tournamentId, async (context, day) => {
    const court = getCourt(day, courtId);
    if (change.staffId) await requireStaffMember(context, tournamentId, change.staffId);
    await updateCourt(context.db, Object.assign(court, change));
    await publishTournamentChange(context, tournamentId);
  });
}
