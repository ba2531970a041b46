import {
  CATEGORY_FORMATS,
  CATEGORY_LEVELS,
  CATEGORY_TYPES,
  MAX_CATEGORY_ENTRIES,
  MAX_POOL_SIZE,
  MAX_TITLE_LENGTH,
  MIN_CATEGORY_ENTRIES,
  MIN_POOL_SIZE,
  ROUNDS,
  TIE_BREAKS,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, paiseSchema } from '../../http/schemas';
import { scoringSchema } from '../matches/matches.schemas';

const categorySettingsSchema = z.object({
  name: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Name the category.'),
  level: z.enum(CATEGORY_LEVELS),
  type: z.enum(CATEGORY_TYPES),
  feePaise: paiseSchema,
  cap: z.int().min(MIN_CATEGORY_ENTRIES).max(MAX_CATEGORY_ENTRIES),
  format: z.enum(CATEGORY_FORMATS),
  poolSize: z.int().min(MIN_POOL_SIZE).max(MAX_POOL_SIZE).default(4),
  tieBreak: z.enum(TIE_BREAKS).default('standard'),
  roundScoring: z
    .array(scoringSchema.safeExtend({ round: z.enum(ROUNDS) }))
    .min(1)
    .max(ROUNDS.length)
    .refine(
      (settings) => new Set(settings.map(({ round }) => round)).size === settings.length,
      'Set each round only once.',
    ),
});

/** A category without an `id` is new. */
export const categoryInputSchema = categorySettingsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CategoryInput' });
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export const categorySchema = categorySettingsSchema
  .extend({
    id: idSchema,
    tournamentId: idSchema,
    /** Entries of any status. */
    entryCount: z.int(),
    approvedCount: z.int(),
    submittedCount: z.int(),
    isDrawn: z.boolean(),
  })
  .meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;
