import {
  getIndiaDate,
  MISSING_UPI_ID_MESSAGE,
  needsUpiId,
  type PlainDate,
  type TournamentStatus,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, InvalidFieldsError } from '../../http/errors';
import { publishChange } from '../live/live.service';
import { notifyUsers } from '../notifications/notifications.service';
import { listCategories } from './categories.service';
import {
  lockOwnTournament,
  lockTournament,
  requireNotEnded,
  requireOrganiser,
  type TournamentRow,
} from './tournament-access.service';
import * as queries from './tournaments.queries';

/** Tells viewers to refetch the tournament, its courts and the names of its entries. */
export async function publishTournamentChange(
  context: Context,
  tournamentId: string,
): Promise<void> {
  await queries.incrementVersion(context.db, tournamentId);
  await publishChange(context, {
    type: 'tournament.updated',
    tournamentId,
    recordId: tournamentId,
  });
}

export function findTournamentState(
  context: Context,
  tournamentId: string,
): Promise<TournamentRow | null> {
  return queries.findTournament(context.db, tournamentId, false);
}

/** The caller must hold the tournament's lock. */
export async function setTournamentStatus(
  context: Context,
  tournamentId: string,
  status: TournamentStatus,
): Promise<void> {
  await queries.updateStatus(context.db, tournamentId, status);
  await publishTournamentChange(context, tournamentId);
}

export function requireCurrentDates(context: Context, { endDate }: { endDate: PlainDate }): void {
  if (endDate < getIndiaDate(context.clock.now())) {
    throw new InvalidFieldsError({ endDate: 'Choose today or a later date.' });
  }
}

export function requirePublishable(upiId: string | null, categories: { feePaise: number }[]): void {
  if (categories.length === 0)
    throw new InvalidFieldsError({ categories: 'Add at least one category.' });
  if (!upiId && needsUpiId(categories)) {
    throw new InvalidFieldsError({ upiId: MISSING_UPI_ID_MESSAGE });
  }
}

/** `open` publishes a draft or reopens entries; `closed` stops entries from the app. */
export function changeEntryStatus(
  context: Context,
  userId: string,
  tournamentId: string,
  status: 'open' | 'closed',
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const tournament = await lockOwnTournament(context, userId, tournamentId);
    if (tournament.status === 'live') {
      throw new ConflictError(
        'tournament_live',
        'Play has started, so only desk entries are possible.',
      );
    }
    if (tournament.status === 'draft') {
      if (status === 'closed') {
        throw new ConflictError('tournament_draft', 'This is still a draft. Publish it first.');
      }
      requireCurrentDates(context, tournament);
    }
    requirePublishable(tournament.upiId, await listCategories(context, [tournamentId]));
    await setTournamentStatus(context, tournamentId, status);
  });
}

/**
 * Gives the user's tournament its last status, and runs `onEnd` in the same transaction. `onEnd`
 * gets the tournament with its previous status, and refuses by throwing. A repeated call has no effect.
 */
export function endTournament(
  context: Context,
  userId: string,
  { tournamentId, status }: { tournamentId: string; status: 'finished' | 'cancelled' },
  onEnd: (context: Context, tournament: TournamentRow) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const tournament = requireOrganiser(
      await lockTournament(context, userId, tournamentId),
      userId,
    );
    if (tournament.status === status) return;
    await onEnd(context, requireNotEnded(tournament));
    await setTournamentStatus(context, tournamentId, status);
  });
}

export function cancelTournament(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<void> {
  const ending = { tournamentId, status: 'cancelled' } as const;
  return endTournament(context, userId, ending, async (context, tournament) => {
    if (tournament.status === 'draft') {
      throw new ConflictError('tournament_draft', 'This is still a draft. Delete it instead.');
    }
    const involvedUserIds = await queries.findInvolvedUserIds(context.db, tournamentId);
    await notifyUsers(
      context,
      involvedUserIds.filter((id) => id !== userId),
      {
        kind: 'tournamentCancelled',
        targetId: tournamentId,
        title: 'Tournament cancelled',
        body: `${tournament.name} has been cancelled.`,
      },
    );
  });
}
