import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { pickScreenshot } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

test("an uploaded screenshot submits the entry and reaches the organiser's queue", async ({
  server,
  openApp,
}) => {
  const { organiser, player, tournament } = await createEntryFixture(server);
  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  await expect(getText(desk, 'No payments to review')).toBeVisible();

  const page = await openApp(`/tournaments/${tournament.id}`, player);
  await pressButton(page, 'Enter Open Singles');
  await pressButton(page, 'Continue to payment');
  await expect(getText(page, 'smashclub@examplebank')).toBeVisible();
  await expect(getText(page, '₹300')).toBeVisible();
  await pickScreenshot(page);
  await getField(page, 'Transaction reference (optional)').fill('4015 2233 8871');
  await pressButton(page, 'Submit entry');
  await expect(page.getByRole('heading', { name: 'Payment submitted' })).toBeVisible();

  await expect(getText(desk, 'Ref 401522338871')).toBeVisible();
  await pressButton(desk, 'View the screenshot of Arjun Rao');
  await expect(desk.getByAltText('Payment screenshot')).toHaveJSProperty('naturalWidth', 1600);
});
