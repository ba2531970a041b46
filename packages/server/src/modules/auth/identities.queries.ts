import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';

export function findEmailUser(
  db: Database,
  email: string,
): Promise<{ id: string; googleSubject: string | null } | null> {
  return queryOptionalRow(db, sql`SELECT id, google_subject FROM users WHERE email = ${email}`);
}

export function findOrInsertEmailUser(
  db: Database,
  email: string,
  createdAt: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO users (email, created_at) VALUES (${email}, ${createdAt})
        ON CONFLICT (email) DO UPDATE SET email = excluded.email
        RETURNING id`,
  );
}

export async function updateEmail(db: Database, userId: string, email: string): Promise<void> {
  await execute(
    db,
    sql`UPDATE users SET email = ${email} WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

export function findGoogleUser(db: Database, subject: string): Promise<{ id: string } | null> {
  return queryOptionalRow(db, sql`SELECT id FROM users WHERE google_subject = ${subject}`);
}

/** Returns null if a concurrent request has taken the subject or the email. */
export function insertGoogleUser(
  db: Database,
  user: { subject: string; email: string | null; createdAt: Date },
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    sql`INSERT INTO users (google_subject, email, created_at)
        VALUES (${user.subject}, ${user.email}, ${user.createdAt})
        ON CONFLICT DO NOTHING
        RETURNING id`,
  );
}

export async function updateGoogleSubject(
  db: Database,
  userId: string,
  subject: string,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE users SET google_subject = ${subject} WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}
