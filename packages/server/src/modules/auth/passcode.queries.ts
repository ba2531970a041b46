import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';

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

/** Returns false if the passcode has changed. If not, it cannot change until the transaction ends. */
export async function lockPasscode(
  db: Database,
  userId: string,
  passcodeHash: string | null,
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`SELECT FROM users WHERE id = ${userId} AND passcode_hash IS NOT DISTINCT FROM ${passcodeHash}
        FOR NO KEY UPDATE`,
  );
  return rowCount === 1;
}

export function getCredentials(
  db: Database,
  userId: string,
): Promise<{ username: string | null; passcodeHash: string | null }> {
  return queryRow(db, sql`SELECT username, passcode_hash FROM users WHERE id = ${userId}`);
}

export async function updatePasscodeHash(
  db: Database,
  userId: string,
  passcodeHash: string,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE users SET passcode_hash = ${passcodeHash} WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}
