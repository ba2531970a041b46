import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '@/api/query-client';
import { useSessionStore } from '@/api/session-store';
import { buildAccount } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { CreditsScreen } from './credits-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { EmailScreen } from './email-screen';
import { PasscodeScreen } from './passcode-screen';
import { PrivacyNoticeScreen } from './privacy-notice-screen';
import { SettingsScreen } from './settings-screen';

jest.mock('expo-notifications', () => ({}));

const findRequest = (route: string) => mockApi({}).find((request) => request.route === route);

describe('SettingsScreen', () => {
  async function signOut() {
    renderScreen(<SettingsScreen />);
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await screen.findByText('Signed out');
  }

  it('gives a guest the privacy notice', async () => {
    const app = renderScreen(<SettingsScreen />);
    await pressButton('Privacy notice');
    expect(app.getPathname()).toBe('/settings/privacy-notice');
  });

  it("opens a mail to the deployment's contact address", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockApi({ 'GET /client-config': { contactEmail: 'help@smash.example' } });
    renderScreen(<SettingsScreen />);
    await pressButton(/^Contact us/);
    expect(openUrl).toHaveBeenCalledWith('mailto:help@smash.example');
  });

  it('saves a new visibility', async () => {
    signIn();
    mockApi({ 'PUT /me': ({ body }) => buildAccount(body) });
    renderScreen(<SettingsScreen />);
    await pressButton('Privacy, Public');
    fireEvent.press(await screen.findByRole('radio', { name: /^Only me/ }));
    await pressButton('Save');
    expect(await screen.findByLabelText('Privacy, Only me')).toBeOnTheScreen();
  });

  it('revokes the token on sign-out', async () => {
    signIn();
    mockApi({ 'POST /auth/sign-out': null });
    await signOut();
    expect(findRequest('POST /auth/sign-out')?.headers.get('authorization')).toBe(
      'Bearer test-token',
    );
  });

  it('forgets the session and cached reads on sign-out, also offline', async () => {
    signIn();
    queryClient.setQueryData(['entries'], ['private entry']);
    mockApi({ 'POST /auth/sign-out': failWithNetworkError });
    await signOut();
    expect([useSessionStore.getState().session, queryClient.getQueryData(['entries'])]).toEqual([
      null,
      undefined,
    ]);
  });
});

describe('PasscodeScreen', () => {
  it('shows a wrong current passcode under its field', async () => {
    signIn();
    const fields = { currentPasscode: 'That is not your current passcode.' };
    mockApi({ 'PUT /me/passcode': refuse(400, 'Some details need another look.', { fields }) });
    renderScreen(<PasscodeScreen />);
    await fillField('Current passcode', 'mistyped');
    await fillField('New passcode', 'clear-and-drive');
    await pressButton('Save passcode');
    expect(await screen.findByText(fields.currentPasscode)).toBeOnTheScreen();
  });

  it('sets a first passcode without a current one', async () => {
    signIn({ hasPasscode: false });
    mockApi({ 'PUT /me/passcode': buildAccount() });
    renderScreen(<PasscodeScreen />);
    await fillField('New passcode', 'clear-and-drive');
    await pressButton('Save passcode');
    expect(await screen.findByText('Passcode saved')).toBeOnTheScreen();
  });

  it("resets a forgotten passcode through the account's email", async () => {
    const account = signIn({ email: 'ananya@mail.example' });
    mockApi({
      'POST /auth/email/start': null,
      'POST /auth/password/reset': { token: 'new-token', account },
    });
    renderScreen(<PasscodeScreen />);
    await pressButton('Forgot passcode?');
    await pressButton('Send code');
    await fillField('6-digit code', '482913');
    await fillField('New passcode', 'clear-and-drive');
    await pressButton('Save passcode');
    await screen.findByText('Passcode saved');
    expect(useSessionStore.getState().session?.token).toBe('new-token');
  });
});

describe('EmailScreen', () => {
  it('saves an address with its code', async () => {
    signIn();
    mockApi({ 'POST /auth/email/start': null, 'PUT /me/email': buildAccount() });
    renderScreen(<EmailScreen />);
    await fillField('Email', 'ananya@mail.example');
    await pressButton('Send code');
    await fillField('6-digit code', '482913');
    await screen.findByText('Email saved');
    expect(findRequest('PUT /me/email')?.body).toEqual({
      email: 'ananya@mail.example',
      code: '482913',
    });
  });
});

describe('DeleteAccountScreen', () => {
  async function confirmDeletion() {
    signIn();
    renderScreen(<DeleteAccountScreen />);
    await fillField('Type DELETE to confirm', 'delete ');
    await pressButton('Delete my account');
  }

  beforeEach(() => {
    mockApi({
      'GET /me/deletion-preview': { hostedGameCount: 2, bookingCount: 0 },
      'DELETE /me': null,
    });
  });

  it('asks a guest to sign in', async () => {
    renderScreen(<DeleteAccountScreen />);
    expect(await screen.findByText(/^Sign in to the Shuttle Adda account/)).toBeOnTheScreen();
  });

  it('lists only the consequences that apply', async () => {
    signIn();
    renderScreen(<DeleteAccountScreen />);
    await screen.findByText('2 games that you host');
    expect(screen.queryByText(/court booking/)).toBeNull();
  });

  it('keeps the button disabled until the whole word is typed', async () => {
    signIn();
    renderScreen(<DeleteAccountScreen />);
    await fillField('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('signs the user out after the deletion', async () => {
    await confirmDeletion();
    await screen.findByText('Your account is deleted');
    expect(useSessionStore.getState().session).toBeNull();
  });

  it('keeps the session when the server is unreachable', async () => {
    mockApi({ 'DELETE /me': failWithNetworkError });
    await confirmDeletion();
    await screen.findByText('Needs connection');
    expect(useSessionStore.getState().session).not.toBeNull();
  });
});

describe('the About screens', () => {
  it('says what happens to a shared location', async () => {
    renderScreen(<PrivacyNoticeScreen />);
    expect(await screen.findByText(/never stored or logged/)).toBeOnTheScreen();
  });

  it("names the deployment's operator", async () => {
    mockApi({ 'GET /client-config': { operatorName: 'Smash Sports LLP' } });
    renderScreen(<PrivacyNoticeScreen />);
    expect(await screen.findByText('Shuttle Adda is run by Smash Sports LLP.')).toBeOnTheScreen();
  });

  it('has no section for an operator that is not set', async () => {
    renderScreen(<PrivacyNoticeScreen />);
    await screen.findByText('What we store');
    expect(screen.queryByText('Who we are')).toBeNull();
  });

  it('links to the licence of the city data', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderScreen(<CreditsScreen />);
    await pressButton(/^CC BY 4.0/);
    expect(openUrl).toHaveBeenCalledWith('https://creativecommons.org/licenses/by/4.0/');
  });
});
