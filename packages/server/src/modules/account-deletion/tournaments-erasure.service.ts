import type { Context } from '../../context';
import { deleteDraft } from '../tournaments/tournament-setup.service';
import {
  cancelTournament,
  publishTournamentChange,
} from '../tournaments/tournament-status.service';
import * as queries from './tournaments-erasure.queries';

export async function previewTournamentsErasure(
  context: Context,
  userId: string,
): Promise<{ activeTournamentCount: number; draftTournamentCount: number }> {
  const tournaments = await queries.findUnfinishedTournaments(context.db, userId);
  const draftTournamentCount = tournaments.filter(({ status }) => status === 'draft').length;
  return { activeTournamentCount: tournaments.length - draftTournamentCount, draftTournamentCount };
}

/** Ends the user's roles as organiser and scorer. Played results stay. */
export async function eraseUserTournaments(context: Context, userId: string): Promise<void> {
  await queries.lockInvolvedTournaments(context.db, userId);
  for (const { id, status } of await queries.findUnfinishedTournaments(context.db, userId)) {
    if (status === 'draft') await deleteDraft(context, userId, id);
    else await cancelTournament(context, userId, id);
  }
  await queries.clearUpiIds(context.db, userId);
  for (const tournamentId of await queries.deleteStaffRecords(context.db, userId)) {
    await publishTournamentChange(context, tournamentId);
  }
}
