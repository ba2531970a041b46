import { CATEGORY_LEVELS, PLAYER_LEVELS, ROUNDS } from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema, stateSchema, timestampSchema } from '../../http/schemas';
import { gameScoreSchema } from '../matches/matches.schemas';
import { playerRankSchema } from '../rankings/rankings.schemas';
import { playerSchema } from './players.schemas';

const titleSchema = z
  .object({
    tournamentId: idSchema,
    tournamentName: z.string(),
    categoryId: idSchema,
    categoryName: z.string(),
    level: z.enum(CATEGORY_LEVELS),
    date: z.iso.date(),
  })
  .meta({ id: 'PlayerTitle' });
export type PlayerTitle = z.infer<typeof titleSchema>;

const resultSchema = z
  .object({
    matchId: idSchema,
    tournamentName: z.string(),
    categoryName: z.string(),
    round: z.enum(ROUNDS),
    opponentName: z.string(),
    isWin: z.boolean(),
    isRetirement: z.boolean(),
    /** The player's side is `a`. */
    games: z.array(gameScoreSchema),
    finishedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'PlayerResult' });
export type PlayerResult = z.infer<typeof resultSchema>;

const winLossSchema = z.object({ winCount: z.int(), lossCount: z.int() });
export type WinLoss = z.infer<typeof winLossSchema>;

export const playerPageSchema = z
  .object({
    player: playerSchema,
    state: stateSchema.nullable(),
    level: z.enum(PLAYER_LEVELS).nullable(),
    ranks: z.array(playerRankSchema),
    /** Every played match; a walkover is not one. */
    record: winLossSchema,
    /** The player's record against the viewer; null if they have not met. */
    recordAgainstViewer: winLossSchema.nullable(),
    titleCount: z.int(),
    /** The latest titles and results, newest first. */
    titles: z.array(titleSchema),
    recentResults: z.array(resultSchema),
  })
  .meta({ id: 'PlayerPage' });
export type PlayerPage = z.infer<typeof playerPageSchema>;
