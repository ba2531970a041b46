import {
  MATCH_STATUSES,
  MAX_POOL_ENTRIES,
  MAX_SEEDS,
  ROUNDS,
  TIE_CRITERIA,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';

const indexSchema = z.int().min(0).max(1000);

const drawEditSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('generate'),
      seededEntryIds: z.array(idSchema).max(MAX_SEEDS).optional(),
    }),
    z.object({ type: z.literal('moveEntry'), entryId: idSchema, poolIndex: indexSchema }),
    z.object({ type: z.literal('addPool'), entryIds: z.array(idSchema).max(MAX_POOL_ENTRIES) }),
    z.object({ type: z.literal('removePool'), poolIndex: indexSchema }),
    z.object({ type: z.literal('addToBracket'), entryId: idSchema }),
    z.object({
      type: z.literal('swapSlots'),
      firstSlotIndex: indexSchema,
      secondSlotIndex: indexSchema,
    }),
    z.object({ type: z.literal('markNoShow'), entryId: idSchema }),
    z.object({ type: z.literal('withdraw'), entryId: idSchema }),
    z.object({ type: z.literal('reinstate'), entryId: idSchema }),
    z.object({ type: z.literal('lock') }),
    z.object({ type: z.literal('unlock') }),
  ])
  .meta({ id: 'DrawEdit' });

export const drawPreviewInputSchema = z.object({ edit: drawEditSchema });

export const drawEditInputSchema = drawPreviewInputSchema
  .extend({ version: z.int().min(0) })
  .meta({ id: 'DrawEditInput' });
export type DrawEditInput = z.infer<typeof drawEditInputSchema>;

const qualifierSchema = z.object({ poolIndex: z.int(), rank: z.literal([1, 2]) });

const slotSchema = z
  .object({ qualifier: qualifierSchema.nullable(), entryId: idSchema.nullable() })
  .meta({ id: 'DrawSlot' });

const poolSchema = z
  .object({ id: idSchema, index: z.int(), name: z.string(), entryIds: z.array(idSchema) })
  .meta({ id: 'DrawPool' });
export type PoolRecord = z.infer<typeof poolSchema>;

const versionedRecordSchema = z.object({ categoryId: idSchema, version: z.int() });

/** Before the first edit, the version is 0 and the lists are empty. */
export const drawSchema = versionedRecordSchema
  .extend({
    tournamentId: idSchema,
    isLocked: z.boolean(),
    pools: z.array(poolSchema),
    /** The first round from top to bottom; null is a bye. */
    slots: z.array(slotSchema.nullable()),
    retiredEntryIds: z.array(idSchema),
  })
  .meta({ id: 'CategoryDraw' });
export type CategoryDraw = z.infer<typeof drawSchema>;

const previewMatchSchema = z
  .object({
    round: z.enum(ROUNDS),
    poolIndex: z.int().nullable(),
    position: z.int(),
    entryA: idSchema.nullable(),
    entryB: idSchema.nullable(),
    status: z.enum(MATCH_STATUSES),
    winner: idSchema.nullable(),
  })
  .meta({ id: 'PreviewMatch' });

export const drawPreviewSchema = z
  .object({
    /** The version to send with the edit, so that what is saved is what was previewed. */
    version: z.int(),
    pools: z.array(z.object({ index: z.int(), entryIds: z.array(idSchema) })),
    slots: z.array(slotSchema.nullable()),
    addedMatches: z.array(previewMatchSchema),
    removedMatches: z.array(previewMatchSchema),
    walkovers: z.array(previewMatchSchema),
    restoredMatches: z.array(previewMatchSchema),
    qualifierChanges: z.array(
      z.object({
        qualifier: qualifierSchema,
        previousEntryId: idSchema.nullable(),
        entryId: idSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'DrawPreview' });
export type DrawPreview = z.infer<typeof drawPreviewSchema>;

const standingsRowSchema = z.object({
  entryId: idSchema,
  wins: z.int(),
  losses: z.int(),
  gameDifference: z.int(),
  pointDifference: z.int(),
  decidedBy: z.enum(TIE_CRITERIA).nullable(),
});

export const standingsSchema = versionedRecordSchema
  .extend({
    pools: z.array(
      z.object({
        poolIndex: z.int(),
        unresolvedMatchCount: z.int(),
        rows: z.array(standingsRowSchema),
      }),
    ),
  })
  .meta({ id: 'CategoryStandings' });
export type CategoryStandings = z.infer<typeof standingsSchema>;

export const podiumSchema = versionedRecordSchema
  .extend({
    isComplete: z.boolean(),
    championEntryId: idSchema.nullable(),
    runnerUpEntryIds: z.array(idSchema),
    thirdEntryIds: z.array(idSchema),
  })
  .meta({ id: 'CategoryPodium' });
export type CategoryPodium = z.infer<typeof podiumSchema>;
