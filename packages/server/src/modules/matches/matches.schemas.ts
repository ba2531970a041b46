import { MATCH_STATUSES, ROUNDS } from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas';

export const sideSchema = z.enum(['A', 'B']);

export const gameScoreSchema = z.object({ a: z.int().min(0).max(30), b: z.int().min(0).max(30) });

export const scoringSchema = z
  .object({
    bestOf: z.literal([1, 3]),
    points: z.literal([11, 15, 21]),
    cap: z.int().max(30).optional(),
  })
  .refine(({ points, cap }) => cap === undefined || cap >= points, {
    path: ['cap'],
    error: 'The cap cannot be below the points for a game.',
  });

export const matchSchema = z
  .object({
    id: idSchema,
    tournamentId: idSchema,
    categoryId: idSchema,
    round: z.enum(ROUNDS),
    poolId: idSchema.nullable(),
    poolName: z.string().nullable(),
    order: z.int(),
    entryA: idSchema.nullable(),
    entryB: idSchema.nullable(),
    status: z.enum(MATCH_STATUSES),
    scoring: scoringSchema,
    games: z.array(gameScoreSchema),
    winner: idSchema.nullable(),
    servingSide: sideSchema.nullable(),
    retiredSide: sideSchema.nullable(),
    isCorrected: z.boolean(),
    courtId: idSchema.nullable(),
    staffId: idSchema.nullable(),
    calledAt: timestampSchema.nullable(),
    startedAt: timestampSchema.nullable(),
    finishedAt: timestampSchema.nullable(),
    version: z.int(),
  })
  .meta({ id: 'Match' });
export type Match = z.infer<typeof matchSchema>;
