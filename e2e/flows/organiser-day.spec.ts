import { createUncheckedEntries } from '../../packages/server/tests/support/draws';
import { checkInEntries } from '../../packages/server/tests/support/entries';
import { playBySeed } from '../../packages/server/tests/support/seeded-play';
import { createTournament } from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton, selectTab } from '../support/locators';

test('an organiser runs the day from the draw to the podium', async ({ server, openApp }) => {
  test.slow();
  const organiser = await createUser(server);
  const tournament = await createTournament(organiser);
  const names = ['Asha', 'Bela', 'Charu', 'Dev'];
  const entryIds = await createUncheckedEntries(organiser, tournament.categories[0]!.id, names);
  await checkInEntries(organiser, tournament.id, entryIds.slice(0, 2));
  const desk = await openApp(`/tournaments/${tournament.id}/desk?tab=draws`, organiser);

  await test.step('the draw is made', async () => {
    await pressButton(desk, 'Make the draw: Open Singles');
    await pressButton(desk, 'Generate draw');
    await pressButton(desk, 'Save draw');
  });

  await test.step('a late entry gets a new pool, and the draw is locked', async () => {
    await pressButton(desk, 'Add a late entry');
    await getField(desk, 'Player’s name').fill('Late Lata');
    await pressButton(desk, /^Add entry/);
    await expect(getField(desk, 'Player’s name')).toHaveValue('');
    await pressButton(desk, 'Back');
    await pressButton(desk, 'Options for Late Lata');
    await pressButton(desk, 'Add to a pool');
    await pressButton(desk, 'A new pool');
    await pressButton(desk, 'Add pool');
    await expect(desk.getByTestId('Pool B')).toContainText('Late Lata');
    await pressButton(desk, 'Lock draw');
    await desk.getByRole('button', { name: 'Unlock draw' }).waitFor();
    await pressButton(desk, 'Back');
  });

  await test.step('the queue checks in one entry and marks another as a no-show', async () => {
    await selectTab(desk, 'Courts');
    await expect(getText(desk, '2 entries have not checked in')).toBeVisible();
    await pressButton(desk, /^\d+\. .*Charu.*Not checked in$/);
    await pressButton(desk, 'Check in Charu');
    await expect(desk.getByRole('button', { name: /Not checked in$/ })).toHaveCount(3);
    await pressButton(desk, /^\d+\. .*Dev.*Not checked in$/);
    await pressButton(desk, 'Mark Dev as a no-show');
    await expect(getText(desk, '3 walkovers')).toBeVisible();
    await pressButton(desk, 'Mark no-show');
    await expect(getText(desk, 'No-show marked')).toBeVisible();
  });

  await test.step('a call during a rest needs confirmation', async () => {
    await playBySeed(organiser, { tournament, entryIds }, ['groups']);
    await getText(desk, /^Up next · Open Singles · Semifinal/).waitFor();
    await pressButton(desk, /^Call to Court/);
    await pressButton(desk, 'Call now');
    await expect(getText(desk, /^Called at/)).toBeVisible();
  });

  await test.step('the last result leads to the podium', async () => {
    await playBySeed(organiser, { tournament, entryIds });
    await pressButton(desk, 'Finish tournament');
    await getText(desk, 'This cannot be undone').waitFor();
    await pressButton(desk, 'Finish tournament');
    await expect(getText(desk, 'Champion')).toBeVisible();
  });
});
