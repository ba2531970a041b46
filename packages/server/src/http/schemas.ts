import { INDIAN_STATES, MAX_AMOUNT_PAISE, formatRupees } from '@shuttle-adda/domain';
import { z } from 'zod';

// PostgreSQL cannot store a NUL character or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed user text of at most `maxLength` characters. Add `.min(1)` where it is required. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unusual characters.');
}

// PostgreSQL accepts an id in either case, but the code compares ids as strings.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const plainDateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date in this century.');

/** A timestamp in a response: a `Date` in the handler, an ISO string on the wire. */
export const timestampSchema = z.date().meta({ override: { type: 'string', format: 'date-time' } });

export const paiseSchema = z
  .int()
  .min(0, 'Enter ₹0 or more.')
  .max(MAX_AMOUNT_PAISE, `Enter ${formatRupees(MAX_AMOUNT_PAISE)} or less.`);

export const stateSchema = z.enum(INDIAN_STATES, 'Choose a state.');

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });
