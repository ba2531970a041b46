import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { HttpError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit';
import { createUsernameTakenError } from '../profile/profile.service';
import { ADDRESS_LIMIT, PASSCODE_LIMIT } from './auth-limits';
import type { PasscodeSignIn, Session } from './auth.schemas';
import * as queries from './passcode.queries';
import { createSession } from './sessions.service';

function createWrongCredentialsError(): HttpError {
  return new HttpError(401, 'wrong_credentials', 'That username and passcode do not match.');
}

async function registerUser(
  context: Context,
  { username, passcode }: PasscodeSignIn,
): Promise<Session> {
  const passcodeHash = await context.passcodeHasher.hashPasscode(passcode);
  const createdAt = context.clock.now();
  const user = await queries.insertPasscodeUser(context.db, { username, passcodeHash, createdAt });
  if (!user) throw createUsernameTakenError();
  return createSession(context, user.id);
}

async function signInUser(
  context: Context,
  { username, passcode }: PasscodeSignIn,
): Promise<Session> {
  await consumeRateLimit(context, PASSCODE_LIMIT, username);
  const user = await queries.findPasscodeUser(context.db, username);
  if (!user || !(await context.passcodeHasher.verifyPasscode(passcode, user.passcodeHash))) {
    throw createWrongCredentialsError();
  }
  await resetRateLimit(context, PASSCODE_LIMIT, username);
  // Verification is slow. A session created after a concurrent change would escape its revocation.
  return runInTransaction(context, async (context) => {
    if (!(await queries.lockPasscode(context.db, user.id, user.passcodeHash))) {
      throw createWrongCredentialsError();
    }
    return createSession(context, user.id);
  });
}

export async function signInWithPasscode(
  context: Context,
  input: PasscodeSignIn,
  ipAddress: string,
): Promise<Session> {
  await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
  return input.mode === 'register' ? registerUser(context, input) : signInUser(context, input);
}
