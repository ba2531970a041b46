import { createApprovedEntry } from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { installCamera } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';

test("the desk reads the pass on a player's screen, and loads nothing from another origin", async ({
  server,
  openApp,
}) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
  const { id } = await createApprovedEntry(organiser, player, singlesId);
  const page = await openApp(`/entries/${id}`, player);
  const pass = await page.getByRole('img', { name: /Check-in pass/ }).screenshot();

  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  const origins = new Set<string>();
  desk.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });
  await installCamera(desk, pass);
  await desk.reload();
  await pressButton(desk, 'Scan check-in');

  await expect(getText(desk, '#1 · Open Singles')).toBeVisible();
  await expect(getText(page, 'You are checked in')).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test('a desk without a camera is led to the list', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
  await createApprovedEntry(organiser, player, singlesId);
  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  await pressButton(desk, 'Scan check-in');
  await expect(getText(desk, 'The camera is not allowed')).toBeVisible();
  await pressButton(desk, 'Use the check-in list');
  await pressButton(desk, 'Check in Arjun Rao, Open Singles');
  await expect(getText(desk, '1 / 1')).toBeVisible();
});
