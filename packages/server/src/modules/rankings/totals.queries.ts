import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryRow } from '../../database/query';

/** Serialises changes to the totals until the transaction ends. Reads do not wait for it. */
export async function lockTotals(db: Database): Promise<void> {
  await execute(db, sql`SELECT pg_advisory_xact_lock(hashtext('ranking_totals'))`);
}

export function findNextExpiry(db: Database): Promise<{ expiresAt: Date | null }> {
  return queryRow(
    db,
    sql`SELECT min(expires_at) AS expires_at FROM ranking_awards WHERE is_counted`,
  );
}

/** Returns the user id of each award that it marked. */
export function markExpiredAwards(db: Database, now: Date): Promise<string[]> {
  return queryColumn(
    db,
    sql`UPDATE ranking_awards SET is_counted = false
        WHERE is_counted AND expires_at <= ${now} RETURNING user_id`,
  );
}

/** Runs `change` on ranking_totals, and adds `step` to the histogram for each row that it touches. */
async function changeTotals(db: Database, change: Sql, step: 1 | -1): Promise<void> {
  await execute(
    db,
    sql`WITH changed AS (${change} RETURNING level, state, city, points)
        INSERT INTO ranking_histogram (level, state, city, points, player_count)
        SELECT level, state, city, points, count(*) * ${step}
        FROM changed GROUP BY level, state, city, points
        ON CONFLICT (level, state, city, points)
        DO UPDATE SET player_count = ranking_histogram.player_count + excluded.player_count`,
  );
}

export function deleteTotals(db: Database, userIds: string[]): Promise<void> {
  return changeTotals(db, sql`DELETE FROM ranking_totals WHERE user_id = ANY(${userIds})`, -1);
}

/** Each award counts on three boards: India's, its state's and its city's. */
export function insertTotals(db: Database, userIds: string[]): Promise<void> {
  const insertion = sql`
    INSERT INTO ranking_totals (user_id, level, state, city, points, tournament_count, sort_key)
    SELECT user_id, level, board.state, board.city, sum(points), count(DISTINCT tournament_id),
           md5(min(sort_salt::text) || board.state || board.city)::uuid
    FROM ranking_awards award,
         LATERAL (VALUES ('', ''), (award.state, ''), (award.state, lower(award.city)))
         AS board (state, city)
    WHERE user_id = ANY(${userIds}) AND is_counted
      AND board.state IS NOT NULL AND board.city IS NOT NULL
    GROUP BY user_id, level, board.state, board.city`;
  return changeTotals(db, insertion, 1);
}
