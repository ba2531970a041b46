import type { ViewerRelation, Visibility } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryOptionalRow, queryRows } from '../../database/query';

export interface PlayerRow {
  id: string;
  name: string;
  username: string | null;
  city: string | null;
  photoId: string | null;
  visibility: Visibility;
  isDeleted: boolean;
  relation: ViewerRelation;
}

/** An invitation that the player has not accepted creates no relation. */
export function findPlayers(
  db: Database,
  viewerId: string | null,
  userIds: string[],
): Promise<PlayerRow[]> {
  const playerEntries = sql`
    entry_players player JOIN entries entry
      ON entry.id = player.entry_id AND player.user_id = users.id
     AND player.is_accepted`;
  const isOrganiser = sql`EXISTS (
    SELECT FROM ${playerEntries}
    JOIN tournaments ON tournaments.id = entry.tournament_id
    WHERE tournaments.organiser_id = ${viewerId})`;
  const sharesTournament = sql`EXISTS (
    SELECT FROM ${playerEntries}
    WHERE entry.status = 'approved' AND entry.tournament_id IN (
      SELECT tournament_id FROM tournament_staff WHERE user_id = ${viewerId}
      UNION ALL
      SELECT own_entry.tournament_id
      FROM entry_players own JOIN entries own_entry ON own_entry.id = own.entry_id
      WHERE own.user_id = ${viewerId} AND own.is_accepted AND own_entry.status = 'approved'))`;
  const sharesGame = sql`EXISTS (
    SELECT FROM game_players player JOIN game_players own USING (game_id)
    WHERE player.user_id = users.id AND own.user_id = ${viewerId})`;

  return queryRows(
    db,
    sql`SELECT id, coalesce(name, username, 'New player') AS name, username, city, photo_id,
               visibility, deleted_at IS NOT NULL AS is_deleted,
               CASE WHEN id = ${viewerId} THEN 'self'
                    WHEN visibility = 'public' OR ${viewerId}::uuid IS NULL THEN 'stranger'
                    WHEN ${isOrganiser} THEN 'organiser'
                    WHEN ${sharesTournament} OR ${sharesGame} THEN 'participant'
                    ELSE 'stranger' END AS relation
        FROM users WHERE id = ANY(${userIds})`,
  );
}

export function findUserByUsername(db: Database, username: string): Promise<{ id: string } | null> {
  return queryOptionalRow(db, sql`SELECT id FROM users WHERE username = ${username}`);
}
