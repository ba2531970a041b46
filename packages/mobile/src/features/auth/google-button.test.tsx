import { createHash } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { useSessionStore } from '@/api/session-store';
import { buildAccount } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { fetchFromMockApi, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen } from '@/tests/render-screen';
import { SignInScreen } from './sign-in-screen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../../app.config').default,
  },
}));

// expo-auth-session calls fetch with a URL, and the API client with a Request.
globalThis.fetch = (input, init) =>
  fetchFromMockApi(typeof input === 'string' ? new Request(input, init) : (input as Request));

const google = {
  authorizationEndpoint: 'https://google.example/authorize',
  tokenEndpoint: 'https://google.example/token',
  clientIds: { web: 'web-client', ios: 'ios-client', android: 'android-client' },
};
const session = { token: 'new-token', account: buildAccount() };
const openBrowser = jest.mocked(openAuthSessionAsync);

function redirectWith(params: Record<string, string>) {
  openBrowser.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state')!;
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

function openSignIn() {
  renderScreen(<></>, { 'sign-in': () => <SignInScreen /> });
  act(() => router.push('/sign-in'));
}

async function continueWithGoogle() {
  openSignIn();
  await pressButton('Continue with Google');
}

const waitForSession = () =>
  waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openBrowser.mock.calls[0]![0]).searchParams);
const getLastBody = (route: string) =>
  mockApi({}).findLast((request) => request.route === route)?.body;

beforeEach(() => {
  redirectWith({ code: 'authorization-code' });
  mockApi({
    'GET /client-config': { google },
    'GET /me': session.account,
    'POST /token': { access_token: 'access-token', id_token: 'id-token' },
    'POST /auth/google': session,
  });
});

describe('Google sign-in on a phone', () => {
  it("asks for a code with the platform's client id and the application id as redirect", async () => {
    await continueWithGoogle();
    await waitForSession();
    expect(getAuthorizationParams()).toMatchObject({
      client_id: `${Platform.OS}-client`,
      response_type: 'code',
      redirect_uri: 'in.shuttleadda.app:/oauthredirect',
    });
  });

  it('exchanges the code with the verifier of its PKCE challenge', async () => {
    await continueWithGoogle();
    await waitForSession();
    const verifier = new URLSearchParams(getLastBody('POST /token') as string).get(
      'code_verifier',
    )!;
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
      getAuthorizationParams().code_challenge,
    );
  });

  it('sends the ID token and the nonce to the server', async () => {
    await continueWithGoogle();
    await waitForSession();
    expect(getLastBody('POST /auth/google')).toEqual({
      idToken: 'id-token',
      nonce: getAuthorizationParams().nonce,
    });
  });

  it("refuses a redirect with another request's state", async () => {
    redirectWith({ code: 'authorization-code', state: 'other-state' });
    await continueWithGoogle();
    expect(await screen.findByText(/Google sign-in did not finish/)).toBeOnTheScreen();
  });

  it('shows no error when the user declines', async () => {
    redirectWith({ error: 'access_denied' });
    await continueWithGoogle();
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled(),
    );
    expect(screen.queryByText(/did not finish/)).toBeNull();
  });

  it('links an existing account with an emailed code', async () => {
    const refusal = { code: 'email_code_required', details: { email: 'neha@mail.example' } };
    mockApi({
      'POST /auth/email/start': null,
      'POST /auth/google': ({ body }) =>
        body.code ? session : refuse(409, 'Enter a code.', refusal)(),
    });
    await continueWithGoogle();
    await pressButton('Send code');
    await fillField('6-digit code', '482913');
    await waitForSession();
    expect(getLastBody('POST /auth/google')).toMatchObject({ idToken: 'id-token', code: '482913' });
  });

  it('has no button without a client id for this platform', async () => {
    mockApi({
      'GET /client-config': {
        google: { ...google, clientIds: { ...google.clientIds, [Platform.OS]: null } },
      },
    });
    openSignIn();
    await expect(screen.findByText('Continue with Google')).rejects.toThrow('Unable to find');
  });
});
