import {
  createDrawnTournament,
  createUncheckedEntries,
  editDraw,
  getDraw,
} from '../../packages/server/tests/support/draws';
import { playMatch } from '../../packages/server/tests/support/scoring';
import { playBySeed } from '../../packages/server/tests/support/seeded-play';
import { createUser } from '../../packages/server/tests/support/users';
import { moveMouseTo, pickUpEntry } from '../support/drag';
import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';

test('dragging an entry moves it to another pool', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId } = await createDrawnTournament(organiser, 7);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);

  await pickUpEntry(page, 7);
  await moveMouseTo(page, page.getByTestId('Pool A'));
  await page.mouse.up();
  await expect(getText(page, '3 matches added')).toBeVisible();
  await pressButton(page, 'Save move');

  await expect(page.getByTestId('Pool A')).toContainText('Entrant 7');
  await expect(page.getByTestId('Pool B')).not.toContainText('Entrant 7');
});

test('holding an entry at the bottom edge scrolls to the end of the draw', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const { categoryId, entryIds } = await createDrawnTournament(organiser, 40);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);

  await pickUpEntry(page, 1);
  await moveMouseTo(page, page.getByRole('button', { name: 'Lock draw' }));
  await expect(page.getByRole('button', { name: 'View the draw' })).toBeInViewport({ ratio: 1 });
  await moveMouseTo(page, page.getByTestId('Pool J'));
  await page.mouse.up();
  await pressButton(page, 'Save move');

  await expect
    .poll(async () => (await getDraw(organiser, categoryId)).pools[9]?.entryIds)
    .toContain(entryIds[0]);
});

test('adding a pool mid-tournament keeps the played match and reseeds the rest', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const drawn = await createDrawnTournament(organiser, 9, { poolSize: 3 });
  await playBySeed(organiser, drawn, ['groups']);
  await playMatch(
    organiser,
    drawn.matches.find(({ round, order }) => round === 'quarterfinal' && order === 1)!,
  );
  await createUncheckedEntries(organiser, drawn.categoryId, ['Late Lata', 'Late Laxman']);
  const viewerPage = await openApp(`/tournaments/${drawn.tournament.id}?tab=draw`);
  const playedMatch = viewerPage.getByRole('button', {
    name: 'Entrant 5 versus Entrant 4, Finished, 21–15',
  });
  await expect(playedMatch).toBeVisible();

  const page = await openApp(`/categories/${drawn.categoryId}/draw-editor`, organiser);
  await pressButton(page, 'Add a pool');
  await page.getByRole('checkbox', { name: 'Late Lata' }).click();
  await page.getByRole('checkbox', { name: 'Late Laxman' }).click();
  await pressButton(page, 'Continue with 2 entries');
  await pressButton(page, 'Add pool');

  for (const name of [
    'Entrant 1 versus Pool D runner-up',
    'Entrant 2 versus Entrant 6',
    'Entrant 3 versus Pool D winner',
  ]) {
    await expect(viewerPage.getByRole('button', { name })).toBeVisible();
  }
  await expect(playedMatch).toBeVisible();
});

test('an open preview follows a change made on another device', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { categoryId, entryIds } = await createDrawnTournament(organiser, 4);
  const page = await openApp(`/categories/${categoryId}/draw-editor`, organiser);
  await pressButton(page, 'Options for Entrant 1');
  await pressButton(page, 'Mark as no-show');
  await expect(getText(page, '3 walkovers')).toBeVisible();

  await editDraw(organiser, categoryId, { type: 'addPool', entryIds: entryIds.slice(2) });
  await expect(getText(page, '1 walkover')).toBeVisible();
  await pressButton(page, 'Mark no-show');
  await expect(page.getByTestId('Pool A')).toContainText('No-show');
});
