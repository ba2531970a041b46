import { MAX_CATEGORY_COUNT, REFUND_OUTCOMES } from '@shuttle-adda/domain';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { playerNameSchema, usernameSchema } from '../profile/profile.schemas';
import { entryBasicsSchema, entryPaymentSchema, playerChoiceSchema } from './entries.schemas';

export const deskEntryInputSchema = z
  .object({
    categoryId: idSchema,
    players: z.array(playerChoiceSchema).min(1).max(2),
    checkedIn: z.boolean().default(false),
  })
  .meta({ id: 'DeskEntryInput' });
export type DeskEntryInput = z.infer<typeof deskEntryInputSchema>;

export const checkInSchema = z.object({
  // Each player of a pair can have one entry in every category.
  entryIds: z
    .array(idSchema)
    .min(1)
    .max(2 * MAX_CATEGORY_COUNT),
  checkedIn: z.boolean().default(true),
});
export type CheckInInput = z.infer<typeof checkInSchema>;

export const passScanSchema = z.object({ text: z.string().max(8000) });
export const refundInputSchema = z.object({ outcome: z.enum(REFUND_OUTCOMES).nullable() });
export const accountLinkSchema = z.object({ username: usernameSchema });
export const placeholderNameSchema = z.object({ name: playerNameSchema });

/** Another of the organiser's entries, with the same reference or the same screenshot. */
const duplicatePaymentSchema = z
  .object({
    entryId: idSchema,
    number: z.int(),
    name: z.string(),
    /** Null if the entry is in the same tournament. */
    otherTournamentName: z.string().nullable(),
    feePaise: z.int(),
    txnRef: z.string().nullable(),
    screenshotUrl: z.string().nullable(),
    isSameReference: z.boolean(),
    isSameScreenshot: z.boolean(),
  })
  .meta({ id: 'DuplicatePayment' });
export type DuplicatePayment = z.infer<typeof duplicatePaymentSchema>;

export const deskEntrySchema = entryBasicsSchema
  .extend({
    ...entryPaymentSchema.shape,
    categoryId: idSchema,
    categoryName: z.string(),
    needsPartner: z.boolean(),
    /** The other approved entries of the same players, which check-in offers with this one. */
    relatedEntryIds: z.array(idSchema),
    /** Listed until the payment is confirmed. */
    duplicates: z.array(duplicatePaymentSchema),
  })
  .meta({ id: 'DeskEntry' });
export type DeskEntry = z.infer<typeof deskEntrySchema>;

export const passScanResultSchema = z
  .object({
    entry: deskEntrySchema,
    wasCheckedIn: z.boolean(),
    relatedEntries: z.array(deskEntrySchema),
  })
  .meta({ id: 'PassScanResult' });
export type PassScanResult = z.infer<typeof passScanResultSchema>;
