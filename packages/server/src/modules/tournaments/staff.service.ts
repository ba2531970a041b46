import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { InvalidFieldsError } from '../../http/errors';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { notifyUsers } from '../notifications/notifications.service';
import { getUserIdByUsername, loadPlayers } from '../players/players.service';
import * as queries from './staff.queries';
import type { StaffMember } from './staff.schemas';
import { getOwnTournament, lockOwnTournament } from './tournament-access.service';
import { publishTournamentChange } from './tournament-status.service';

const MAX_STAFF_COUNT = 60;

/** Bounds the items that one user can put in other people's inboxes. */
const ADD_SCORER_LIMIT: RateLimit = { name: 'add-scorer', maxAttempts: 100, windowSeconds: 3600 };

/** The id of the user's staff record in the tournament, or null if they are not a scorer. */
export async function findStaffId(
  context: Context,
  tournamentId: string,
  userId: string,
): Promise<string | null> {
  const staff = await queries.findStaff(context.db, tournamentId);
  return staff.find((member) => member.userId === userId)?.id ?? null;
}

export async function listStaff(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<StaffMember[]> {
  await getOwnTournament(context, userId, tournamentId);
  const staff = await queries.findStaff(context.db, tournamentId);
  const getPlayer = await loadPlayers(
    context,
    userId,
    staff.map((member) => member.userId),
  );
  return staff.map(({ id, number, userId }) => ({ id, number, player: getPlayer(userId) }));
}

export async function addScorer(
  context: Context,
  userId: string,
  tournamentId: string,
  username: string,
): Promise<void> {
  await consumeRateLimit(context, ADD_SCORER_LIMIT, userId);
  await runInTransaction(context, async (context) => {
    const tournament = await lockOwnTournament(context, userId, tournamentId);
    if (tournament.status === 'draft')
      throw new InvalidFieldsError({ username: 'Publish the tournament first.' });
    const scorerId = await getUserIdByUsername(context, username, 'username');
    if (scorerId === userId)
      throw new InvalidFieldsError({
        username: 'As the organiser, you can already score every match.',
      });
    const staff = await queries.findStaff(context.db, tournamentId);
    if (staff.some((member) => member.userId === scorerId)) return;
    if (staff.length >= MAX_STAFF_COUNT) {
      throw new InvalidFieldsError({
        username: `A tournament can have up to ${MAX_STAFF_COUNT} scorers.`,
      });
    }

    await queries.insertStaffMember(context.db, tournamentId, scorerId);
    await notifyUsers(context, [scorerId], {
      kind: 'scorerAdded',
      targetId: tournamentId,
      title: 'You are a scorer',
      body: `You can score the matches assigned to you at ${tournament.name}.`,
    });
  });
}

export function removeScorer(
  context: Context,
  userId: string,
  tournamentId: string,
  staffId: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockOwnTournament(context, userId, tournamentId);
    await queries.deleteStaffMember(context.db, tournamentId, staffId);
    await publishTournamentChange(context, tournamentId);
  });
}
