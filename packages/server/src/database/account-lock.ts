import sql from 'sql-template-tag';
import type { Context } from '../context';
import { UnauthorizedError } from '../http/errors';
import { execute } from './query';

/** Waits for a deletion of the account, which would not erase a record created beside it. */
export async function lockExistingAccount(context: Context, userId: string): Promise<void> {
  const userCount = await execute(
    context.db,
    sql`SELECT FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR SHARE`,
  );
  if (userCount === 0) throw new UnauthorizedError();
}
