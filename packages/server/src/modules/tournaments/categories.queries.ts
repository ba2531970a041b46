import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRows } from '../../database/query';
import type { Category, CategoryInput } from './categories.schemas';

const SELECT_CATEGORIES = sql`
  SELECT id, tournament_id, name, level, type, fee_paise, cap, format, pool_size, tie_break,
         round_scoring, counts.*
  FROM categories, LATERAL (
    SELECT count(*) AS entry_count,
           count(*) FILTER (WHERE status = 'approved') AS approved_count,
           count(*) FILTER (WHERE status = 'submitted') AS submitted_count,
           coalesce(bool_or(is_drawn), false) AS is_drawn
    FROM entries WHERE category_id = categories.id
  ) counts`;

export function findCategories(db: Database, tournamentIds: string[]): Promise<Category[]> {
  return queryRows(
    db,
    sql`${SELECT_CATEGORIES} WHERE tournament_id = ANY(${tournamentIds}) ORDER BY position`,
  );
}

export function findCategory(db: Database, categoryId: string): Promise<Category | null> {
  return queryOptionalRow(db, sql`${SELECT_CATEGORIES} WHERE id = ${categoryId}`);
}

/** Makes `categories` the tournament's whole list. Each given id must belong to the tournament. */
export async function replaceCategories(
  db: Database,
  tournamentId: string,
  categories: CategoryInput[],
): Promise<void> {
  const keptIds = categories.flatMap((category) => category.id ?? []);
  const rows = categories.map((category, position) => ({ ...category, position }));
  await execute(
    db,
    sql`WITH removed AS (
          DELETE FROM categories WHERE tournament_id = ${tournamentId} AND id <> ALL(${keptIds}))
        INSERT INTO categories (id, tournament_id, position, name, level, type, fee_paise, cap, format,
                                pool_size, tie_break, round_scoring)
        SELECT coalesce(id, gen_random_uuid()), ${tournamentId}, position, name, level, type,
               "feePaise", cap, format, "poolSize", "tieBreak", "roundScoring"
        FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS category (
          id uuid, position integer, name text, level text, type text, "feePaise" integer,
          cap integer, format text, "poolSize" integer, "tieBreak" text, "roundScoring" jsonb)
        ON CONFLICT (id) DO UPDATE
        SET position = excluded.position, name = excluded.name, level = excluded.level,
            type = excluded.type, fee_paise = excluded.fee_paise, cap = excluded.cap,
            format = excluded.format, pool_size = excluded.pool_size,
            tie_break = excluded.tie_break, round_scoring = excluded.round_scoring`,
  );
}
