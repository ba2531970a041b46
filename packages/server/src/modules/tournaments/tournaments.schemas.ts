import {
  CATEGORY_LEVELS,
  CATEGORY_TYPES,
  countDaysBetween,
  MAX_AMOUNT_PAISE,
  MAX_CATEGORY_COUNT,
  MAX_PRIZE_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOURNAMENT_COURTS,
  MAX_TOURNAMENT_DAYS,
  TOURNAMENT_STATUSES,
  UPI_ID_HINT,
  UPI_ID_PATTERN,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import { createTextSchema, idSchema, paiseSchema, plainDateSchema } from '../../http/schemas';
import { cityNameSchema } from '../cities/cities.schemas';
import { playerSchema } from '../players/players.schemas';
import { venueChoiceSchema, venueSummarySchema } from '../venues/venue-choice.schemas';
import { categoryInputSchema, categorySchema } from './categories.schemas';

export const tournamentInputSchema = z
  .object({
    name: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Name the tournament.'),
    startDate: plainDateSchema,
    endDate: plainDateSchema,
    venue: venueChoiceSchema,
    courtNames: z.array(createTextSchema(30).min(1)).min(1).max(MAX_TOURNAMENT_COURTS),
    upiId: z.string().trim().regex(UPI_ID_PATTERN, UPI_ID_HINT).nullable().default(null),
    prizeText: createTextSchema(MAX_PRIZE_TEXT_LENGTH).default(''),
    prizePaise: paiseSchema.nullable().default(null),
    categories: z.array(categoryInputSchema).max(MAX_CATEGORY_COUNT).default([]),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day cannot be before the first.',
  })
  .refine(
    ({ startDate, endDate }) => !(countDaysBetween(startDate, endDate) >= MAX_TOURNAMENT_DAYS),
    {
      path: ['endDate'],
      error: `A tournament can last up to ${MAX_TOURNAMENT_DAYS} days.`,
    },
  )
  .meta({ id: 'TournamentInput' });
export type TournamentInput = z.infer<typeof tournamentInputSchema>;

export const tournamentStateSchema = z
  .object({ id: idSchema, status: z.enum(TOURNAMENT_STATUSES), version: z.int() })
  .meta({ id: 'TournamentState' });

export const tournamentSummarySchema = z
  .object({
    ...tournamentStateSchema.shape,
    name: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    venue: venueSummarySchema,
    prizeText: z.string(),
    prizePaise: z.int().nullable(),
    categories: z.array(categorySchema),
    liveMatchCount: z.int(),
  })
  .meta({ id: 'TournamentSummary' });
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;

const tournamentCourtSchema = z
  .object({ id: idSchema, name: z.string(), staffId: idSchema.nullable(), isClosed: z.boolean() })
  .meta({ id: 'TournamentCourt' });
export type TournamentCourt = z.infer<typeof tournamentCourtSchema>;

export const tournamentSchema = z
  .object({
    ...tournamentSummarySchema.shape,
    courts: z.array(tournamentCourtSchema),
    organiser: playerSchema,
    viewerRole: z.enum(['organiser', 'scorer', 'viewer']),
    viewerStaffId: idSchema.nullable(),
    /** Null except for the organiser. An entrant gets it with their entry. */
    upiId: z.string().nullable(),
  })
  .meta({ id: 'Tournament' });
export type Tournament = z.infer<typeof tournamentSchema>;

export const tournamentPageQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([plainDateSchema, idSchema])),
  limit: limitSchema,
});
export type TournamentPageQuery = z.infer<typeof tournamentPageQuerySchema>;

const paiseFilterSchema = z.coerce.number().int().min(0).max(MAX_AMOUNT_PAISE).optional();

export const tournamentFilterSchema = tournamentPageQuerySchema.extend({
  /** `current` is both `upcoming` and `live`. */
  phase: z.enum(['current', 'upcoming', 'live', 'finished']).default('current'),
  from: plainDateSchema.optional(),
  to: plainDateSchema.optional(),
  city: cityNameSchema.optional(),
  level: z.enum(CATEGORY_LEVELS).optional(),
  type: z.enum(CATEGORY_TYPES).optional(),
  minFeePaise: paiseFilterSchema,
  maxFeePaise: paiseFilterSchema,
  minPrizePaise: paiseFilterSchema,
});
export type TournamentFilter = z.infer<typeof tournamentFilterSchema>;

export const statusChangeSchema = z.object({ status: z.enum(['open', 'closed']) });
