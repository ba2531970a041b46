import type { Finish, RankedLevel } from '@shuttle-adda/domain';
import sql, { empty } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryRows } from '../../database/query';
import type { Award, AwardQuery } from './awards.schemas';

export interface EntryAward {
  entryId: string;
  finish: Finish;
  points: number;
  fieldSize: number;
}

/**
 * Gives each account on an entry of a ranked category its award, and returns those user ids. The
 * award of a non-public player who has not accepted the entry is not counted: its boards would show
 * their city to whoever added them.
 */
export function insertAwards(
  db: Database,
  tournamentId: string,
  awards: EntryAward[],
  period: { awardedAt: Date; expiresAt: Date },
): Promise<string[]> {
  return queryColumn(
    db,
    sql`INSERT INTO ranking_awards (user_id, category_id, tournament_id, level, finish, points,
                                    field_size, city, state, awarded_at, expires_at, is_counted)
        SELECT users.id, categories.id, categories.tournament_id, categories.level, finish, points,
               "fieldSize", users.city, users.state, ${period.awardedAt}, ${period.expiresAt},
               is_accepted OR visibility = 'public' AS is_counted
        FROM jsonb_to_recordset(${JSON.stringify(awards)})
             AS award ("entryId" uuid, finish text, points integer, "fieldSize" integer)
        JOIN entry_players ON entry_id = "entryId"
        JOIN categories ON categories.id = category_id
        JOIN users ON users.id = user_id
        WHERE categories.tournament_id = ${tournamentId} AND categories.level <> 'Other'
          AND users.deleted_at IS NULL
        -- A player on two entries of one category keeps the better finish.
        ORDER BY is_counted DESC, points DESC
        ON CONFLICT DO NOTHING
        RETURNING user_id`,
  );
}

/** Counts the unexpired award only if its player has accepted an entry. Returns false if none exists. */
export async function updateIsCounted(
  db: Database,
  userId: string,
  categoryId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`UPDATE ranking_awards
        SET is_counted = EXISTS (
          SELECT FROM entry_players
          WHERE user_id = ${userId} AND category_id = ${categoryId} AND is_accepted)
        WHERE user_id = ${userId} AND category_id = ${categoryId} AND expires_at > ${now}`,
  );
  return rowCount === 1;
}

export function sumPoints(
  db: Database,
  level: RankedLevel,
  userIds: string[],
  now: Date,
): Promise<{ userId: string; points: number }[]> {
  return queryRows(
    db,
    sql`SELECT user_id, sum(points) AS points FROM ranking_awards
        WHERE user_id = ANY(${userIds}) AND level = ${level} AND is_counted AND expires_at > ${now}
        GROUP BY user_id`,
  );
}

export function findAwards(
  db: Database,
  userId: string,
  { cursor, limit }: AwardQuery,
  now: Date,
): Promise<Award[]> {
  return queryRows(
    db,
    sql`SELECT award.tournament_id, tournaments.name AS tournament_name, category_id,
               categories.name AS category_name, award.level, finish, points, field_size, city,
               awarded_at, expires_at
        FROM ranking_awards award
        JOIN categories ON categories.id = category_id
        JOIN tournaments ON tournaments.id = award.tournament_id
        WHERE user_id = ${userId} AND is_counted AND expires_at > ${now}
          ${cursor ? sql`AND (awarded_at, category_id) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY awarded_at DESC, category_id DESC
        LIMIT ${limit + 1}`,
  );
}
