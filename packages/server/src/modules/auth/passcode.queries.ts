import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryOptionalRow } from '../../database/query';

/** Returns null if the username is taken. */
export function insertPasscodeUser(
  db: Database,
  user: { username: string; passcodeHash: string; createdAt: Date },
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    sql`INSERT INTO users (username, passcode_hash, created_at)
        VALUES (${user.username}, ${user.passcodeHash}, ${user.createdAt})
        ON CONFLICT (username) DO NOTHING
        RETURNING id`,
  );
}

export function findPasscodeUser(
  db: Database,
  username: string,
): Promise<{ id: string; passcodeHash: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT id, passcode_hash FROM users WHERE username = ${username} AND passcode_hash IS NOT NULL`,
  );
}
