import { createDrawnTournament } from '../../packages/server/tests/support/draws';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getText, pressButton, selectTab } from '../support/locators';

test("a no-show's pending pool matches become walkovers and the standings recalculate", async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const { tournament, categoryId } = await createDrawnTournament(organiser, [
    'Sameer P',
    'Jai V',
    'Yash T',
  ]);
  const viewerPage = await openApp(`/tournaments/${tournament.id}?tab=standings`);
  await expect(getText(viewerPage, '3 to play')).toBeVisible();

  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);
  await pressButton(page, 'Options for Yash T');
  await pressButton(page, 'Mark as no-show');
  await expect(getText(page, '2 walkovers')).toBeVisible();
  await pressButton(page, 'Mark no-show');

  await expect(
    viewerPage.getByLabel('3. Yash T, No-show, won 0, lost 2, games −2, points −42'),
  ).toBeVisible();
  await expect(viewerPage.getByLabel('Jai V, won 1, lost 0, games +1, points +21')).toBeVisible();
  await selectTab(viewerPage, 'Draw');
  await expect(viewerPage.getByRole('button', { name: /Yash T.*Walkover/ })).toHaveCount(2);
});
