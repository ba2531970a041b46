import pg from 'pg';
import type { Context } from '../context';

/** Runs `operation` in a transaction, or in the caller's if `context` already belongs to one. */
export async function runInTransaction<Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (!(context.db instanceof pg.Pool)) return operation(context);

  const client = await context.db.connect();
  try {
    await client.query('BEGIN');
    const result = await operation({ ...context, db: client });
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
