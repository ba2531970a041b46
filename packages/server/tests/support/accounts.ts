import { randomBytes } from 'node:crypto';
import type { Session } from '../../src/modules/auth/auth.schemas';
import type { Account } from '../../src/modules/profile/profile.schemas';
import { requireSuccess } from './api-client';
import { createImage, createUploadForm } from './images';
import type { TestServer } from './test-server';
import type { TestUser } from './users';

export function createEmail(domain = 'mail.example'): string {
  return `player.${randomBytes(4).toString('hex')}@${domain}`;
}

export function readCode(mailText: string | undefined): string {
  const code = mailText?.match(/Enter (\d{6})/)?.[1];
  if (!code) throw new Error(`mailText contains no code: ${mailText}`);
  return code;
}

/** Asks for a code and returns it from the sent mail. */
export async function requestCode(server: TestServer, email: string): Promise<string> {
  await requireSuccess(server.guest.post('/auth/email/start', { email }));
  return readCode(server.sentMails.at(-1)?.text);
}

export async function signInWithEmail(server: TestServer, email: string): Promise<Session> {
  const code = await requestCode(server, email);
  return requireSuccess(server.guest.post<Session>('/auth/email/verify', { email, code }));
}

/** Adds a verified email to the user's account and returns it. */
export async function addEmail(
  server: TestServer,
  user: TestUser,
  email = createEmail(),
): Promise<string> {
  await requireSuccess(user.put('/me/email', { email, code: await requestCode(server, email) }));
  return email;
}

export async function addPhoto(user: TestUser): Promise<Account> {
  const form = createUploadForm('photo', await createImage(400, 400));
  return requireSuccess(user.put<Account>('/me/photo', form));
}
