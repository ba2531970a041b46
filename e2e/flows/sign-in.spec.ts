import { createHash, randomBytes } from 'node:crypto';
import { createEmail, readCode } from '../../packages/server/tests/support/accounts';
import { createApiClient, requireSuccess } from '../../packages/server/tests/support/api-client';
import { createUser, TEST_PASSCODE } from '../../packages/server/tests/support/users';
import { expect, test, type AppServer } from '../support/fixtures';
import { getField, getText, pressButton, selectTab } from '../support/locators';
import {
  completeProfileSetup,
  enterEmailCode,
  requestEmailCode,
  signInWithGoogle,
  signInWithPasscode,
} from '../support/sign-in';

async function createUserWithEmail(server: AppServer) {
  const user = await createUser(server);
  const email = createEmail();
  await requireSuccess(user.post('/auth/email/start', { email }));
  await requireSuccess(user.put('/me/email', { email, code: readCode(server.mails[0]?.text) }));
  return { ...user, email };
}

test('a new user signs in by email code, sets up a profile and reaches Play', async ({
  server,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp('/me');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with email');
  await requestEmailCode(page, email);
  await enterEmailCode(page, server, email);
  await completeProfileSetup(page, 'Kavya Hegde', 'kavya.h');

  await expect(page.getByRole('heading', { name: 'Play', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(getText(page, '@kavya.h · Bengaluru')).toBeVisible();
});

test('a new user registers a passcode and returns to the screen that asked', async ({
  openApp,
}) => {
  const page = await openApp('/rankings');
  await selectTab(page, 'Tournaments');
  await pressButton(page, 'Create tournament');
  await pressButton(page, 'Use username and passcode');
  await selectTab(page, 'I am new');
  await getField(page, 'Username').fill('omkar.l');
  await getField(page, 'Passcode').fill(TEST_PASSCODE);
  await pressButton(page, 'Create account');
  await completeProfileSetup(page, 'Omkar Lad', 'omkar.l');
  await expect(page).toHaveURL(/\/tournaments$/);

  await page.goBack();
  await expect(page).toHaveURL(/\/rankings$/);
});

test('a new user signs in with Google', async ({ openApp }) => {
  const page = await openApp('/settings');
  await pressButton(page, /^Sign in/);
  await signInWithGoogle(page, 'zoya.khan@gmail.com');
  await completeProfileSetup(page, 'Zoya Khan', 'zoya.k');
  await expect(page.getByRole('button', { name: 'Email, zoya.khan@gmail.com' })).toBeVisible();
});

test('Google joins an account with another mail provider after the emailed code', async ({
  server,
  openApp,
}) => {
  const user = await createUserWithEmail(server);
  const page = await openApp('/me');
  await pressButton(page, 'Sign in');
  await signInWithGoogle(page, user.email);
  await pressButton(page, 'Send code');
  await enterEmailCode(page, server, user.email);
  await expect(getText(page, user.name)).toBeVisible();
});

test("the local provider's code flow with PKCE gives a token that the server accepts", async ({
  server,
}) => {
  const { authorizationEndpoint, tokenEndpoint } = server.context.settings.google!;
  const verifier = randomBytes(32).toString('base64url');
  const client = { client_id: 'dev-android', redirect_uri: 'in.shuttleadda.app:/oauthredirect' };
  const authorizationParams = new URLSearchParams({
    ...client,
    response_type: 'code',
    login_hint: 'dev.chauhan@gmail.com',
    nonce: 'n-1',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${authorizationEndpoint}?${authorizationParams}`, {
    redirect: 'manual',
  });
  const code = new URL(redirect.headers.get('location')!).searchParams.get('code')!;
  const body = new URLSearchParams({
    ...client,
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
  });
  const tokens = (await (await fetch(tokenEndpoint, { method: 'POST', body })).json()) as {
    id_token: string;
  };

  const response = await createApiClient(server.url).post('/auth/google', {
    idToken: tokens.id_token,
    nonce: 'n-1',
  });
  expect(response.body).toMatchObject({ account: { email: 'dev.chauhan@gmail.com' } });
});

test('a forgotten passcode is reset by email', async ({ server, openApp }) => {
  const user = await createUserWithEmail(server);
  const page = await openApp('/me');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use username and passcode');
  await pressButton(page, 'Forgot passcode?');
  await requestEmailCode(page, user.email);
  await enterEmailCode(page, server, user.email);
  await getField(page, 'New passcode').fill('clear-and-drive');
  await pressButton(page, 'Save passcode');
  await expect(getText(page, user.name)).toBeVisible();
});

test('an expired session opens sign-in above a form, which keeps its input', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp('/settings/profile', user);
  await getField(page, 'Name').fill('Tanvi Desai');
  await user.post('/auth/sign-out');
  await pressButton(page, 'Save profile');
  await signInWithPasscode(page, user.username);

  await expect(page).toHaveURL(/\/settings\/profile$/);
  await expect(getField(page, 'Name')).toHaveValue('Tanvi Desai');
});

test('the deletion URL leads a guest through sign-in to the confirmation', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp('/delete-account');
  await pressButton(page, 'Sign in');
  await signInWithPasscode(page, user.username);
  await expect(getText(page, `You are deleting @${user.username}.`)).toBeVisible();
});

test('browser Back from sign-in returns to a linked form with its input', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp('/settings/profile', user);
  await getField(page, 'Name').fill('Omkar Lad');
  await requireSuccess(user.post('/auth/sign-out'));
  await pressButton(page, 'Save profile');
  await expect(page).toHaveURL(/\/sign-in$/);

  await page.goBack();
  await expect(getField(page, 'Name')).toHaveValue('Omkar Lad');
  await expect(page.getByText('Discard your changes?')).toHaveCount(0);
});
