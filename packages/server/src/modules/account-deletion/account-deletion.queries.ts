import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';

/** Returns null if the account is already deleted. */
export function lockUser(
  db: Database,
  userId: string,
): Promise<{ email: string | null; photoId: string | null } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT email, photo_id FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR NO KEY UPDATE`,
  );
}

export async function anonymiseUser(db: Database, userId: string, deletedAt: Date): Promise<void> {
  await execute(
    db,
    sql`UPDATE users
        SET username = NULL, passcode_hash = NULL, email = NULL, google_subject = NULL, name = NULL,
            city = NULL, state = NULL, level = NULL, visibility = 'private', deleted_at = ${deletedAt}
        WHERE id = ${userId}`,
  );
}

export async function deleteIdempotencyKeys(db: Database, userId: string): Promise<void> {
  await execute(db, sql`DELETE FROM idempotency_keys WHERE user_id = ${userId}`);
}
