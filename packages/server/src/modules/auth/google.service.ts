import { getAuthoritativeEmail, type GoogleIdentity } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, HttpError } from '../../http/errors';
import { consumeRateLimit } from '../../http/rate-limit';
import { InvalidIdTokenError } from '../../services/google-verifier';
import { describeError } from '../../services/logger';
import { ADDRESS_LIMIT } from './auth-limits';
import type { GoogleSignIn, Session } from './auth.schemas';
import { consumeEmailCode } from './email-codes.service';
import * as queries from './identities.queries';
import { createSession } from './sessions.service';

async function verifyIdentity(
  context: Context,
  { idToken, nonce }: GoogleSignIn,
): Promise<GoogleIdentity> {
  const { google } = context.settings;
  if (!google)
    throw new HttpError(
      400,
      'google_disabled',
      'Google sign-in is not available. Use another way.',
    );
  const audiences = Object.values(google.clientIds).filter((clientId) => clientId !== null);
  try {
    return await context.googleVerifier.verifyIdToken(idToken, { audiences, nonce });
  } catch (error) {
    if (error instanceof InvalidIdTokenError) {
      const message = error.isExpired
        ? 'That Google sign-in has expired. Please try again.'
        : 'We could not verify that Google sign-in. Please try again.';
      throw new HttpError(401, 'invalid_google_token', message);
    }
    context.logger.warn('Google signing keys were not fetched', { error: describeError(error) });
    throw new HttpError(
      503,
      'google_unavailable',
      'We could not reach Google. Try again, or use another way.',
    );
  }
}

/** Links the identity to the account that has its email, and returns that account's id, if any. */
async function linkByEmail(
  context: Context,
  identity: GoogleIdentity,
  code: string | undefined,
): Promise<string | null> {
  const { email, subject } = identity;
  const user = email && (await queries.findEmailUser(context.db, email));
  if (!user) return null;

  // A Workspace address that is linked to another subject may have been given to someone else.
  const hasOtherSubject = user.googleSubject !== null && user.googleSubject !== subject;
  if (hasOtherSubject || !getAuthoritativeEmail(identity)) {
    if (!code) {
      const message =
        'An account already has this email. Enter an emailed code to link it to Google.';
      throw new ConflictError('email_code_required', message, { details: { email } });
    }
    await consumeEmailCode(context, { email, code });
  }
  await queries.updateGoogleSubject(context.db, user.id, subject);
  return user.id;
}

async function findOrCreateUser(
  context: Context,
  identity: GoogleIdentity,
  code: string | undefined,
): Promise<string> {
  const { subject } = identity;
  const existingUser = await queries.findGoogleUser(context.db, subject);
  const userId = existingUser?.id ?? (await linkByEmail(context, identity, code));
  if (userId) return userId;

  // Storing an unproven address would lead its real owner into this account by email sign-in.
  const email = getAuthoritativeEmail(identity);
  const user = await queries.insertGoogleUser(context.db, {
    subject,
    email,
    createdAt: context.clock.now(),
  });
  return user?.id ?? findOrCreateUser(context, identity, code);
}

export async function signInWithGoogle(
  context: Context,
  input: GoogleSignIn,
  ipAddress: string,
): Promise<Session> {
  await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
  const identity = await verifyIdentity(context, input);
  return createSession(context, await findOrCreateUser(context, identity, input.code));
}
