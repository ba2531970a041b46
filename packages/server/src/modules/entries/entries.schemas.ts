import {
  ENTRY_ACTIONS,
  ENTRY_ROLES,
  ENTRY_STATUSES,
  MAX_REASON_LENGTH,
  MAX_TXN_REF_LENGTH,
  normaliseTxnRef,
  PAYMENT_METHODS,
  REFUND_OUTCOMES,
  REFUND_REASONS,
  TOURNAMENT_STATUSES,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { createTextSchema, idSchema, plainDateSchema, timestampSchema } from '../../http/schemas';
import { playerSchema } from '../players/players.schemas';
import { playerNameSchema, usernameSchema } from '../profile/profile.schemas';
import { categorySchema } from '../tournaments/categories.schemas';

/** `typed` names a player without an account; `placeholder` reuses one that is in the tournament. */
export const playerChoiceSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('account'), username: usernameSchema }),
    z.object({ kind: z.literal('typed'), name: playerNameSchema }),
    z.object({ kind: z.literal('placeholder'), placeholderId: idSchema }),
  ])
  .meta({ id: 'PlayerChoice' });
export type PlayerChoice = z.infer<typeof playerChoiceSchema>;

export const entryInputSchema = z
  .object({ categoryId: idSchema, partner: playerChoiceSchema.optional() })
  .meta({ id: 'EntryInput' });
export type EntryInput = z.infer<typeof entryInputSchema>;

export const partnerInputSchema = z.object({ partner: playerChoiceSchema });

export const screenshotFieldsSchema = z.object({
  txnRef: createTextSchema(MAX_TXN_REF_LENGTH).overwrite(normaliseTxnRef).optional(),
});

export const reviewSchema = z
  .discriminatedUnion('decision', [
    z.object({ decision: z.literal('approve') }),
    z.object({
      decision: z.literal('reject'),
      reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'Tell the player what to fix.'),
    }),
  ])
  .meta({ id: 'EntryReview' });
export type EntryReview = z.infer<typeof reviewSchema>;

export const ownEntriesQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  tournamentId: idSchema.optional(),
  cursor: createCursorSchema(z.tuple([plainDateSchema, idSchema])),
  limit: limitSchema,
});
export type OwnEntriesQuery = z.infer<typeof ownEntriesQuerySchema>;

const entryMemberSchema = z
  .object({
    player: playerSchema,
    state: z.enum(['accepted', 'invited', 'withoutAccount']),
    /** Set for a player who was entered by name, until an account linked to them accepts. */
    placeholderId: idSchema.nullable(),
  })
  .meta({ id: 'EntryMember' });

/** What an entry's players and its organiser all see. */
export const entryBasicsSchema = z.object({
  id: idSchema,
  number: z.int(),
  name: z.string(),
  members: z.array(entryMemberSchema),
  status: z.enum(ENTRY_STATUSES),
  feePaise: z.int(),
  checkedIn: z.boolean(),
  noShow: z.boolean(),
  isDrawn: z.boolean(),
  actions: z.array(z.enum(ENTRY_ACTIONS)),
});
export type EntryBasics = z.infer<typeof entryBasicsSchema>;

/** For the entrant and the organiser only. */
export const entryPaymentSchema = z.object({
  screenshotUrl: z.string().nullable(),
  txnRef: z.string().nullable(),
  rejectReason: z.string().nullable(),
  submittedAt: timestampSchema.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  refundReason: z.enum(REFUND_REASONS).nullable(),
  refundOutcome: z.enum(REFUND_OUTCOMES).nullable(),
});
export type EntryPayment = z.infer<typeof entryPaymentSchema>;

const entryTournamentSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(TOURNAMENT_STATUSES),
  startDate: z.string(),
  endDate: z.string(),
  venueName: z.string(),
});
export type EntryTournament = z.infer<typeof entryTournamentSchema>;

export const entrySchema = entryBasicsSchema
  .extend({
    tournament: entryTournamentSchema,
    category: categorySchema,
    /** Null for an organiser who does not play in the entry. */
    viewerRole: z.enum(ENTRY_ROLES).nullable(),
    payment: entryPaymentSchema.nullable(),
    /** Set while the entrant has to pay and the category has room. */
    upiId: z.string().nullable(),
    /** The text of the QR pass, for the players of an approved entry, until the tournament ends. */
    passText: z.string().nullable(),
  })
  .meta({ id: 'Entry' });
export type Entry = z.infer<typeof entrySchema>;
