import { MAX_PASSCODE_BYTES, MIN_PASSCODE_LENGTH } from '@shuttle-adda/domain';
import { z } from 'zod';
import { accountSchema, usernameSchema } from '../profile/profile.schemas';

export const passcodeSchema = z
  .string()
  .min(MIN_PASSCODE_LENGTH)
  .refine(
    (passcode) => Buffer.byteLength(passcode) <= MAX_PASSCODE_BYTES,
    'That passcode is too long.',
  );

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
