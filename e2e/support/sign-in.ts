import type { Page } from '@playwright/test';
import { readCode } from '../../packages/server/tests/support/accounts';
import { TEST_PASSCODE } from '../../packages/server/tests/support/users';
import type { AppServer } from './fixtures';
import { getField, pressButton, selectOption } from './locators';

/** Starts on the sign-in screen's list of methods. */
export async function signInWithPasscode(
  page: Page,
  username: string,
  passcode = TEST_PASSCODE,
): Promise<void> {
  await pressButton(page, 'Use username and passcode');
  await getField(page, 'Username').fill(username);
  await getField(page, 'Passcode').fill(passcode);
  await pressButton(page, 'Sign in');
}

export async function requestEmailCode(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
}

/** Enters the newest code that the dev inbox holds for `email`. */
export async function enterEmailCode(page: Page, server: AppServer, email: string): Promise<void> {
  const codeField = getField(page, '6-digit code');
  await codeField.waitFor();
  await codeField.fill(readCode(server.mails.find((mail) => mail.to === email)?.text));
}

export async function signInWithGoogle(page: Page, email: string): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with Google'),
  ]);
  await popup.getByLabel('Another account').fill(email);
  await popup.getByLabel('Another account').press('Enter');
}

export async function completeProfileSetup(
  page: Page,
  name: string,
  username: string,
): Promise<void> {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Username').fill(username);
  await pressButton(page, /^City/);
  await getField(page, 'Search city or town').fill('Bangalore');
  await pressButton(page, 'Bengaluru, Karnataka');
  await selectOption(page, 'Intermediate');
  await selectOption(page, /^Public/);
  await pressButton(page, 'Save profile');
}
