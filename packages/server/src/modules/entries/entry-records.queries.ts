import type { EntryStatus, PaymentMethod, RefundOutcome } from '@shuttle-adda/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow, queryRows } from '../../database/query';

export interface EntryPlayerRecord {
  userId: string | null;
  placeholderId: string | null;
  placeholderName: string | null;
  /** False for a placeholder, and for a user who was added by someone else and has not accepted. */
  isAccepted: boolean;
}

/** An entry as stored. It holds user ids and payment details, so it is never a response. */
export interface EntryRecord {
  id: string;
  tournamentId: string;
  categoryId: string;
  number: number;
  status: EntryStatus;
  source: 'app' | 'desk';
  feePaise: number;
  screenshotId: string | null;
  txnRef: string | null;
  rejectReason: string | null;
  paymentMethod: PaymentMethod | null;
  refundOutcome: RefundOutcome | null;
  passCode: string;
  checkedIn: boolean;
  noShow: boolean;
  isDrawn: boolean;
  seed: number | null;
  createdAt: Date;
  submittedAt: Date | null;
  /** The entrant, then the partner if there is one. */
  players: EntryPlayerRecord[];
}

export type EntryScope =
  | { entryIds: string[] }
  | { categoryId: string }
  | { tournamentId: string }
  | { userId: string }
  | { passCode: string };

export type NewEntry = Pick<
  EntryRecord,
  'tournamentId' | 'categoryId' | 'status' | 'source' | 'feePaise' | 'createdAt' | 'submittedAt'
>;

function getScopeCondition(scope: EntryScope): Sql {
  if ('entryIds' in scope) return sql`id = ANY(${scope.entryIds})`;
  if ('passCode' in scope) return sql`pass_code = ${scope.passCode}`;
  if ('userId' in scope) {
    return sql`id IN (SELECT entry_id FROM entry_players WHERE user_id = ${scope.userId})`;
  }
  return 'categoryId' in scope
    ? sql`category_id = ${scope.categoryId}`
    : sql`tournament_id = ${scope.tournamentId}`;
}

export function findEntries(db: Database, scope: EntryScope): Promise<EntryRecord[]> {
  return queryRows(
    db,
    sql`SELECT id, tournament_id, category_id, number, status, source, fee_paise, screenshot_id,
               txn_ref, reject_reason, payment_method, refund_outcome, pass_code,
               checked_in, no_show, is_drawn, seed, created_at, submitted_at,
               (SELECT coalesce(json_agg(json_build_object(
                         'userId', user_id, 'placeholderId', placeholder_id,
                         'placeholderName', placeholders.name, 'isAccepted', is_accepted
                       ) ORDER BY position), '[]')
                FROM entry_players LEFT JOIN placeholders ON placeholders.id = placeholder_id
                WHERE entry_id = entries.id) AS players
        FROM entries WHERE ${getScopeCondition(scope)} ORDER BY number`,
  );
}

export function insertEntry(db: Database, entry: NewEntry): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`WITH counter AS (
          UPDATE tournaments SET last_entry_number = last_entry_number + 1
          WHERE id = ${entry.tournamentId} RETURNING last_entry_number)
        INSERT INTO entries (tournament_id, category_id, number, status, source, fee_paise, created_at, submitted_at)
        SELECT ${entry.tournamentId}, ${entry.categoryId}, last_entry_number, ${entry.status}, ${entry.source},
               ${entry.feePaise}, ${entry.createdAt}, ${entry.submittedAt}
        FROM counter RETURNING id`,
  );
}

export async function updateEntries(db: Database, entries: EntryRecord[]): Promise<void> {
  await execute(
    db,
    sql`WITH changed AS (
          UPDATE entries
          SET status = entry.status, screenshot_id = "screenshotId", txn_ref = "txnRef",
              reject_reason = "rejectReason", checked_in = "checkedIn", no_show = "noShow",
              is_drawn = "isDrawn", seed = entry.seed, submitted_at = "submittedAt",
              payment_method = "paymentMethod", refund_outcome = "refundOutcome"
          FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (
            id uuid, status text, "screenshotId" uuid, "txnRef" text, "rejectReason" text,
            "checkedIn" boolean, "noShow" boolean, "isDrawn" boolean, seed integer, "submittedAt" timestamptz,
            "paymentMethod" text, "refundOutcome" text)
          WHERE entries.id = entry.id
          RETURNING entries.id, entries.status)
        UPDATE entry_players SET is_active = false
        FROM changed WHERE entry_id = changed.id AND changed.status = 'withdrawn'`,
  );
}
