import { createDrawnTournament, listMatches } from '../../packages/server/tests/support/draws';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';

test('a no-show from the check-in list gives walkovers', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { tournament } = await createDrawnTournament(organiser, ['Dev', 'Omkar', 'Yash']);
  const desk = await openApp(`/tournaments/${tournament.id}/desk?tab=check-in`, organiser);
  await pressButton(desk, 'Options for Yash, Open Singles');
  await pressButton(desk, 'Mark as a no-show');
  await pressButton(desk, 'Mark no-show');

  await expect(getText(desk, /^No-show$/)).toBeVisible();
  const matches = await listMatches(organiser, tournament.id);
  expect(matches.filter(({ status }) => status === 'walkover')).toHaveLength(2);
});

test('a walk-in is added for cash and checked in', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { tournament } = await createDrawnTournament(organiser, 2);
  const desk = await openApp(`/tournaments/${tournament.id}/desk`, organiser);
  await pressButton(desk, 'Desk entry');
  await getField(desk, 'Player’s name').fill('முருகன்');
  await pressButton(desk, 'Add entry · ₹300 cash');
  await expect(getField(desk, 'Player’s name')).toHaveValue('');

  await pressButton(desk, 'Back');
  await expect(getText(desk, '₹900')).toBeVisible();
  await expect(getText(desk, '1 / 3')).toBeVisible();
});
