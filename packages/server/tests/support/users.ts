import { randomBytes } from 'node:crypto';
import type { Session } from '../../src/modules/auth/auth.schemas';
import type { ProfileInput } from '../../src/modules/profile/profile.schemas';
import { createApiClient, requireSuccess, type ApiClient } from './api-client';
import type { ServerHandle } from './test-server';

export const TEST_PASSCODE = 'smash-and-drop';

export interface TestUser extends ApiClient, ProfileInput {
  id: string;
  token: string;
  /** The server that the user is signed in to. */
  server: ServerHandle;
}

/** Registers a user with a public profile, unless `overrides` says otherwise. */
export async function createUser(
  server: ServerHandle,
  overrides: Partial<ProfileInput> = {},
): Promise<TestUser> {
  const suffix = randomBytes(4).toString('hex');
  const profile: ProfileInput = {
    name: `Player ${suffix}`,
    username: `player.${suffix}`,
    city: 'Hyderabad',
    state: 'Telangana',
    level: 'Open',
    visibility: 'public',
    ...overrides,
  };
  const { token, account } = await requireSuccess(
    createApiClient(server.url).post<Session>('/auth/password', {
      mode: 'register',
      username: profile.username,
      passcode: TEST_PASSCODE,
    }),
  );
  const client = createApiClient(server.url, token);
  await requireSuccess(client.put('/me', profile));
  return { ...client, ...profile, id: account.id, token, server };
}
