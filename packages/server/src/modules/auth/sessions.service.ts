import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { UnauthorizedError } from '../../http/errors';
import { getAccount } from '../profile/profile.service';
import type { Session } from './auth.schemas';
import * as queries from './sessions.queries';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function createSession(context: Context, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(context.clock.now().getTime() + SESSION_LIFETIME_MS);
  const session = { tokenHash: hashToken(token), userId, expiresAt };
  if (!(await queries.insertSession(context.db, session))) throw new UnauthorizedError();
  return { token, account: await getAccount(context, userId) };
}

/** Returns the id of the user who holds `token`. */
export async function authenticateToken(context: Context, token: string): Promise<string> {
  const session = await queries.findSession(context.db, hashToken(token), context.clock.now());
  if (!session) throw new UnauthorizedError();
  return session.userId;
}

export function revokeSession(context: Context, token: string): Promise<void> {
  return queries.deleteSession(context.db, hashToken(token));
}

/** Revokes every session token of the user except `keptToken`. */
export function revokeUserSessions(
  context: Context,
  userId: string,
  keptToken?: string,
): Promise<void> {
  return queries.deleteUserSessions(context.db, userId, keptToken ? hashToken(keptToken) : null);
}
