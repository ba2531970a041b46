import {
  getAwardExpiry,
  groupBy,
  isRankedLevel,
  POINTS_BY_FINISH,
  type CategoryLevel,
  type Finish,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createPage, type Page } from '../../http/pagination';
import { getShownPlayer } from '../players/players.service';
import * as queries from './awards.queries';
import type { Award, AwardQuery } from './awards.schemas';
import { refreshTotals } from './totals.service';

export interface EntryResult {
  categoryId: string;
  entryId: string;
  finish: Finish;
}

/**
 * Awards the points of a finished tournament. `results` holds every entry that played. Unranked
 * categories and players without an account get nothing, and a repeated call changes nothing.
 */
export function awardRankingPoints(
  context: Context,
  tournamentId: string,
  results: EntryResult[],
): Promise<void> {
  const fields = [...groupBy(results, (result) => result.categoryId).values()];
  const awards = fields.flatMap((field) =>
    field.map(({ entryId, finish }) => ({
      entryId,
      finish,
      points: POINTS_BY_FINISH[finish],
      fieldSize: field.length,
    })),
  );
  const awardedAt = context.clock.now();
  const period = { awardedAt, expiresAt: getAwardExpiry(awardedAt) };
  return runInTransaction(context, async (context) => {
    const userIds = await queries.insertAwards(context.db, tournamentId, awards, period);
    await refreshTotals(context, userIds);
  });
}

/** Call it in the transaction in which the user accepts or declines an entry of the category. */
export async function reconcileAward(
  context: Context,
  userId: string,
  categoryId: string,
): Promise<void> {
  if (await queries.updateIsCounted(context.db, userId, categoryId, context.clock.now())) {
    await refreshTotals(context, [userId]);
  }
}

/** Points across India at `level`, by user id. A user without points is absent. */
export async function getRankingPoints(
  context: Context,
  level: CategoryLevel,
  userIds: string[],
): Promise<Map<string, number>> {
  if (!isRankedLevel(level)) return new Map();
  const rows = await queries.sumPoints(context.db, level, userIds, context.clock.now());
  return new Map(rows.map((row) => [row.userId, row.points]));
}

/** The player's unexpired awards, newest first. */
export async function listAwards(
  context: Context,
  viewerId: string | null,
  userId: string,
  query: AwardQuery,
): Promise<Page<Award>> {
  await getShownPlayer(context, viewerId, userId);
  const rows = await queries.findAwards(context.db, userId, query, context.clock.now());
  return createPage(rows, query.limit, (award) => [award.awardedAt, award.categoryId]);
}
