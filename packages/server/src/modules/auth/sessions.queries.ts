import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';

export async function insertSession(
  db: Database,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO sessions (token_hash, user_id, expires_at)
        VALUES (${session.tokenHash}, ${session.userId}, ${session.expiresAt})`,
  );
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
