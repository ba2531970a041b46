import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors';
import { findTournament, type TournamentRow } from './tournaments.queries';

export type { TournamentRow };

function requireVisible(tournament: TournamentRow | null, viewerId: string | null): TournamentRow {
  if (!tournament || (tournament.status === 'draft' && tournament.organiserId !== viewerId)) {
    throw new NotFoundError('tournament');
  }
  return tournament;
}

export function requireOrganiser(tournament: TournamentRow, userId: string): TournamentRow {
  if (tournament.organiserId !== userId)
    throw new ForbiddenError('Only the organiser can do this.');
  return tournament;
}

export function requireNotEnded(tournament: TournamentRow): TournamentRow {
  if (hasTournamentEnded(tournament.status)) {
    throw new ConflictError('tournament_ended', `This tournament is ${tournament.status}.`);
  }
  return tournament;
}

/** A draft is visible to its organiser only. */
export async function getVisibleTournament(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<TournamentRow> {
  return requireVisible(await findTournament(context.db, tournamentId, false), viewerId);
}

export async function getOwnTournament(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<TournamentRow> {
  return requireOrganiser(await getVisibleTournament(context, userId, tournamentId), userId);
}

/**
 * Serialises every change to a tournament's entries, draws, schedule and status. Take it before any
 * other row lock, and read what the change depends on after it.
 */
export async function lockTournament(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<TournamentRow> {
  return requireVisible(await findTournament(context.db, tournamentId, true), viewerId);
}

/** Locks a tournament that `userId` organises and that has not ended. */
export async function lockOwnTournament(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<TournamentRow> {
  return requireNotEnded(
    requireOrganiser(await lockTournament(context, userId, tournamentId), userId),
  );
}
