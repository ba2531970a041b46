import type { Context } from '../../context';
import { violatesConstraint } from '../../database/query';
import { ConflictError } from '../../http/errors';
import type { Account } from '../profile/profile.schemas';
import { getAccount } from '../profile/profile.service';
import type { EmailProof, Session } from './auth.schemas';
import { consumeEmailCode } from './email-codes.service';
import * as queries from './identities.queries';
import { createSession } from './sessions.service';

export async function signInWithEmail(context: Context, proof: EmailProof): Promise<Session> {
  await consumeEmailCode(context, proof);
  const user = await queries.findOrInsertEmailUser(context.db, proof.email, context.clock.now());
  return createSession(context, user.id);
}

/** The code is checked first, so that only an address's owner learns that it has an account. */
export async function saveEmail(
  context: Context,
  userId: string,
  proof: EmailProof,
): Promise<Account> {
  await consumeEmailCode(context, proof);
  try {
    await queries.updateEmail(context.db, userId, proof.email);
  } catch (error) {
    if (!violatesConstraint(error, 'users_email_key')) throw error;
    throw new ConflictError(
      'email_taken',
      'Another account has this email. Use a different one, or sign in with it.',
    );
  }
  return getAccount(context, userId);
}
