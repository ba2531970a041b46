import {
  EMAIL_CODE_HINT,
  EMAIL_CODE_PATTERN,
  EMAIL_HINT,
  MAX_EMAIL_LENGTH,
  MAX_PASSCODE_BYTES,
  MIN_PASSCODE_LENGTH,
  normaliseEmail,
  normaliseEmailCode,
} from '@shuttle-adda/domain';
import { z } from 'zod';
import { accountSchema, usernameSchema } from '../profile/profile.schemas';

const passcodeSchema = z
  .string()
  .min(MIN_PASSCODE_LENGTH)
  .refine(
    (passcode) => Buffer.byteLength(passcode) <= MAX_PASSCODE_BYTES,
    'That passcode is too long.',
  );

const emailSchema = z
  .string()
  .overwrite(normaliseEmail)
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.email, EMAIL_HINT);

const emailCodeSchema = z
  .string()
  .overwrite(normaliseEmailCode)
  .regex(EMAIL_CODE_PATTERN, EMAIL_CODE_HINT);

export const emailCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'EmailCodeRequest' });

export const emailProofSchema = z
  .object({ email: emailSchema, code: emailCodeSchema })
  .meta({ id: 'EmailProof' });
export type EmailProof = z.infer<typeof emailProofSchema>;

export const googleSignInSchema = z
  .object({
    idToken: z.string().min(1).max(8192),
    /** The nonce of the authorization request, which the token must repeat. */
    nonce: z.string().max(200).optional(),
    /** The emailed code, after a refusal with `email_code_required`. */
    code: emailCodeSchema.optional(),
  })
  .meta({ id: 'GoogleSignIn' });
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;

export const passcodeChangeSchema = z
  .object({ currentPasscode: z.string().max(200).optional(), passcode: passcodeSchema })
  .meta({ id: 'PasscodeChange' });
export type PasscodeChange = z.infer<typeof passcodeChangeSchema>;

export const passcodeResetSchema = emailProofSchema
  .extend({ passcode: passcodeSchema })
  .meta({ id: 'PasscodeReset' });
export type PasscodeReset = z.infer<typeof passcodeResetSchema>;

export const passcodeSignInSchema = z
  .object({
    mode: z.enum(['register', 'login']),
    username: usernameSchema,
    passcode: passcodeSchema,
  })
  .meta({ id: 'PasscodeSignIn' });
export type PasscodeSignIn = z.infer<typeof passcodeSignInSchema>;

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
