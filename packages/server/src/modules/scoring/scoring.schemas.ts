import {
  MAX_BATCH_EVENTS,
  MAX_CORRECTION_REASON_LENGTH,
  MAX_MATCH_EVENTS,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination';
import { createTextSchema, idSchema, plainDateSchema } from '../../http/schemas';
import {
  gameScoreSchema,
  matchSchema,
  scoringSchema,
  sideSchema,
} from '../matches/matches.schemas';

const gamesSchema = z.array(gameScoreSchema).max(3);
const playerIndexSchema = z.literal([0, 1]);

const playEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rally'), side: sideSchema }),
  z.object({ type: z.literal('undo') }),
  z.object({ type: z.literal('setScore'), games: gamesSchema }),
  z.object({ type: z.literal('retire'), side: sideSchema }),
  z.object({
    type: z.literal('service'),
    side: sideSchema,
    serverIndex: playerIndexSchema,
    receiverIndex: playerIndexSchema,
  }),
]);

const correctionFields = {
  games: gamesSchema,
  retiredSide: sideSchema.nullable().default(null),
  reason: createTextSchema(MAX_CORRECTION_REASON_LENGTH).min(1, 'Say why the result changes.'),
};

const scoringEventSchema = z.discriminatedUnion('type', [
  ...playEventSchema.options,
  z.object({ type: z.literal('confirm') }),
  z.object({ type: z.literal('correction'), ...correctionFields }),
]);

/** The random id that a device generates once and keeps. */
export const deviceSchema = z.object({ deviceId: z.string().regex(/^[\w-]{8,64}$/) });

const batchHeaderSchema = deviceSchema.extend({
  entryAId: idSchema,
  entryBId: idSchema,
  scoring: scoringSchema,
});
export type BatchHeader = z.infer<typeof batchHeaderSchema>;

export const eventBatchSchema = batchHeaderSchema
  .extend({
    /** The sequence number of `events[0]`. A match's first event has number 1. */
    firstSequence: z
      .int()
      .min(1)
      .max(MAX_MATCH_EVENTS + 1),
    events: z.array(playEventSchema).min(1).max(MAX_BATCH_EVENTS),
  })
  .meta({ id: 'EventBatchInput' });

export const confirmationSchema = batchHeaderSchema
  .extend({ lastSequence: z.int().min(0).max(MAX_MATCH_EVENTS) })
  .meta({ id: 'ConfirmationInput' });

export const acknowledgementSchema = z
  .object({ lastSequence: z.int(), match: matchSchema })
  .meta({ id: 'Acknowledgement' });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const correctionSchema = z.object(correctionFields).meta({ id: 'CorrectionInput' });
export type CorrectionInput = z.infer<typeof correctionSchema>;

/** A match with everything that court mode needs to score it offline. */
export const scoresheetSchema = z
  .object({
    match: matchSchema,
    tournamentName: z.string(),
    categoryName: z.string(),
    /** `Pool A`, `Quarterfinal` or `Final`. */
    roundName: z.string(),
    courtName: z.string().nullable(),
    /** Empty for a side that is not decided yet. */
    playerNames: z.object({ A: z.array(z.string()), B: z.array(z.string()) }),
    events: z.array(scoringEventSchema),
    /** True if the asking device must take over before it can write. */
    isScoredElsewhere: z.boolean(),
  })
  .meta({ id: 'Scoresheet' });
export type Scoresheet = z.infer<typeof scoresheetSchema>;

const scoresheetKeySchema = z.object({
  priority: z.int32(),
  startDate: plainDateSchema,
  order: z.int32(),
  id: idSchema,
});
export type ScoresheetKey = z.infer<typeof scoresheetKeySchema>;

export const scoresheetQuerySchema = deviceSchema.extend({
  cursor: createCursorSchema(scoresheetKeySchema),
  limit: limitSchema,
});
export type ScoresheetQuery = z.infer<typeof scoresheetQuerySchema>;

export const scoresheetPageSchema = createPageSchema(scoresheetSchema).meta({
  id: 'ScoresheetPage',
});
