import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute } from '../../database/query';

export async function pingDatabase(db: Database): Promise<void> {
  await execute(db, sql`SELECT 1`);
}

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  await execute(db, sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await execute(db, sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
  await execute(
    db,
    sql`DELETE FROM idempotency_keys WHERE created_at <= ${now}::timestamptz - interval '30 days'`,
  );
}
