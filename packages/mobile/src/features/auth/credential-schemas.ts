import {
  EMAIL_CODE_HINT,
  EMAIL_CODE_PATTERN,
  EMAIL_HINT,
  MIN_PASSCODE_LENGTH,
  normaliseEmail,
  normaliseEmailCode,
} from '@shuttle-adda/domain';
import { z } from 'zod';

export const passcodeSchema = z
  .string()
  .min(MIN_PASSCODE_LENGTH, `Use at least ${MIN_PASSCODE_LENGTH} characters.`);

export const emailSchema = z.string().overwrite(normaliseEmail).regex(z.regexes.email, EMAIL_HINT);

export const emailCodeSchema = z
  .string()
  .overwrite(normaliseEmailCode)
  .regex(EMAIL_CODE_PATTERN, EMAIL_CODE_HINT);
