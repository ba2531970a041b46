import { describe, expect, it, vi } from 'vitest';
import { addEmail, createEmail, requestCode, signInWithEmail } from './support/accounts';
import { createApiClient } from './support/api-client';
import { useTestServer } from './support/use-test-server';
import { createUser, TEST_PASSCODE } from './support/users';

const server = await useTestServer();
const NEW_PASSCODE = 'clear-and-drive';
const change = { currentPasscode: TEST_PASSCODE, passcode: NEW_PASSCODE };

function signIn(username: string, passcode: string) {
  return server.guest.post('/auth/password', { mode: 'login', username, passcode });
}

async function resetPasscode(email: string) {
  const code = await requestCode(server, email);
  return server.guest.post('/auth/password/reset', { email, code, passcode: NEW_PASSCODE });
}

describe('PUT /me/passcode', () => {
  it('replaces the passcode', async () => {
    const user = await createUser(server);
    await user.put('/me/passcode', change);
    const responses = [
      await signIn(user.username, TEST_PASSCODE),
      await signIn(user.username, NEW_PASSCODE),
    ];
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });

  it("revokes every session token except the caller's", async () => {
    const user = await createUser(server);
    const otherDevice = createApiClient(
      server.url,
      (await signIn(user.username, TEST_PASSCODE)).body.token,
    );
    await user.put('/me/passcode', change);
    expect([(await user.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([
      200, 401,
    ]);
  });

  it.each(['wrong-passcode', undefined])(
    'refuses the current passcode %s under its field',
    async (currentPasscode) => {
      const user = await createUser(server);
      const { body } = await user.put('/me/passcode', { ...change, currentPasscode });
      expect(body.fields).toEqual({ currentPasscode: 'That is not your current passcode.' });
    },
  );

  it('throttles after ten wrong passcodes', async () => {
    const user = await createUser(server);
    for (let attempt = 0; attempt < 10; attempt++)
      await user.put('/me/passcode', { ...change, currentPasscode: 'wrong' });
    expect((await user.put('/me/passcode', change)).status).toBe(429);
  });

  it('sets the first passcode of an email account', async () => {
    const { token } = await signInWithEmail(server, createEmail());
    const { body } = await createApiClient(server.url, token).put('/me/passcode', {
      passcode: NEW_PASSCODE,
    });
    expect(body.hasPasscode).toBe(true);
  });
});

describe('POST /auth/password/reset', () => {
  it('signs the user in', async () => {
    const user = await createUser(server);
    expect((await resetPasscode(await addEmail(server, user))).body.account.id).toBe(user.id);
  });

  it('revokes the earlier session tokens', async () => {
    const user = await createUser(server);
    await resetPasscode(await addEmail(server, user));
    expect((await user.get('/me')).status).toBe(401);
  });

  it('makes the new passcode work at once on a throttled account', async () => {
    const user = await createUser(server);
    const email = await addEmail(server, user);
    for (let attempt = 0; attempt < 11; attempt++) await signIn(user.username, 'wrong-passcode');
    await resetPasscode(email);
    expect((await signIn(user.username, NEW_PASSCODE)).status).toBe(200);
  });

  it('changes nothing without an emailed code', async () => {
    const user = await createUser(server);
    const email = await addEmail(server, user);
    await server.guest.post('/auth/password/reset', {
      email,
      code: '123456',
      passcode: NEW_PASSCODE,
    });
    expect((await signIn(user.username, TEST_PASSCODE)).status).toBe(200);
  });

  it('creates no account for an unknown address', async () => {
    expect((await resetPasscode(createEmail())).body.code).toBe('email_unknown');
  });
});

describe('a reset during the verification of the old passcode', () => {
  async function createUserWithPendingReset() {
    const user = await createUser(server);
    const email = await addEmail(server, user);
    vi.spyOn(server.context.passcodeHasher, 'verifyPasscode').mockImplementationOnce(async () => {
      await resetPasscode(email);
      return true;
    });
    return user;
  }

  it('refuses that sign-in', async () => {
    const user = await createUserWithPendingReset();
    expect((await signIn(user.username, TEST_PASSCODE)).status).toBe(401);
  });

  it('is not overwritten by that passcode change', async () => {
    const user = await createUserWithPendingReset();
    await user.put('/me/passcode', { ...change, passcode: 'another-passcode' });
    expect((await signIn(user.username, NEW_PASSCODE)).status).toBe(200);
  });
});
