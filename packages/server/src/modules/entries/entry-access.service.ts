import {
  listEntryActions,
  type EntryAction,
  type EntryRole,
  type TournamentStatus,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors';
import type { Category } from '../tournaments/categories.schemas';
import { getCategory } from '../tournaments/categories.service';
import {
  getVisibleTournament,
  lockTournament,
  requireNotEnded,
  type TournamentRow,
} from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import { getEntryRecord, type EntryRecord } from './entry-records.service';

/** An entry with what surrounds it, as one user reaches it. */
export interface EntryAccess<Tournament = TournamentRow> {
  userId: string;
  entry: EntryRecord;
  category: Category;
  tournament: Tournament;
}

export type EntryViewpoint = EntryAccess<{ organiserId: string; status: TournamentStatus }>;

export function getEntryRole(entry: EntryRecord, userId: string): EntryRole | null {
  const position = entry.players.findIndex((player) => player.userId === userId);
  if (position === -1) return null;
  if (!entry.players[position]?.isAccepted) return 'invitee';
  return position === 0 ? 'entrant' : 'partner';
}

export function canSeePayment({ entry, tournament, userId }: EntryViewpoint): boolean {
  return tournament.organiserId === userId || getEntryRole(entry, userId) === 'entrant';
}

export function listActions({
  entry,
  category,
  tournament,
  userId,
}: EntryViewpoint): EntryAction[] {
  return listEntryActions({
    status: entry.status,
    isDrawn: entry.isDrawn,
    hasAcceptedPartner: entry.players[1]?.isAccepted ?? false,
    categoryType: category.type,
    tournamentStatus: tournament.status,
    role: getEntryRole(entry, userId),
    isOrganiser: tournament.organiserId === userId,
  });
}

const ACTION_REFUSALS: Record<EntryAction, string> = {
  submit: 'Only the player who made this entry can submit it.',
  setPartner: 'You cannot change the partner of this entry.',
  accept: 'You have no invitation to this entry.',
  leave: 'You cannot leave this entry. Withdraw it instead.',
  withdraw: 'Only the player who made this entry can withdraw it.',
};

export function requireAction(access: EntryAccess, action: EntryAction): void {
  if (listActions(access).includes(action)) return;
  const { entry, tournament } = access;
  requireNotEnded(tournament);
  if (entry.status === 'withdrawn') {
    throw new ConflictError('entry_withdrawn', 'This entry was withdrawn.');
  }
  if (action === 'submit' && entry.status === 'approved') {
    throw new ConflictError('entry_approved', 'This entry is already approved.');
  }
  if (entry.isDrawn) {
    throw new ConflictError('entry_drawn', 'The draw is made, so this entry cannot change here.');
  }
  throw new ForbiddenError(ACTION_REFUSALS[action]);
}

/** An entry exists only for its players and its organiser. */
export async function getEntryAccess(
  context: Context,
  userId: string,
  entryId: string,
): Promise<EntryAccess> {
  const entry = await getEntryRecord(context, entryId);
  const tournament = await getVisibleTournament(context, userId, entry.tournamentId);
  if (tournament.organiserId !== userId && !getEntryRole(entry, userId)) {
    throw new NotFoundError('entry');
  }
  return { userId, entry, tournament, category: await getCategory(context, entry.categoryId) };
}

/** Runs `change` under the tournament's lock, then tells the tournament's viewers. */
export function changeEntry(
  context: Context,
  userId: string,
  entryId: string,
  change: (context: Context, access: EntryAccess) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { tournamentId } = await getEntryRecord(context, entryId);
    await lockTournament(context, userId, tournamentId);
    await change(context, await getEntryAccess(context, userId, entryId));
    await publishTournamentChange(context, tournamentId);
  });
}
