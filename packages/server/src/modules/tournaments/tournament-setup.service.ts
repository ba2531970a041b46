import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, InvalidFieldsError } from '../../http/errors';
import { callNextMatches } from '../schedule/court-queue.service';
import { resolveVenueChoice } from '../venues/venue-choice.service';
import { replaceCategories } from './categories.service';
import { lockOwnTournament } from './tournament-access.service';
import {
  publishTournamentChange,
  requireCurrentDates,
  requirePublishable,
} from './tournament-status.service';
import * as queries from './tournaments.queries';
import type { TournamentInput } from './tournaments.schemas';

/** Creates a draft and returns its id. */
export function createTournament(
  context: Context,
  creator: Creator,
  input: TournamentInput,
): Promise<string> {
  return createOnce(context, 'tournament', creator, async (context) => {
    requireCurrentDates(context, input);
    const { id } = await queries.insertTournament(context.db, {
      ...input,
      venueId: await resolveVenueChoice(context, creator.userId, input.venue),
      organiserId: creator.userId,
      createdAt: context.clock.now(),
    });
    await queries.replaceCourts(context.db, id, input.courtNames);
    await replaceCategories(context, id, input.categories);
    return id;
  });
}

export function updateTournament(
  context: Context,
  userId: string,
  tournamentId: string,
  input: TournamentInput,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const tournament = await lockOwnTournament(context, userId, tournamentId);
    if (input.endDate !== tournament.endDate) requireCurrentDates(context, input);
    if (tournament.status !== 'draft') requirePublishable(input.upiId, input.categories);
    const [busyCourtName] = await queries.findBusyCourtNames(
      context.db,
      tournamentId,
      input.courtNames.length,
    );
    if (busyCourtName) {
      throw new InvalidFieldsError({
        courtNames: `${busyCourtName} has a match on it, so it cannot be removed yet.`,
      });
    }

    const venueId = await resolveVenueChoice(context, userId, input.venue, tournament.venueId);
    await queries.updateTournament(context.db, tournamentId, { ...input, venueId });
    await queries.replaceCourts(context.db, tournamentId, input.courtNames);
    await replaceCategories(context, tournamentId, input.categories);
    await publishTournamentChange(context, tournamentId);
    await callNextMatches(context, tournamentId);
  });
}

export function deleteDraft(context: Context, userId: string, tournamentId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const tournament = await lockOwnTournament(context, userId, tournamentId);
    if (tournament.status !== 'draft') {
      throw new ConflictError(
        'tournament_published',
        'This tournament is published. Cancel it instead.',
      );
    }
    await queries.deleteTournament(context.db, tournamentId);
  });
}
