import {
  floorToSlot,
  formatDuration,
  MAX_APP_BOOKING_MINUTES,
  MAX_BOOKING_REASON_LENGTH,
  MAX_NAME_LENGTH,
  MIN_APP_BOOKING_MINUTES,
  parsePhoneNumber,
  PHONE_NUMBER_MESSAGE,
  SLOT_MINUTES,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { createCursorSchema, limitSchema } from '../../http/pagination';
import {
  createTextSchema,
  idSchema,
  paiseSchema,
  plainDateSchema,
  timestampSchema,
} from '../../http/schemas';
import { positionSchema, venueSummarySchema } from '../venues/venue-choice.schemas';

const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a time.' })
  .refine((text) => text.startsWith('20'), 'Choose a date in this century.')
  .transform((text) => new Date(text));

export const slotStartSchema = instantSchema.refine(
  (start) => floorToSlot(start).getTime() === start.getTime(),
  'Start on a full or half hour.',
);

export function createDurationSchema(minMinutes: number, maxMinutes: number): z.ZodInt {
  return z
    .int()
    .min(minMinutes, `Book at least ${formatDuration(minMinutes)}.`)
    .max(maxMinutes, `Book at most ${formatDuration(maxMinutes)}.`)
    .multipleOf(SLOT_MINUTES, 'Book in steps of half an hour.');
}

export const contactSchema = z.object({
  contactName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  contactPhone: createTextSchema(30)
    .refine((text) => text === '' || parsePhoneNumber(text) !== null, PHONE_NUMBER_MESSAGE)
    .transform(parsePhoneNumber)
    .prefault(''),
});

export const bookingInputSchema = contactSchema
  .extend({
    venueId: idSchema,
    courtId: idSchema,
    start: slotStartSchema,
    durationMin: createDurationSchema(MIN_APP_BOOKING_MINUTES, MAX_APP_BOOKING_MINUTES),
    amountPaise: paiseSchema.describe('The price that the player saw. A changed price is a 409.'),
  })
  .meta({ id: 'BookingInput' });
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const cancellationSchema = z.object({
  reason: createTextSchema(MAX_BOOKING_REASON_LENGTH).default(''),
  includeFollowing: z.boolean().default(false).describe('Also the later weeks of a series.'),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const dateQuerySchema = z.object({ date: plainDateSchema });

export const bookingListQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  cursor: createCursorSchema(z.tuple([instantSchema, idSchema])),
  limit: limitSchema,
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

export const courtIntervalSchema = z.object({
  courtId: idSchema,
  start: timestampSchema,
  end: timestampSchema,
});

export const availabilitySchema = z
  .object({ taken: z.array(courtIntervalSchema) })
  .meta({ id: 'Availability' });

export const bookingContactSchema = z
  .object({ contactName: z.string().nullable(), contactPhone: z.string().nullable() })
  .meta({ id: 'BookingContact' });
export type BookingContact = z.infer<typeof bookingContactSchema>;

export const bookingSchema = courtIntervalSchema
  .extend(bookingContactSchema.shape)
  .extend({
    id: idSchema,
    venue: venueSummarySchema,
    /** Null unless the venue is published. */
    position: positionSchema.nullable(),
    courtName: z.string(),
    amountPaise: z.int(),
    isPaid: z.boolean(),
    status: z.enum(['booked', 'cancelled', 'completed']),
    cancelledBy: z.enum(['player', 'owner']).nullable(),
    cancelReason: z.string().nullable(),
    viewerRole: z.enum(['player', 'owner']),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;
