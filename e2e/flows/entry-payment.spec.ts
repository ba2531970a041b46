import { createEntry, getEntry } from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { pickScreenshot } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

test('a failed upload leaves the entry pending, and Retry submits it', async ({
  server,
  openApp,
}) => {
  const { player, singlesId } = await createEntryFixture(server);
  const { id } = await createEntry(player, singlesId);
  const page = await openApp(`/entries/${id}`, player);
  await pickScreenshot(page);

  await page.route('**/screenshot', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Submit entry');
  await expect(getText(page, 'The screenshot was not sent')).toBeVisible();
  expect((await getEntry(player, id)).status).toBe('pending');

  await pressButton(page, 'Retry');
  await expect(getText(page, 'Payment submitted')).toBeVisible();
});

test('the payment form returns with its reference after the app is ended', async ({
  server,
  openApp,
}) => {
  const { player, singlesId } = await createEntryFixture(server);
  const { id } = await createEntry(player, singlesId);
  const page = await openApp(`/entries/${id}`, player);
  await getField(page, 'Transaction reference (optional)').fill('401522338871');

  await page.goto('/app');
  await expect(getField(page, 'Transaction reference (optional)')).toHaveValue('401522338871');
});

test('a reload asks again for a screenshot that the browser dropped', async ({
  server,
  openApp,
}) => {
  const { player, singlesId } = await createEntryFixture(server);
  const { id } = await createEntry(player, singlesId);
  const page = await openApp(`/entries/${id}`, player);
  await pickScreenshot(page);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Add screenshot' })).toBeVisible();
});

test('Back from the payment form skips the finished steps', async ({ server, openApp }) => {
  const { player, tournament } = await createEntryFixture(server);
  const page = await openApp(`/tournaments/${tournament.id}`, player);
  await pressButton(page, 'Enter Open Doubles');
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'By name' }).click();
  await getField(page, 'Partner’s name').fill('Kiran S');
  await pressButton(page, 'Continue to payment');
  await expect(getText(page, 'Deccan Open · you and Kiran S')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getText(page, 'Payment due · with Kiran S')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/tournaments/${tournament.id}$`));
});
