import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SEED_PASSCODE } from '../../dev/seed/users';
import type { Session } from '../../packages/server/src/modules/auth/auth.schemas';
import {
  createApiClient,
  requireSuccess,
  type ApiClient,
} from '../../packages/server/tests/support/api-client';
import { expect, test as base, type AppServer } from './fixtures';
import { getText } from './locators';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
];
const TRANSITION_MS = 300;
const API_PATH = /^\/(?!app|health)/;

export const test = base.extend({ isSeeded: true });

export async function signInAsSeedUser(
  server: AppServer,
  username: string,
): Promise<ApiClient & { id: string; token: string }> {
  const credentials = { mode: 'login', username, passcode: SEED_PASSCODE };
  const { token, account } = await requireSuccess(
    createApiClient(server.url).post<Session>('/auth/password', credentials),
  );
  return { ...createApiClient(server.url, token), id: account.id, token };
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Runs the axe rules `ruleIds`, or all of them. */
async function checkAccessibility(page: Page, name: string, ruleIds?: string[]): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Saves the page as it is, in light and dark. Use it for a sheet, a dialog or one state. */
export async function captureState(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `${name}.light`);
  await checkAccessibility(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await checkAccessibility(page, `${name} in dark`, ['color-contrast']);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Waits for `expectedText`, then saves the page in light and dark. */
export async function captureWhenShown(
  page: Page,
  expectedText: string | RegExp,
  name: string,
): Promise<void> {
  await getText(page, expectedText).waitFor();
  await captureState(page, name);
}

/** Saves a loaded screen in light and dark, and at widths 320 and 1280. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await captureState(page, name);
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${viewport.width}`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

/**
 * Saves the current screen offline, then reloads it without a cache for loading and error.
 * Requests whose path matches `failingPath` fail. Pass one for a tab, so that its frame still loads.
 */
export async function captureFetchStates(
  page: Page,
  name: string,
  failingPath = API_PATH,
): Promise<void> {
  await page.context().setOffline(true);
  await page.getByText('You are offline').filter({ visible: true }).waitFor();
  await captureState(page, `${name}-offline`);
  await page.context().setOffline(false);

  const { promise: failure, resolve: failRequests } = createDeferred();
  await page.route(
    (url) => failingPath.test(url.pathname),
    async (route) => {
      await failure;
      await route.fulfill({
        status: 500,
        json: { code: 'internal', message: 'Something went wrong on our side. Please try again.' },
      });
    },
  );
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await Promise.all([
    page.waitForRequest((request) => failingPath.test(new URL(request.url()).pathname)),
    page.reload(),
  ]);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureState(page, `${name}-loading`);
  failRequests();
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await captureState(page, `${name}-error`);
}

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
