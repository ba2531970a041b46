import { formatRupees, MAX_AMOUNT_PAISE, parseRupees } from '@shuttle-adda/domain';
import { z } from 'zod';

// The page's Content-Security-Policy forbids the `new Function` that zod would try.
z.config({ jitless: true });

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** The text of an amount field, parsed to paise. */
export const amountSchema = z
  .string()
  .transform(parseRupees)
  .pipe(
    z
      .number('Enter an amount such as 300 or 300.50.')
      .max(MAX_AMOUNT_PAISE, `Enter ${formatRupees(MAX_AMOUNT_PAISE)} or less.`),
  );
