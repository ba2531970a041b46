import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createGoogleVerifier } from '../src/services/google-verifier';
import { addEmail, createEmail, requestCode, signInWithEmail } from './support/accounts';
import { useOpenIdProvider } from './support/openid-provider';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const google = await useOpenIdProvider();
const otherProvider = await useOpenIdProvider();
const server = await useTestServer(google.serverOverrides);

const sendToken = (idToken: string, body = {}) =>
  server.guest.post('/auth/google', { idToken, ...body });
const signIn = async (claims: Record<string, unknown>, body = {}) =>
  sendToken(await google.createIdToken(claims), body);

async function createUserWithEmail(domain: string) {
  const user = await createUser(server);
  return { id: user.id, email: await addEmail(server, user, createEmail(domain)) };
}

describe('Google ID tokens', () => {
  it.each(['web-client', 'ios-client', 'android-client'])(
    'accepts the audience %s',
    async (aud) => {
      expect((await signIn({ aud })).status).toBe(200);
    },
  );

  it("accepts a token that repeats the request's nonce", async () => {
    expect((await signIn({ nonce: 'n-1' }, { nonce: 'n-1' })).status).toBe(200);
  });

  it.each([
    ['a wrong audience', () => google.createIdToken({ aud: 'another-app' })],
    ['a wrong issuer', () => google.createIdToken({ iss: otherProvider.url })],
    ['a forged signature', () => otherProvider.createIdToken({ iss: google.url })],
    [
      'no signature',
      async () =>
        new UnsecuredJWT({ iss: google.url, aud: 'web-client', sub: '1' })
          .setExpirationTime('1h')
          .encode(),
    ],
    ['no expiry', () => google.createIdToken({ exp: undefined })],
    ['no JWT structure', async () => 'not-a-token'],
  ])('refuses a token with %s', async (_description, createToken) => {
    const { status, body } = await sendToken(await createToken());
    expect([status, body.message]).toEqual([
      401,
      'We could not verify that Google sign-in. Please try again.',
    ]);
  });

  it("refuses a token with another request's nonce", async () => {
    expect((await signIn({ nonce: 'n-2' }, { nonce: 'n-1' })).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const { status, body } = await signIn({ exp: 1 });
    expect([status, body.message]).toEqual([
      401,
      'That Google sign-in has expired. Please try again.',
    ]);
  });
});

describe('Google accounts', () => {
  it('returns to the same account after the email has changed at Google', async () => {
    const first = await signIn({ sub: 'returning', email: createEmail('gmail.com') });
    const second = await signIn({ sub: 'returning', email: createEmail('gmail.com') });
    expect(second.body.account.id).toBe(first.body.account.id);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const idToken = await google.createIdToken({ email: createEmail('gmail.com') });
    const responses = await Promise.all([1, 2, 3, 4].map(() => sendToken(idToken)));
    expect(new Set(responses.map(({ body }) => body.account.id)).size).toBe(1);
  });

  it('lets a new Gmail user sign in by email too', async () => {
    const email = createEmail('gmail.com');
    const { body } = await signIn({ email });
    expect((await signInWithEmail(server, email)).account.id).toBe(body.account.id);
  });

  it('stores no address that Google does not host', async () => {
    expect((await signIn({ email: createEmail() })).body.account.email).toBeNull();
  });

  it.each([
    ['gmail.com', {}],
    ['club.example', { hd: 'club.example' }],
  ])('joins the account that has the same %s address', async (domain, claims) => {
    const { id, email } = await createUserWithEmail(domain);
    expect((await signIn({ email: email.toUpperCase(), ...claims })).body.account.id).toBe(id);
  });

  it.each([
    ['mail.example', {}],
    ['gmail.com', { email_verified: false }],
  ])(
    'asks for an emailed code before joining a %s address with claims %j',
    async (domain, claims) => {
      const { email } = await createUserWithEmail(domain);
      const { status, body } = await signIn({ email, ...claims });
      expect([status, body.code, body.details]).toEqual([409, 'email_code_required', { email }]);
    },
  );

  it('asks for an emailed code if the account is linked to another Google account', async () => {
    const claims = { email: createEmail('club.example'), hd: 'club.example' };
    await signIn(claims);
    expect((await signIn(claims)).body.code).toBe('email_code_required');
  });

  it('stays linked after the emailed code', async () => {
    const { id, email } = await createUserWithEmail('mail.example');
    await signIn({ sub: 'linked', email }, { code: await requestCode(server, email) });
    expect((await signIn({ sub: 'linked', email })).body.account.id).toBe(id);
  });

  it('does not link with a code that was never sent', async () => {
    const { email } = await createUserWithEmail('mail.example');
    expect((await signIn({ email }, { code: '123456' })).status).toBe(400);
  });
});

describe('when Google is unavailable', async () => {
  const unconfiguredServer = await useTestServer();
  const serverWithoutKeys = await useTestServer({
    ...google.serverOverrides,
    googleVerifier: createGoogleVerifier({
      issuers: [google.url],
      jwksUrl: `${google.url}/missing`,
    }),
  });

  it('refuses every token on a server without client ids', async () => {
    const { body } = await unconfiguredServer.guest.post('/auth/google', {
      idToken: await google.createIdToken(),
    });
    expect(body.code).toBe('google_disabled');
  });

  it('reports an outage if the signing keys cannot be fetched', async () => {
    const { body } = await serverWithoutKeys.guest.post('/auth/google', {
      idToken: await google.createIdToken(),
    });
    expect(body.code).toBe('google_unavailable');
  });
});
