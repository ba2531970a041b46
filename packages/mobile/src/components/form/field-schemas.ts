import {
  formatRupees,
  MAX_AMOUNT_PAISE,
  normaliseUsername,
  parseRupees,
  USERNAME_HINT,
  USERNAME_PATTERN,
} from '@shuttle-adda/domain';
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

export const usernameSchema = z
  .string()
  .overwrite(normaliseUsername)
  .min(1, 'Enter a username.')
  .regex(USERNAME_PATTERN, USERNAME_HINT);
