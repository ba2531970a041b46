import { ROUNDS } from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas';

const nextMatchSchema = z
  .object({
    id: idSchema,
    state: z.enum(['playing', 'called', 'waiting', 'held']),
    categoryName: z.string(),
    round: z.enum(ROUNDS),
    poolName: z.string().nullable(),
    /** Null until an earlier result decides it. */
    opponentName: z.string().nullable(),
    /** Null until the match is assigned, up next or called. */
    courtName: z.string().nullable(),
    /** On its court if the match is up next, otherwise in the whole queue. */
    matchesAheadCount: z.int().nullable(),
    estimatedStartAt: z.iso.datetime().nullable(),
    calledAt: timestampSchema.nullable(),
    needsCheckIn: z.boolean(),
  })
  .meta({ id: 'NextMatch' });
export type NextMatch = z.infer<typeof nextMatchSchema>;

export const playerTournamentSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** Whether play may be on today, so that the app listens for calls. */
    isRunning: z.boolean(),
    nextMatch: nextMatchSchema.nullable(),
  })
  .meta({ id: 'PlayerTournament' });
export type PlayerTournament = z.infer<typeof playerTournamentSchema>;
