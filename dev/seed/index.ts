import type { Context } from '../../packages/server/src/context';
import { runInTransaction } from '../../packages/server/src/database/transaction';
import { seedGames } from './games';
import { seedTournaments } from './tournaments';
import { seedUsers } from './users';
import { seedVenues } from './venues';

/** Fills a database that has no users. One transaction, so an interrupted seed leaves it empty. */
export async function seedEmptyDatabase(context: Context): Promise<void> {
  const { rowCount } = await context.db.query('SELECT FROM users LIMIT 1');
  if (rowCount) return;
  await runInTransaction(context, async (context) => {
    const users = await seedUsers(context);
    await seedVenues(context, users);
    await seedGames(context, users);
    await seedTournaments(context, users);
  });
}
