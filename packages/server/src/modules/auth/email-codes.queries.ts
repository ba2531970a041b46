import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';

/** Starts the resend delay. Returns false if the previous delay has not ended. */
export async function claimSend(
  db: Database,
  emailHash: Buffer,
  now: Date,
  resendAt: Date,
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`INSERT INTO email_codes (email_hash, expires_at, resend_at)
        VALUES (${emailHash}, ${resendAt}, ${resendAt})
        ON CONFLICT (email_hash) DO UPDATE SET resend_at = excluded.resend_at
        WHERE email_codes.resend_at <= ${now}`,
  );
  return rowCount === 1;
}

export async function releaseSend(db: Database, emailHash: Buffer, now: Date): Promise<void> {
  await execute(db, sql`UPDATE email_codes SET resend_at = ${now} WHERE email_hash = ${emailHash}`);
}

export function findResendTime(
  db: Database,
  emailHash: Buffer,
): Promise<{ resendAt: Date } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT resend_at FROM email_codes WHERE email_hash = ${emailHash}`,
  );
}

export async function saveCode(
  db: Database,
  code: { emailHash: Buffer; codeHash: string; expiresAt: Date; resendAt: Date },
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO email_codes (email_hash, code_hash, expires_at, resend_at)
        VALUES (${code.emailHash}, ${code.codeHash}, ${code.expiresAt}, ${code.resendAt})
        ON CONFLICT (email_hash) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
  );
}

/** Counts one attempt on the address's unexpired code, if it has one. */
export function countAttempt(
  db: Database,
  emailHash: Buffer,
  now: Date,
): Promise<{ codeHash: string; attemptCount: number } | null> {
  return queryOptionalRow(
    db,
    sql`UPDATE email_codes SET attempt_count = attempt_count + 1
        WHERE email_hash = ${emailHash} AND code_hash IS NOT NULL AND expires_at > ${now}
        RETURNING code_hash, attempt_count`,
  );
}

/** Returns false if another request has used or replaced the code. */
export async function deleteCode(
  db: Database,
  emailHash: Buffer,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`DELETE FROM email_codes WHERE email_hash = ${emailHash} AND code_hash = ${codeHash}`,
  );
  return rowCount === 1;
}

export async function deleteAddress(db: Database, emailHash: Buffer): Promise<void> {
  await execute(db, sql`DELETE FROM email_codes WHERE email_hash = ${emailHash}`);
}

export async function deleteExpiredCodes(db: Database, now: Date): Promise<void> {
  await execute(
    db,
    sql`DELETE FROM email_codes WHERE expires_at <= ${now} AND resend_at <= ${now}`,
  );
}
