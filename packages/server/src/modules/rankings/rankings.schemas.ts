import { RANKED_LEVELS, RANKING_SCOPES } from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { stateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';
import { playerSchema } from '../players/players.schemas';

export const boardQuerySchema = z.object({
  level: z.enum(RANKED_LEVELS, 'Choose Advanced, Open or Elite.'),
  state: stateSchema.optional(),
  city: cityNameSchema.optional(),
});

export const rankingQuerySchema = boardQuerySchema.extend({
  cursor: createCursorSchema(z.tuple([z.int32(), z.guid()])),
  limit: limitSchema,
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const rankingRowSchema = z
  .object({
    /** Identifies the row within its board, and reveals nothing about the player. */
    key: z.string(),
    rank: z.int(),
    points: z.int(),
    /** Null unless the player is shown. */
    tournamentCount: z.int().nullable(),
    player: playerSchema,
  })
  .meta({ id: 'RankingRow' });
export type RankingRow = z.infer<typeof rankingRowSchema>;

const rankSchema = z.object({
  rank: z.int(),
  /** The number of players with points on the board. */
  playerCount: z.int(),
  points: z.int(),
  tournamentCount: z.int(),
  /** The gap to the next higher total; null for the leader. */
  pointsBehind: z.int().nullable(),
});
export type Rank = z.infer<typeof rankSchema>;

export const ownRankSchema = z
  .object({ player: playerSchema, standing: rankSchema.nullable() })
  .meta({ id: 'OwnRank' });
export type OwnRank = z.infer<typeof ownRankSchema>;

export const playerRankSchema = rankSchema
  .extend({ level: z.enum(RANKED_LEVELS), scope: z.enum(RANKING_SCOPES) })
  .meta({ id: 'PlayerRank' });
export type PlayerRank = z.infer<typeof playerRankSchema>;
