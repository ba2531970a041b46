import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { queryColumn } from '../src/database/query';
import { addEmail, createEmail, requestCode, signInWithEmail } from './support/accounts';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

const sendCode = (email: string) => server.guest.post('/auth/email/start', { email });
const verifyCode = (email: string, code: string) =>
  server.guest.post('/auth/email/verify', { email, code });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

function advanceClock(seconds: number) {
  server.clock.set(new Date(server.clock.now().getTime() + seconds * 1000));
}

async function sendWrongCodes(email: string, code: string, count: number) {
  for (let attempt = 0; attempt < count; attempt++) await verifyCode(email, getWrongCode(code));
}

describe('POST /auth/email/start', () => {
  it.each([
    'ravi',
    'ravi@',
    'a@mail.example, b@mail.example',
    'a@mail.example\r\nBcc: b@mail.example',
  ])('refuses the address %j under its field', async (email) => {
    expect((await sendCode(email)).body.fields).toEqual({
      email: 'Enter an email address like name@example.com.',
    });
  });

  it('refuses a resend before 60 seconds and names the remaining time', async () => {
    const email = createEmail();
    await sendCode(email);
    advanceClock(59);
    const { status, headers } = await sendCode(email);
    expect([status, headers.get('retry-after')]).toEqual([429, '1']);
  });

  it('allows a resend after 60 seconds', async () => {
    const email = createEmail();
    await sendCode(email);
    advanceClock(60);
    expect((await verifyCode(email, await requestCode(server, email))).status).toBe(200);
  });

  it('sends one mail for concurrent requests', async () => {
    const email = createEmail();
    await Promise.all([1, 2, 3, 4].map(() => sendCode(email)));
    expect(server.sentMails.filter((mail) => mail.to === email)).toHaveLength(1);
  });

  it('stores neither the address nor the code', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    const rows = await queryColumn<string>(
      server.context.db,
      sql`SELECT email_codes::text FROM email_codes`,
    );
    expect(rows.join()).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });
});

describe('POST /auth/email/verify', () => {
  it('creates a private account without a profile for a new address', async () => {
    const email = createEmail();
    const { account } = await signInWithEmail(server, email);
    expect(account).toMatchObject({
      email,
      visibility: 'private',
      hasProfile: false,
      hasPasscode: false,
    });
  });

  it('returns to the same account whatever the case and spacing of the address', async () => {
    const first = await signInWithEmail(server, 'meena@mail.example');
    expect((await signInWithEmail(server, ' Meena@Mail.Example ')).account.id).toBe(
      first.account.id,
    );
  });

  it('accepts a code that was pasted with spaces', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    expect((await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const email = createEmail();
    const { body } = await verifyCode(email, getWrongCode(await requestCode(server, email)));
    expect(body.fields).toEqual({ code: 'That code is not right. 4 tries left.' });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expected) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await sendWrongCodes(email, code, wrongCount);
    expect((await verifyCode(email, code)).status).toBe(expected);
  });

  it('throttles guesses across resent codes', async () => {
    const email = createEmail();
    for (let codeCount = 0; codeCount < 3; codeCount++) {
      await sendWrongCodes(email, await requestCode(server, email), 5);
      advanceClock(60);
    }
    expect((await verifyCode(email, await requestCode(server, email))).status).toBe(429);
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    advanceClock(600);
    expect((await verifyCode(email, code)).body.fields).toEqual({
      code: 'That code has expired. Ask for a new one.',
    });
  });

  it('accepts a code once, also under concurrency', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code that was sent to another address', async () => {
    const code = await requestCode(server, createEmail());
    expect((await verifyCode(createEmail(), code)).status).toBe(400);
  });
});

describe('PUT /me/email', () => {
  it('lets a passcode account sign in by email', async () => {
    const user = await createUser(server);
    const email = await addEmail(server, user);
    expect((await signInWithEmail(server, email)).account.id).toBe(user.id);
  });

  it('adds nothing without the right code', async () => {
    const user = await createUser(server);
    const email = createEmail();
    await user.put('/me/email', { email, code: getWrongCode(await requestCode(server, email)) });
    expect((await user.get('/me')).body.email).toBeNull();
  });

  it("refuses another account's address", async () => {
    const email = await addEmail(server, await createUser(server));
    const user = await createUser(server);
    const { status, body } = await user.put('/me/email', {
      email,
      code: await requestCode(server, email),
    });
    expect([status, body.code]).toEqual([409, 'email_taken']);
  });
});
