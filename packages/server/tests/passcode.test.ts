import { describe, expect, it } from 'vitest';
import { createApiClient } from './support/api-client';
import { useTestServer } from './support/use-test-server';
import { createUser, TEST_PASSCODE } from './support/users';

const server = await useTestServer();

function sendPasscode(mode: string, username: string, passcode = TEST_PASSCODE) {
  return server.guest.post('/auth/password', { mode, username, passcode });
}

describe('POST /auth/password', () => {
  it('registers a private account that has no profile yet', async () => {
    const { body } = await sendPasscode('register', 'new.player');
    const account = await createApiClient(server.url, body.token).get('/me');
    expect(account.body).toMatchObject({
      username: 'new.player',
      visibility: 'private',
      hasProfile: false,
    });
  });

  it('ignores the case of a username and the spaces around it', async () => {
    const user = await createUser(server, { username: 'ravi.k' });
    expect((await sendPasscode('login', ' Ravi.K ')).body.account.id).toBe(user.id);
  });

  it('refuses a taken username under its field', async () => {
    const { username } = await createUser(server);
    const { status, body } = await sendPasscode('register', username);
    expect([status, body.fields]).toEqual([
      409,
      { username: 'That username is taken. Try another.' },
    ]);
  });

  it('refuses to sign in with an unknown username', async () => {
    expect((await sendPasscode('login', 'mistyped')).status).toBe(401);
  });

  it('refuses a wrong passcode', async () => {
    const { username } = await createUser(server);
    expect((await sendPasscode('login', username, 'wrong-passcode')).status).toBe(401);
  });

  it.each([
    ['12345', 'Use at least 6 characters.'],
    ['प'.repeat(25), 'That passcode is too long.'],
  ])('refuses the passcode %s', async (passcode, expected) => {
    expect((await sendPasscode('register', 'bad.passcode', passcode)).body.fields).toEqual({
      passcode: expected,
    });
  });

  it('throttles an account after ten wrong passcodes', async () => {
    const { username } = await createUser(server);
    for (let attempt = 0; attempt < 10; attempt++)
      await sendPasscode('login', username, 'wrong-passcode');
    const { status, headers } = await sendPasscode('login', username);
    expect([status, headers.has('retry-after')]).toEqual([429, true]);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const user = await createUser(server);
    await user.post('/auth/sign-out');
    expect((await user.get('/me')).status).toBe(401);
  });
});
