import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';
import type { EntryPlayerRecord } from './entry-records.queries';

export type StoredPlayer = Omit<EntryPlayerRecord, 'placeholderName'>;

/** Returns false if the player already has an active entry in the category. */
export async function insertEntryPlayer(
  db: Database,
  entryId: string,
  position: number,
  player: StoredPlayer,
): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`INSERT INTO entry_players (entry_id, position, category_id, user_id, placeholder_id, is_accepted, is_active)
        SELECT id, ${position}, category_id, ${player.userId}, ${player.placeholderId},
               ${player.isAccepted}, status <> 'withdrawn'
        FROM entries WHERE id = ${entryId}
        ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export async function deleteEntryPlayers(
  db: Database,
  entryId: string,
  positions: number[],
): Promise<void> {
  await execute(
    db,
    sql`DELETE FROM entry_players WHERE entry_id = ${entryId} AND position = ANY(${positions})`,
  );
}

export async function acceptInvitation(
  db: Database,
  entryId: string,
  userId: string,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE entry_players SET is_accepted = true WHERE entry_id = ${entryId} AND user_id = ${userId}`,
  );
}

export function insertPlaceholder(
  db: Database,
  tournamentId: string,
  name: string,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO placeholders (tournament_id, name) VALUES (${tournamentId}, ${name}) RETURNING id`,
  );
}

export function findPlaceholder(
  db: Database,
  placeholderId: string,
): Promise<{ tournamentId: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT tournament_id FROM placeholders WHERE id = ${placeholderId}`,
  );
}

export async function renamePlaceholders(
  db: Database,
  placeholderIds: string[],
  name: string,
): Promise<void> {
  await execute(db, sql`UPDATE placeholders SET name = ${name} WHERE id = ANY(${placeholderIds})`);
}
