import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { useState } from 'react';
import { api, getResponseBody } from '@/api/client';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { buildAccount } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen } from '@/tests/render-screen';
import { SignInScreen } from './sign-in-screen';

const account = buildAccount();
const session = { token: 'new-token', account };

function NotesForm() {
  const [notes, setNotes] = useState('');
  const save = useMutation({ mutationFn: () => getResponseBody(api.DELETE('/me/photo')) });
  return (
    <>
      <TextField label="Notes" value={notes} onChangeText={setNotes} />
      <Button title="Save notes" onPress={() => save.mutate()} />
    </>
  );
}

/** Opens sign-in as the app does: by a 401 on another screen's form. */
async function openSignIn() {
  const app = renderScreen(<NotesForm />, { 'sign-in': () => <SignInScreen /> });
  await fillField('Notes', 'Bring shuttles');
  await pressButton('Save notes');
  await screen.findByText('Continue with email');
  return app;
}

async function submitPasscode(buttonName = 'Sign in') {
  await fillField('Username', ' Ananya ');
  await fillField('Passcode', 'smash-and-drop');
  await pressButton(buttonName);
}

async function signInWithPasscode() {
  const app = await openSignIn();
  await pressButton('Use username and passcode');
  await submitPasscode();
  return app;
}

async function requestCode() {
  const app = await openSignIn();
  await pressButton('Continue with email');
  await fillField('Email', ' Ananya@Mail.Example');
  await pressButton('Send code');
  return app;
}

const getBodies = (route: string) =>
  mockApi({})
    .filter((request) => request.route === route)
    .map(({ body }) => body);
const waitForPath = (app, pathname: string) =>
  waitFor(() => expect(app.getPathname()).toBe(pathname));

beforeEach(() => {
  mockApi({
    'GET /client-config': { google: null },
    'GET /me': account,
    'DELETE /me/photo': refuse(401, 'Sign in to continue.'),
    'POST /auth/password': session,
    'POST /auth/password/reset': session,
    'POST /auth/email/start': null,
    'POST /auth/email/verify': session,
  });
});

describe('leaving sign-in', () => {
  it('returns to the previous form with its input', async () => {
    await waitForPath(await signInWithPasscode(), '/');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring shuttles');
  });

  it('does not repeat the interrupted action', async () => {
    await waitForPath(await signInWithPasscode(), '/');
    expect(getBodies('DELETE /me/photo')).toHaveLength(1);
  });

  it('keeps the token in secure storage', async () => {
    await waitForPath(await signInWithPasscode(), '/');
    expect(SecureStore.getItem('session')).toContain('new-token');
  });

  it('is replaced by Profile setup for a new user', async () => {
    const newAccount = buildAccount({ hasProfile: false });
    mockApi({ 'POST /auth/password': { ...session, account: newAccount }, 'GET /me': newAccount });
    const app = await signInWithPasscode();
    await waitForPath(app, '/profile-setup');
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  });

  it('goes back from the code to the address that was typed', async () => {
    mockApi({ 'POST /auth/email/start': null });
    await openSignIn();
    await pressButton('Continue with email');
    await fillField('Email', 'ananya@mail.example');
    await pressButton('Send code');
    await screen.findByLabelText('6-digit code');
    await pressButton('Back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ananya@mail.example');
  });

  it('goes from a form to the list of methods on the system Back', async () => {
    await openSignIn();
    await pressButton('Continue with email');
    act(() => router.back());
    expect(await screen.findByText('Use username and passcode')).toBeOnTheScreen();
  });
});

describe('username and passcode', () => {
  it('registers only when the user says that they are new', async () => {
    const app = await openSignIn();
    await pressButton('Use username and passcode');
    fireEvent.press(screen.getByRole('tab', { name: 'I am new' }));
    await submitPasscode('Create account');
    await waitForPath(app, '/');
    expect(getBodies('POST /auth/password')).toEqual([
      { mode: 'register', username: 'ananya', passcode: 'smash-and-drop' },
    ]);
  });

  it.each([
    [
      'That username and passcode do not match.',
      refuse(401, 'That username and passcode do not match.', { code: 'wrong_credentials' }),
    ],
    ['Needs connection', failWithNetworkError],
  ])('shows "%s" and keeps the form', async (message, reply) => {
    mockApi({ 'POST /auth/password': reply });
    await signInWithPasscode();
    await screen.findByText(message);
    expect(screen.getByLabelText('Passcode')).toHaveDisplayValue('smash-and-drop');
  });

  it('resets a forgotten passcode with an emailed code', async () => {
    const app = await openSignIn();
    await pressButton('Use username and passcode');
    await pressButton('Forgot passcode?');
    await fillField('Email', 'ananya@mail.example');
    await pressButton('Send code');
    await fillField('6-digit code', '482913');
    await fillField('New passcode', 'clear-and-drive');
    await pressButton('Save passcode');
    await waitForPath(app, '/');
    expect(getBodies('POST /auth/password/reset')).toEqual([
      { email: 'ananya@mail.example', code: '482913', passcode: 'clear-and-drive' },
    ]);
  });
});

describe('email code', () => {
  it('signs in as soon as a whole code is pasted', async () => {
    const app = await requestCode();
    await fillField('6-digit code', '482 913');
    await waitForPath(app, '/');
    expect(getBodies('POST /auth/email/verify')).toEqual([
      { email: 'ananya@mail.example', code: '482913' },
    ]);
  });

  it('shows a wrong code under its field', async () => {
    const fields = { code: 'That code is not right. 4 tries left.' };
    mockApi({
      'POST /auth/email/verify': refuse(400, 'Some details need another look.', { fields }),
    });
    await requestCode();
    await fillField('6-digit code', '000000');
    expect(await screen.findByText(fields.code)).toBeOnTheScreen();
  });

  it('offers a resend after a countdown of 60 seconds', async () => {
    await requestCode();
    await screen.findByText('Resend code in 60 s');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await pressButton('Resend code');
    await screen.findByText('Resend code in 60 s');
    expect(getBodies('POST /auth/email/start')).toHaveLength(2);
  });

  it('continues to the code if one has just been sent', async () => {
    const refusal = { code: 'code_already_sent', details: { retryAfterSeconds: 42 } };
    mockApi({ 'POST /auth/email/start': refuse(429, 'We have just sent a code.', refusal) });
    await requestCode();
    expect(await screen.findByText('Resend code in 42 s')).toBeOnTheScreen();
  });

  it('explains a mail outage and keeps the address', async () => {
    mockApi({ 'POST /auth/email/start': refuse(503, 'We could not send the email just now.') });
    await requestCode();
    await screen.findByText('We could not send the email just now.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(/Ananya@Mail.Example/);
  });
});
