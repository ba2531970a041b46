import { MAX_NAME_LENGTH } from '@shuttle-adda/domain';
import { z } from 'zod';
import { amountSchema, createTextSchema } from '@/components/form/field-schemas';
import { contactSchema } from '@/features/bookings/contact-fields';
import type { DeskRequest } from '../desk-queries';

export type BookingKind = DeskRequest['kind'];

export const KINDS = {
  walkin: { label: 'Walk-in', title: 'Add walk-in', success: 'Walk-in added' },
  weekly: { label: 'Weekly', title: 'Add weekly booking', success: 'Weekly booking added' },
  block: { label: 'Block', title: 'Block courts', success: 'Courts blocked' },
};

export const EMPTY_DETAILS = {
  kind: 'walkin',
  contactName: '',
  contactPhone: '',
  amountPaise: '',
  isPaid: false,
  reason: '',
} as const;

const bookingDetailsSchema = contactSchema.extend({
  kind: z.enum(['walkin', 'weekly']),
  // An empty amount stands for the listed price.
  amountPaise: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(amountSchema.optional()),
  isPaid: z.boolean(),
});

const blockDetailsSchema = z.object({
  kind: z.literal('block'),
  reason: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a reason.'),
});

export const detailsSchema = z.discriminatedUnion('kind', [
  bookingDetailsSchema,
  blockDetailsSchema,
]);
export type DetailValues = z.input<typeof detailsSchema>;
export type Details = z.output<typeof detailsSchema>;

interface Schedule {
  start: string;
  durationMin: number;
  courtId: string;
  courtIds: string[];
  weekCount: number;
  skippedStarts: string[];
}

export function createDeskRequest(details: Details, schedule: Schedule): DeskRequest {
  const { courtId, courtIds, weekCount, skippedStarts, ...time } = schedule;
  if (details.kind === 'block') {
    return { kind: 'block', body: { ...time, courtIds, reason: details.reason } };
  }
  const { kind, isPaid, ...fields } = details;
  const body = { ...time, ...fields, courtId };
  return kind === 'walkin'
    ? { kind, body: { ...body, isPaid } }
    : { kind, body: { ...body, weekCount, skippedStarts } };
}
