import {
  CHECKLIST_ITEMS,
  COURT_SURFACES,
  describeRuleTie,
  findCoordinateProblem,
  findHoursOverlap,
  findTiedRule,
  formatRupees,
  MAX_HOURLY_PRICE_PAISE,
  MAX_PERIODS_PER_DAY,
  MAX_PRICE_PRIORITY,
  MAX_PRICE_RULES,
  MAX_VENUE_COURT_NAME_LENGTH,
  MAX_VENUE_COURTS,
  SLOT_TIME_MESSAGE,
  SLOT_TIME_PATTERN,
  type Coordinates,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, paiseSchema } from '../../http/schemas';
import { positionSchema, venueAddressSchema, venueSummarySchema } from './venue-choice.schemas';

function createDegreesSchema(axis: keyof Coordinates): z.ZodNumber {
  return z.number().superRefine((degrees, refinement) => {
    const problem = findCoordinateProblem(axis, degrees);
    if (problem) refinement.addIssue(problem);
  });
}

const weekdaySchema = z.int().min(0).max(6);
const surfaceSchema = z.enum(COURT_SURFACES);
const slotTimeSchema = z.string().regex(SLOT_TIME_PATTERN, SLOT_TIME_MESSAGE);

// Overlaps are looked for only in a list that is otherwise valid, and so of bounded length.
const WHEN_VALID = { when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };

const periodSchema = z.object({
  weekday: weekdaySchema,
  open: slotTimeSchema,
  close: slotTimeSchema,
});

const priceRuleSchema = z.object({
  weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day.').max(7),
  from: slotTimeSchema,
  to: slotTimeSchema,
  pricePaisePerHour: paiseSchema.max(
    MAX_HOURLY_PRICE_PAISE,
    `Enter ${formatRupees(MAX_HOURLY_PRICE_PAISE)} or less.`,
  ),
  priority: z.int().min(0).max(MAX_PRICE_PRIORITY),
});

export const venueInputSchema = venueAddressSchema
  .extend({
    location: z
      .object({
        latitude: createDegreesSchema('latitude'),
        longitude: createDegreesSchema('longitude'),
      })
      .nullable(),
  })
  .meta({ id: 'VenueInput' });
export type VenueInput = z.infer<typeof venueInputSchema>;

export const hoursInputSchema = z.object({
  hours: z
    .array(periodSchema)
    .max(7 * MAX_PERIODS_PER_DAY)
    .superRefine((hours, refinement) => {
      const overlap = findHoursOverlap(hours);
      if (!overlap) return;
      refinement.addIssue({ code: 'custom', path: [overlap.index], message: overlap.message });
    }, WHEN_VALID),
});

export const priceRulesInputSchema = z.object({
  priceRules: z
    .array(priceRuleSchema)
    .max(MAX_PRICE_RULES)
    .superRefine((rules, refinement) => {
      rules.forEach((rule, index) => {
        const tiedRule = findTiedRule(rule, rules.slice(0, index));
        if (!tiedRule) return;
        const message = describeRuleTie(tiedRule);
        refinement.addIssue({ code: 'custom', path: [index, 'priority'], message });
      });
    }, WHEN_VALID),
});

const newCourtSchema = z.object({
  name: createTextSchema(MAX_VENUE_COURT_NAME_LENGTH).min(1, 'Enter a name for the court.'),
  surface: surfaceSchema,
});
export type NewCourt = z.infer<typeof newCourtSchema>;

export const newCourtsSchema = z.object({
  courts: z.array(newCourtSchema).min(1).max(MAX_VENUE_COURTS),
});
export const courtInputSchema = newCourtSchema.extend({ active: z.boolean() });
export const courtParamsSchema = z.object({ id: idSchema, courtId: idSchema });

export const venueStatusSchema = z.enum(['draft', 'published']);

const courtSchema = z
  .object({ id: idSchema, name: z.string(), surface: surfaceSchema, active: z.boolean() })
  .meta({ id: 'VenueCourt' });
export type VenueCourt = z.infer<typeof courtSchema>;

export const venueSchema = venueSummarySchema
  .omit({ isListed: true })
  .extend({
    status: venueStatusSchema,
    isOwner: z.boolean(),
    location: positionSchema.nullable(),
    photoUrl: z.string().nullable(),
    hours: z.array(periodSchema),
    priceRules: z.array(priceRuleSchema),
    courts: z.array(courtSchema).describe('Inactive courts are listed for the owner only.'),
    missingItems: z.array(z.enum(CHECKLIST_ITEMS)),
  })
  .meta({ id: 'Venue' });
export type Venue = z.infer<typeof venueSchema>;
