import type { Coordinates, PlayerLevel } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow } from '../../database/query';
import { VENUE_POSITION, VENUE_SUMMARY } from '../../database/venue-columns';
import type { VenueSummary } from '../venues/venue-choice.schemas';
import type { GameInput } from './games.schemas';

export interface GameRow {
  id: string;
  hostId: string;
  isCancelled: boolean;
  startsAt: Date;
  durationMin: number;
  level: PlayerLevel;
  costPerPlayerPaise: number;
  slots: number;
  playerCount: number;
  /** In joining order. */
  playerIds: string[];
  venue: VenueSummary;
  /** Null for a typed venue, which is stored at the centre of its city. */
  position: Coordinates | null;
}

export type GameDetailRow = GameRow & { notes: string };
type GameValues = Omit<GameInput, 'venue'> & { venueId: string };

/** The columns of `GameRow`, from `games JOIN venues`. */
export const GAME_COLUMNS = sql`
  games.id, host_id, games.status = 'cancelled' AS is_cancelled, starts_at, duration_min, level,
  cost_per_player_paise, slots, player_count,
  (SELECT json_agg(user_id ORDER BY join_order) FROM game_players WHERE game_id = games.id) AS player_ids,
  ${VENUE_SUMMARY} AS venue, ${VENUE_POSITION} AS position`;

export function findGame(db: Database, gameId: string): Promise<GameDetailRow | null> {
  return queryOptionalRow(
    db,
    sql`SELECT ${GAME_COLUMNS}, notes
        FROM games JOIN venues ON venues.id = venue_id WHERE games.id = ${gameId}`,
  );
}

export async function lockGameRow(db: Database, gameId: string): Promise<void> {
  await execute(db, sql`SELECT FROM games WHERE id = ${gameId} FOR NO KEY UPDATE`);
}

export function insertGame(
  db: Database,
  game: GameValues & { hostId: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO games (host_id, venue_id, starts_at, duration_min, level, cost_per_player_paise,
                           slots, notes, created_at)
        VALUES (${game.hostId}, ${game.venueId}, ${game.startsAt}, ${game.durationMin}, ${game.level},
                ${game.costPerPlayerPaise}, ${game.slots}, ${game.notes}, ${game.createdAt})
        RETURNING id`,
  );
}

export async function updateGame(db: Database, gameId: string, game: GameValues): Promise<void> {
  await execute(
    db,
    sql`UPDATE games SET venue_id = ${game.venueId}, starts_at = ${game.startsAt},
          duration_min = ${game.durationMin}, level = ${game.level}, slots = ${game.slots},
          cost_per_player_paise = ${game.costPerPlayerPaise}, notes = ${game.notes},
          status = 'scheduled'
        WHERE id = ${gameId}`,
  );
}

export async function markGameCancelled(db: Database, gameId: string): Promise<void> {
  await execute(db, sql`UPDATE games SET status = 'cancelled' WHERE id = ${gameId}`);
}

export async function markStartedGamesDone(db: Database, now: Date): Promise<void> {
  await execute(
    db,
    sql`UPDATE games SET status = 'done' WHERE status = 'scheduled' AND starts_at <= ${now}`,
  );
}

export async function insertPlayer(db: Database, gameId: string, userId: string): Promise<void> {
  await execute(
    db,
    sql`WITH player AS (INSERT INTO game_players (game_id, user_id) VALUES (${gameId}, ${userId}))
        UPDATE games SET player_count = player_count + 1 WHERE id = ${gameId}`,
  );
}

export async function deletePlayer(db: Database, gameId: string, userId: string): Promise<void> {
  await execute(
    db,
    sql`WITH player AS (
          DELETE FROM game_players WHERE game_id = ${gameId} AND user_id = ${userId} RETURNING game_id)
        UPDATE games SET player_count = player_count - 1 FROM player WHERE id = player.game_id`,
  );
}
