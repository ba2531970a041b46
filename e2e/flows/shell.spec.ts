import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

test('a page whose code cannot be downloaded goes back to the previous page', async ({
  openApp,
}) => {
  const page = await openApp('/settings');
  await getText(page, 'Credits').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Credits');
  await getText(page, 'This page could not be downloaded').waitFor();
  await pressButton(page, 'Back');
  await expect(getText(page, 'Privacy notice')).toBeVisible();
});

test('a page whose code was not downloaded opens on a retry', async ({ openApp }) => {
  const page = await openApp('/settings');
  await page.route('**/credits-*.js', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Credits');
  await pressButton(page, 'Try again');
  await expect(getText(page, 'GeoNames')).toBeVisible();
});

test('a reload saves the reads for a start without the API', async ({ server, openApp }) => {
  const page = await openApp('/me', await createUser(server, { name: 'Kavya Reddy' }));
  await getText(page, 'Kavya Reddy').waitFor();
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(getText(page, 'Kavya Reddy')).toBeVisible();
});

test("a date field shows the app's format, not the browser's", async ({ server, openApp }) => {
  const page = await openApp('/games/new', await createUser(server));
  await getField(page, 'Day').fill('2031-01-12');
  await expect(getText(page, '12 Jan 2031')).toBeVisible();
});

test('Space selects a focused option', async ({ server, openApp }) => {
  const page = await openApp('/settings/profile', await createUser(server));
  const option = page.getByRole('radio', { name: 'Elite' });
  await option.press('Space');
  await expect(option).toBeChecked();
});
