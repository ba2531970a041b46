import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';
import type { Account, ProfileInput } from './profile.schemas';

type AccountRow = Omit<Account, 'photoUrl'> & { photoId: string | null };

export function getAccountRow(db: Database, userId: string): Promise<AccountRow> {
  return queryRow(
    db,
    sql`SELECT id, username, email, name, city, state, level, visibility, photo_id,
               passcode_hash IS NOT NULL AS has_passcode, name IS NOT NULL AS has_profile
        FROM users WHERE id = ${userId}`,
  );
}

export async function updateProfile(
  db: Database,
  userId: string,
  profile: ProfileInput,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE users
        SET name = ${profile.name}, username = ${profile.username}, city = ${profile.city},
            state = ${profile.state}, level = ${profile.level}, visibility = ${profile.visibility}
        WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

/** Returns null if the account is deleted. */
export function lockPhoto(
  db: Database,
  userId: string,
): Promise<{ photoId: string | null } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT photo_id FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR NO KEY UPDATE`,
  );
}

export async function updatePhotoId(db: Database, userId: string, photoId: string): Promise<void> {
  await execute(db, sql`UPDATE users SET photo_id = ${photoId} WHERE id = ${userId}`);
}
