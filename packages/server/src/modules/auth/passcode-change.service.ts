import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { HttpError, InvalidFieldsError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit';
import type { Account } from '../profile/profile.schemas';
import { getAccount } from '../profile/profile.service';
import { PASSCODE_LIMIT } from './auth-limits';
import type { PasscodeChange, PasscodeReset, Session } from './auth.schemas';
import { consumeEmailCode } from './email-codes.service';
import { findEmailUser } from './identities.queries';
import * as queries from './passcode.queries';
import { createSession, revokeUserSessions } from './sessions.service';

function createWrongPasscodeError(): InvalidFieldsError {
  return new InvalidFieldsError({ currentPasscode: 'That is not your current passcode.' });
}

function replacePasscodeHash(
  context: Context,
  userId: string,
  passcodeHash: string,
  keptToken?: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await queries.updatePasscodeHash(context.db, userId, passcodeHash);
    await revokeUserSessions(context, userId, keptToken);
    const { username } = await queries.getCredentials(context.db, userId);
    if (username) await resetRateLimit(context, PASSCODE_LIMIT, username);
  });
}

/** An account without a passcode sets its first one without `currentPasscode`. */
export async function changePasscode(
  context: Context,
  userId: string,
  token: string,
  { currentPasscode = '', passcode }: PasscodeChange,
): Promise<Account> {
  const { passcodeHash } = await queries.getCredentials(context.db, userId);
  if (passcodeHash) {
    // Keyed by id, because the holder of a session token can change the username.
    await consumeRateLimit(context, PASSCODE_LIMIT, userId);
    if (!(await context.passcodeHasher.verifyPasscode(currentPasscode, passcodeHash))) {
      throw createWrongPasscodeError();
    }
    await resetRateLimit(context, PASSCODE_LIMIT, userId);
  }
  const newPasscodeHash = await context.passcodeHasher.hashPasscode(passcode);
  await runInTransaction(context, async (context) => {
    // A reset that finished during the verification must not be overwritten.
    if (!(await queries.lockPasscode(context.db, userId, passcodeHash)))
      throw createWrongPasscodeError();
    await replacePasscodeHash(context, userId, newPasscodeHash, token);
  });
  return getAccount(context, userId);
}

export async function resetPasscode(context: Context, input: PasscodeReset): Promise<Session> {
  await consumeEmailCode(context, input);
  const user = await findEmailUser(context.db, input.email);
  if (!user) {
    throw new HttpError(
      404,
      'email_unknown',
      'No account has this email. Try the one you added in Settings.',
    );
  }
  const passcodeHash = await context.passcodeHasher.hashPasscode(input.passcode);
  await replacePasscodeHash(context, user.id, passcodeHash);
  return createSession(context, user.id);
}
