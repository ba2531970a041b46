import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import * as queries from './totals.queries';

/** Recomputes the stored totals of `userIds` from their counted awards. */
export function refreshTotals(context: Context, userIds: string[]): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await queries.lockTotals(db);
    await queries.deleteTotals(db, userIds);
    await queries.insertTotals(db, userIds);
  });
}

/**
 * Removes expired awards from the totals. Every read of the totals calls this first, so an expired
 * award never counts, even if the scheduled job is late. With nothing due it is one index lookup.
 */
export async function expireAwards(context: Context): Promise<void> {
  const now = context.clock.now();
  const { expiresAt } = await queries.findNextExpiry(context.db);
  if (!expiresAt || expiresAt > now) return;
  await runInTransaction(context, async (context) => {
    await queries.lockTotals(context.db);
    await refreshTotals(context, await queries.markExpiredAwards(context.db, now));
  });
}
