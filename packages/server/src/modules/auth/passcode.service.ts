import type { Context } from '../../context';
import { HttpError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit';
import { createUsernameTakenError } from '../profile/profile.service';
import { ADDRESS_LIMIT, PASSCODE_LIMIT } from './auth-limits';
import type { PasscodeSignIn, Session } from './auth.schemas';
import * as queries from './passcode.queries';
import { createSession } from './sessions.service';

async function registerUser(
  context: Context,
  { username, passcode }: PasscodeSignIn,
): Promise<string> {
  const passcodeHash = await context.passcodeHasher.hashPasscode(passcode);
  const createdAt = context.clock.now();
  const user = await queries.insertPasscodeUser(context.db, { username, passcodeHash, createdAt });
  if (!user) throw createUsernameTakenError();
  return user.id;
}

async function verifyCredentials(
  context: Context,
  { username, passcode }: PasscodeSignIn,
): Promise<string> {
  await consumeRateLimit(context, PASSCODE_LIMIT, username);
  const user = await queries.findPasscodeUser(context.db, username);
  if (!user || !(await context.passcodeHasher.verifyPasscode(passcode, user.passcodeHash))) {
    throw new HttpError(401, 'wrong_credentials', 'That username and passcode do not match.');
  }
  await resetRateLimit(context, PASSCODE_LIMIT, username);
  return user.id;
}

export async function signInWithPasscode(
  context: Context,
  input: PasscodeSignIn,
  ipAddress: string,
): Promise<Session> {
  await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
  const userId =
    input.mode === 'register'
      ? await registerUser(context, input)
      : await verifyCredentials(context, input);
  return createSession(context, userId);
}
