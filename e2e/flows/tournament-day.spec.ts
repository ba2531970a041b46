import { generateDraw } from '../../packages/server/tests/support/draws';
import { checkInEntries, createApprovedEntry } from '../../packages/server/tests/support/entries';
import {
  buildCategoryInput,
  createTournament,
} from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { addRallies } from '../support/court-mode';
import { expect, test } from '../support/fixtures';
import { getText, pressButton, selectTab } from '../support/locators';

const TV_VIEWPORT = { width: 1920, height: 1080 };

test('a player goes from check-in through the call to the result, with the hall display open', async ({
  server,
  openApp,
}) => {
  const organiser = await createUser(server);
  const player = await createUser(server, { name: 'Ananya Nair' });
  const privateOpponent = await createUser(server, { name: 'Vikram N', visibility: 'private' });
  const category = buildCategoryInput({
    format: 'knockout',
    roundScoring: [{ round: 'final', bestOf: 1, points: 11 }],
  });
  const { id, categories } = await createTournament(organiser, { categories: [category] });
  const categoryId = categories[0]!.id;
  const entry = await createApprovedEntry(organiser, player, categoryId);
  const opponentEntry = await createApprovedEntry(organiser, privateOpponent, categoryId);
  await checkInEntries(organiser, id, [opponentEntry.id]);
  await generateDraw(organiser, categoryId, [entry.id]);

  const phone = await openApp('/live', player);
  const desk = await openApp(`/tournaments/${id}/desk?tab=check-in`, organiser);
  const display = await openApp(`/tournaments/${id}/display`, organiser, { viewport: TV_VIEWPORT });

  await test.step('the desk checks the player in', async () => {
    await expect(getText(phone, 'Check in at the desk')).toBeVisible();
    await pressButton(desk, 'Check in Ananya Nair, Open Singles');
    await expect(getText(phone, /You are next/)).toBeVisible();
    await expect(getText(display, 'Up next: Ananya Nair vs Hidden player #2')).toBeVisible();
  });

  await test.step('the call reaches the player on another screen', async () => {
    await selectTab(phone, 'Rankings');
    await selectTab(desk, 'Courts');
    await pressButton(desk, 'Call to Court 1');
    await expect(getText(display, 'Come to court')).toBeVisible();
    await pressButton(phone, 'You are called to Court 1. Open Live');
    await expect(getText(phone, 'Go to Court 1')).toBeVisible();
  });

  await test.step('the score reaches the display', async () => {
    await pressButton(desk, 'Score Ananya Nair vs Vikram N');
    await addRallies(desk, 'Ananya Nair', 10);
    await expect(getText(display, 'Match point')).toBeVisible();
    await expect(getText(phone, 'Playing on Court 1')).toBeVisible();
  });

  await test.step('the result reaches the player and the display', async () => {
    await addRallies(desk, 'Ananya Nair');
    await pressButton(desk, 'Confirm result');
    await expect(getText(display, 'Every match has been played')).toBeVisible();
    await expect(
      phone.getByRole('button', { name: /^You vs Hidden player #2, 11–0.*Finished$/ }),
    ).toBeVisible();
    await expect(phone.getByText('Playing on Court 1')).toHaveCount(0);
  });
});
