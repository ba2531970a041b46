import { createDrawnTournament } from '../../packages/server/tests/support/draws';
import {
  createApprovedEntry,
  createSubmittedEntry,
} from '../../packages/server/tests/support/entries';
import { createEntryFixture } from '../../packages/server/tests/support/entry-fixture';
import { playBySeed } from '../../packages/server/tests/support/seeded-play';
import { createDeskEntry } from '../../packages/server/tests/support/tournaments';
import { createUser } from '../../packages/server/tests/support/users';
import { pressButton } from '../support/locators';
import { captureWhenShown, test } from '../support/screenshots';

test('finishing a tournament', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const drawn = await createDrawnTournament(organiser, 3);
  await playBySeed(organiser, drawn);
  const page = await openApp(`/tournaments/${drawn.tournament.id}/desk?tab=draws`, organiser);
  await pressButton(page, 'Finish tournament');
  await captureWhenShown(page, 'Results become final', 'desk-finish-dialog');
});

test('refunding an entry of a full category', async ({ server, openApp }) => {
  const { organiser, player, tournament, singlesId } = await createEntryFixture(server, { cap: 2 });
  await createSubmittedEntry(player, singlesId);
  for (const name of ['Dev', 'Jai']) await createDeskEntry(organiser, singlesId, name);
  const page = await openApp(`/tournaments/${tournament.id}/desk?tab=money`, organiser);
  await pressButton(page, /^Mark refunded/);
  await captureWhenShown(page, 'Withdraw this entry?', 'desk-refund-dialog');
});

test('leaving a pair', async ({ server, openApp }) => {
  const { organiser, player, doublesId } = await createEntryFixture(server);
  const partner = await createUser(server, { name: 'Kiran Shetty' });
  const { id } = await createApprovedEntry(organiser, player, doublesId, partner);
  const page = await openApp(`/entries/${id}`, partner);
  await pressButton(page, 'Leave this pair');
  await captureWhenShown(page, 'Leave this pair?', 'entry-leave-dialog');
});
