import type { Account } from '../../packages/server/src/modules/profile/profile.schemas';
import { addPhoto, createEmail } from '../../packages/server/tests/support/accounts';
import { createUser } from '../../packages/server/tests/support/users';
import { getField, getText, pressButton, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';
import { enterEmailCode, requestEmailCode, signInWithPasscode } from '../support/sign-in';

test('sign-in and Profile setup', async ({ server, openApp }) => {
  const page = await openApp('/me');
  await getText(page, 'Earn a ranking').waitFor();
  await captureScreen(page, 'me-signed-out');
  await pressButton(page, 'Sign in');
  await getText(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'sign-in');

  await signInWithPasscode(page, 'ananya', 'mistyped');
  await getText(page, 'do not match').waitFor();
  await captureScreen(page, 'sign-in-passcode');
  await selectTab(page, 'I am new');
  await captureState(page, 'sign-in-register');
  await selectTab(page, 'I have an account');
  await pressButton(page, 'Forgot passcode?');
  await requestEmailCode(page, createEmail());
  await getField(page, 'New passcode').waitFor();
  await captureState(page, 'sign-in-reset');
  await pressButton(page, 'Back');
  await captureState(page, 'sign-in-reset-address');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  const email = createEmail();
  await pressButton(page, 'Continue with email');
  await captureState(page, 'sign-in-email');
  await requestEmailCode(page, email);
  await getField(page, '6-digit code').fill('4829');
  await captureScreen(page, 'sign-in-code');
  await enterEmailCode(page, server, email);

  await getField(page, 'Name').waitFor();
  await captureScreen(page, 'profile-setup');
  await pressButton(page, 'Save profile');
  await captureState(page, 'profile-setup-invalid');
  await pressButton(page, 'Back');
  await getText(page, 'Almost there').waitFor();
  await getText(page, 'Some details need another look').waitFor({ state: 'hidden' });
  await captureState(page, 'me-without-profile');
});

test("Google's redirect page", async ({ openApp }) => {
  const page = await openApp('/sign-in');
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with Google'),
  ]);
  await popup.getByLabel('Another account').fill('zoya.khan@gmail.com');
  // The sign-in page would close the popup as soon as it has the response.
  await page.reload();
  await popup.getByLabel('Another account').press('Enter');
  await captureWhenShown(popup, 'Signing you in', 'sign-in-google-redirect');
});

test('Me', async ({ server, openApp }) => {
  const page = await openApp('/me', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Coming up').waitFor();
  await captureScreen(page, 'me');
  await getText(page, 'My venues').scrollIntoViewIfNeeded();
  await captureState(page, 'me-scrolled');
  await captureFetchStates(page, 'me');

  const organiserPage = await openApp('/me', await signInAsSeedUser(server, 'ravi'));
  await captureWhenShown(organiserPage, 'entries to review', 'me-organiser');
  const scorerPage = await openApp('/me', await signInAsSeedUser(server, 'meena'));
  await captureWhenShown(scorerPage, 'ready to score', 'me-scorer');

  const name = 'వెంకట సత్యనారాయణ Chakravarthy';
  const newUser = await createUser(server, { name, visibility: 'events' });
  const emptyPage = await openApp('/me', newUser);
  await getText(emptyPage, name).waitFor();
  await captureScreen(emptyPage, 'me-empty');
});

test('Settings', async ({ server, openApp }) => {
  const page = await openApp('/settings', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Edit profile').waitFor();
  await captureScreen(page, 'settings');
  await pressButton(page, 'Privacy, Public');
  await captureState(page, 'settings-privacy');
  await pressButton(page, 'Close');

  for (const [row, content, name] of [
    [/^Edit profile/, 'Who can see your profile', 'profile-edit'],
    [/^Email/, 'Send code', 'settings-email'],
    [/^Passcode/, 'Current passcode', 'settings-passcode'],
    ['Privacy notice', 'What we store', 'privacy-notice'],
    ['Credits', 'GeoNames', 'credits'],
  ] as const) {
    await pressButton(page, row);
    await getText(page, content).waitFor();
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Sign out');
  await captureState(page, 'settings-sign-out');
  await pressButton(page, 'Stay signed in');
  await captureFetchStates(page, 'settings');

  const guestPage = await openApp('/settings');
  await getText(guestPage, 'Credits').waitFor();
  await captureState(guestPage, 'settings-signed-out');
});

test('account deletion', async ({ server, openApp }) => {
  const page = await openApp('/delete-account', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'This cannot be undone').waitFor();
  await captureScreen(page, 'delete-account');
  await captureFetchStates(page, 'delete-account');

  const deletionPage = await openApp('/delete-account', await createUser(server));
  await getField(deletionPage, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(deletionPage, 'Delete my account');
  await getText(deletionPage, 'Your account is deleted').waitFor();
  await captureState(deletionPage, 'delete-account-done');
  await deletionPage.reload();
  await getText(deletionPage, 'Past matches and rankings').waitFor();
  await captureState(deletionPage, 'delete-account-signed-out');
});

test('the profile photo', async ({ server, openApp }) => {
  const user = await createUser(server, { name: 'కావ్య రెడ్డి' });
  await addPhoto(user);
  const page = await openApp('/settings/profile', user);
  await pressButton(page, 'Remove photo');
  await captureState(page, 'profile-remove-photo');
  await pressButton(page, 'Keep photo');
  await captureFetchStates(page, 'profile-edit');

  const formPage = await openApp('/settings/profile', user);
  await formPage.route('**/me/photo', (route) => route.abort());
  const [fileChooser] = await Promise.all([
    formPage.waitForEvent('filechooser'),
    pressButton(formPage, 'Change photo'),
  ]);
  await fileChooser.setFiles('packages/mobile/assets/icon.png');
  await captureWhenShown(formPage, 'Photo not saved', 'profile-photo-failed');
  await getField(formPage, 'Name').fill('Kavya');
  await pressButton(formPage, 'Back');
  await captureWhenShown(formPage, 'Discard your changes?', 'profile-discard');

  const guestPage = await openApp('/settings/profile');
  await captureWhenShown(guestPage, 'Sign in to continue', 'profile-edit-signed-out');
});

test('pages that cannot be shown', async ({ server, openApp }) => {
  const page = await openApp('/no-such-page');
  await getText(page, 'Not found').waitFor();
  await captureScreen(page, 'not-found');

  const offlinePage = await openApp('/settings');
  await getText(offlinePage, 'Credits').waitFor();
  await offlinePage.context().setOffline(true);
  await pressButton(offlinePage, 'Credits');
  await captureWhenShown(offlinePage, 'could not be downloaded', 'page-not-downloaded');

  const user = await createUser(server);
  const { body: account } = await user.get<Account>('/me');
  const crashPage = await openApp('/settings/credits', user);
  await crashPage.route(`${server.url}/me`, (route) =>
    route.fulfill({ json: { ...account, visibility: 'unknown' } }),
  );
  await crashPage.goto('/app/me');
  await captureWhenShown(crashPage, 'This screen could not be shown', 'crash');
});
