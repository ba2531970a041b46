import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow } from '../../database/query';

export interface NewEntryPlayer {
  entryId: string;
  categoryId: string;
  position: number;
  userId: string | null;
  placeholderId: string | null;
  isAccepted: boolean;
}

/** Returns false if the player already has an active entry in the category. */
export async function insertEntryPlayer(db: Database, player: NewEntryPlayer): Promise<boolean> {
  const rowCount = await execute(
    db,
    sql`INSERT INTO entry_players (entry_id, position, category_id, user_id, placeholder_id, is_accepted)
        VALUES (${player.entryId}, ${player.position}, ${player.categoryId}, ${player.userId},
                ${player.placeholderId}, ${player.isAccepted})
        ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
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
