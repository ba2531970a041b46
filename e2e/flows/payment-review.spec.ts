import { createSubmittedEntry, listDeskEntries } from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test, type AppServer, type OpenApp } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';

/** Opens a desk whose queue holds Dev, then Jai. */
async function openQueue(server: AppServer, openApp: OpenApp) {
  const { organiser, tournament, singlesId } = await createEntryFixture(server);
  for (const name of ['Dev', 'Jai'])
    await createSubmittedEntry(await createUser(server, { name }), singlesId);
  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  const listStatuses = async () =>
    (await listDeskEntries(organiser, tournament.id)).map(({ status }) => status);
  return { desk, listStatuses };
}

test('one tap in the queue approves a payment', async ({ server, openApp }) => {
  const { desk, listStatuses } = await openQueue(server, openApp);
  await pressButton(desk, 'Approve Dev');

  await expect(getText(desk, 'Dev approved')).toBeVisible();
  await expect(desk.getByText('Dev', { exact: true })).toHaveCount(0);
  expect(await listStatuses()).toEqual(['approved', 'submitted']);
});

test('a payment is rejected from its open screenshot', async ({ server, openApp }) => {
  const { desk, listStatuses } = await openQueue(server, openApp);
  await pressButton(desk, 'View the screenshot of Jai');
  await pressButton(desk, 'Reject Jai');
  await pressButton(desk, 'Screenshot is unclear');
  await pressButton(desk, 'Reject entry');

  await expect(getText(desk, 'Jai rejected')).toBeVisible();
  expect(await listStatuses()).toEqual(['submitted', 'rejected']);
});
