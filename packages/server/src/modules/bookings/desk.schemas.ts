import {
  BOOKING_SOURCES,
  EDIT_IMPACTS,
  MAX_BOOKING_WEEKS,
  MAX_DESK_BOOKING_MINUTES,
  MAX_NAME_LENGTH,
  MAX_VENUE_COURTS,
  SLOT_MINUTES,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, paiseSchema, timestampSchema } from '../../http/schemas';
import { venueSchema } from '../venues/venues.schemas';
import {
  contactSchema,
  courtIntervalSchema,
  createDurationSchema,
  slotStartSchema,
} from './bookings.schemas';

const slotSchema = z.object({
  courtId: idSchema,
  start: slotStartSchema,
  durationMin: createDurationSchema(SLOT_MINUTES, MAX_DESK_BOOKING_MINUTES),
});

const deskBookingInputSchema = slotSchema.extend(contactSchema.shape).extend({
  amountPaise: paiseSchema.optional().describe('Replaces the listed price of each session.'),
});

export const walkInInputSchema = deskBookingInputSchema
  .extend({ isPaid: z.boolean().default(false) })
  .meta({ id: 'WalkInInput' });
export type WalkInInput = z.infer<typeof walkInInputSchema>;

export const seriesSchema = slotSchema.extend({ weekCount: z.int().min(2).max(MAX_BOOKING_WEEKS) });
export type Series = z.infer<typeof seriesSchema>;

export const weeklyBookingInputSchema = deskBookingInputSchema
  .extend(seriesSchema.shape)
  .extend({
    skippedStarts: z
      .array(slotStartSchema)
      .max(MAX_BOOKING_WEEKS)
      .default([])
      .describe('The weeks to leave out. A conflict in any other week is a 409.'),
  })
  .meta({ id: 'WeeklyBookingInput' });
export type WeeklyBookingInput = z.infer<typeof weeklyBookingInputSchema>;

export const blockInputSchema = slotSchema
  .omit({ courtId: true })
  .extend({
    courtIds: z.array(idSchema).min(1, 'Choose at least one court.').max(MAX_VENUE_COURTS),
    reason: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a reason.'),
  })
  .meta({ id: 'BlockInput' });
export type BlockInput = z.infer<typeof blockInputSchema>;

export const moveSchema = slotSchema.omit({ durationMin: true });
export type Move = z.infer<typeof moveSchema>;

export const seriesWeekSchema = z
  .object({ start: timestampSchema, end: timestampSchema, conflict: z.string().nullable() })
  .meta({ id: 'SeriesWeek' });
export type SeriesWeek = z.infer<typeof seriesWeekSchema>;

export const deskBookingSchema = courtIntervalSchema
  .extend({
    id: idSchema,
    source: z.enum(BOOKING_SOURCES),
    label: z.string().describe('The contact name, or the reason for a block.'),
    contactPhone: z.string().nullable(),
    amountPaise: z.int(),
    isPaid: z.boolean(),
  })
  .meta({ id: 'DeskBooking' });
export type DeskBooking = z.infer<typeof deskBookingSchema>;

export const daySheetSchema = z
  .object({
    bookings: z.array(deskBookingSchema),
    totals: z.object({ occupancyPercent: z.int(), paidPaise: z.int(), toCollectPaise: z.int() }),
  })
  .meta({ id: 'DaySheet' });
export type DaySheet = z.infer<typeof daySheetSchema>;

export const venueEditSchema = z
  .object({
    venue: venueSchema,
    affectedCount: z.int(),
    affectedBookings: z
      .array(z.object({ booking: deskBookingSchema, impact: z.enum(EDIT_IMPACTS) }))
      .describe(
        'The earliest of the upcoming bookings that the edit affects. They stay as booked.',
      ),
  })
  .meta({ id: 'VenueEdit' });
export type VenueEdit = z.infer<typeof venueEditSchema>;
