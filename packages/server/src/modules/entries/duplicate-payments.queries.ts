import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRows } from '../../database/query';

const MAX_DUPLICATES_PER_ENTRY = 3;

export interface DuplicateRow {
  entryId: string;
  otherEntryId: string;
  tournamentName: string;
  isSameReference: boolean;
  isSameScreenshot: boolean;
}

/** For each of `entryIds`, the organiser's earliest other entries with its reference or screenshot. */
export function findDuplicates(
  db: Database,
  organiserId: string,
  entryIds: string[],
): Promise<DuplicateRow[]> {
  return queryRows(
    db,
    sql`SELECT entry.id AS entry_id, duplicate.*
        FROM entries entry
        JOIN images screenshot ON screenshot.id = entry.screenshot_id,
        LATERAL (
          SELECT other.id AS other_entry_id, tournaments.name AS tournament_name,
                 bool_or(other.is_by_reference) AS is_same_reference,
                 bool_or(NOT other.is_by_reference) AS is_same_screenshot
          FROM (SELECT id, tournament_id, created_at, true AS is_by_reference
                FROM entries WHERE txn_ref = entry.txn_ref
                UNION ALL
                SELECT entries.id, tournament_id, created_at, false
                FROM images JOIN entries ON screenshot_id = images.id
                WHERE content_hash = screenshot.content_hash) other
          JOIN tournaments ON tournaments.id = other.tournament_id
          WHERE other.id <> entry.id AND tournaments.organiser_id = ${organiserId}
          GROUP BY other.id, other.created_at, tournaments.name
          ORDER BY other.created_at LIMIT ${MAX_DUPLICATES_PER_ENTRY}
        ) duplicate
        WHERE entry.id = ANY(${entryIds})`,
  );
}
