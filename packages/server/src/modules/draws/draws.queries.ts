import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow } from '../../database/query';
import type { CategoryDraw, PoolRecord } from './draws.schemas';

export interface DrawRow extends CategoryDraw {
  resultsVersion: number;
  lotSalt: number;
  waivedRetirementMatchIds: string[];
}

/** A category without a stored draw gets an empty one at version 0. `categoryId` must exist. */
export function getDrawRow(db: Database, categoryId: string): Promise<DrawRow> {
  return queryRow(
    db,
    sql`SELECT categories.id AS category_id, tournament_id, coalesce(version, 0) AS version,
               coalesce(results_version, 0) AS results_version,
               coalesce(is_locked, false) AS is_locked, coalesce(lot_salt, 0) AS lot_salt,
               coalesce(slots, '[]') AS slots, coalesce(retired_entry_ids, '{}') AS retired_entry_ids,
               coalesce(waived_retirement_match_ids, '{}') AS waived_retirement_match_ids,
               (SELECT coalesce(json_agg(json_build_object(
                         'id', id, 'index', index, 'name', name, 'entryIds', entry_ids) ORDER BY index), '[]')
                FROM pools WHERE pools.category_id = categories.id) AS pools
        FROM categories LEFT JOIN draws ON draws.category_id = categories.id
        WHERE categories.id = ${categoryId}`,
  );
}

/** Saves every field of `draw` except its pools. */
export async function upsertDraw(db: Database, draw: DrawRow): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO draws (category_id, version, results_version, is_locked, lot_salt, slots,
                           retired_entry_ids, waived_retirement_match_ids)
        VALUES (${draw.categoryId}, ${draw.version}, ${draw.resultsVersion}, ${draw.isLocked},
                ${draw.lotSalt}, ${JSON.stringify(draw.slots)}, ${draw.retiredEntryIds},
                ${draw.waivedRetirementMatchIds})
        ON CONFLICT (category_id) DO UPDATE
        SET version = excluded.version, results_version = excluded.results_version,
            is_locked = excluded.is_locked, lot_salt = excluded.lot_salt, slots = excluded.slots,
            retired_entry_ids = excluded.retired_entry_ids,
            waived_retirement_match_ids = excluded.waived_retirement_match_ids`,
  );
}

export async function upsertPools(
  db: Database,
  categoryId: string,
  pools: PoolRecord[],
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO pools (id, category_id, index, name, entry_ids)
        SELECT id, ${categoryId}, index, name, "entryIds"
        FROM jsonb_to_recordset(${JSON.stringify(pools)}) AS pool (id uuid, index integer, name text, "entryIds" uuid[])
        ON CONFLICT (id) DO UPDATE SET entry_ids = excluded.entry_ids`,
  );
}

export async function deletePools(db: Database, poolIds: string[]): Promise<void> {
  await execute(db, sql`DELETE FROM pools WHERE id = ANY(${poolIds})`);
}
