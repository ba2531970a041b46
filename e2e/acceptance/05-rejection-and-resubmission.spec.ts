import { createSubmittedEntry } from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { pickScreenshot } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

test('a rejected player sees the reason and resubmits', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
  const entry = await createSubmittedEntry(player, singlesId);
  const page = await openApp(`/entries/${entry.id}`, player);
  await expect(getText(page, 'Payment submitted')).toBeVisible();

  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  await pressButton(desk, 'Reject Arjun Rao');
  await getField(desk, 'Reason').fill('The screenshot shows ₹30, not ₹300');
  await pressButton(desk, 'Reject entry');
  await expect(getText(desk, 'No payments to review')).toBeVisible();

  await expect(getText(page, 'The screenshot shows ₹30, not ₹300')).toBeVisible();
  await pickScreenshot(page);
  await pressButton(page, 'Resubmit entry');
  await expect(getText(page, 'Payment submitted')).toBeVisible();

  await pressButton(desk, 'Approve Arjun Rao');
  await expect(page.getByRole('img', { name: 'Check-in pass for entry 1' })).toBeVisible();
});
