import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';

/** Returns false if the account is deleted. The row lock waits for a deletion in progress. */
export async function insertSession(
  db: Database,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`INSERT INTO sessions (token_hash, user_id, expires_at)
        SELECT ${session.tokenHash}, id, ${session.expiresAt}
        FROM users WHERE id = ${session.userId} AND deleted_at IS NULL FOR SHARE`,
  );
  return rowCount === 1;
}

export function findSession(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<{ userId: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT user_id FROM sessions WHERE token_hash = ${tokenHash} AND expires_at > ${now}`,
  );
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await execute(db, sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export async function deleteUserSessions(
  db: Database,
  userId: string,
  keptTokenHash: Buffer | null,
): Promise<void> {
  await execute(
    db,
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND token_hash IS DISTINCT FROM ${keptTokenHash}`,
  );
}
