import { createDrawnTournament } from '../../packages/server/tests/support/draws';
import { playMatch } from '../../packages/server/tests/support/scoring';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { pressButton, selectOption } from '../support/locators';

test('the bracket opens at the round in play', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { tournament, matches } = await createDrawnTournament(organiser, 8, { format: 'knockout' });
  for (const match of matches.filter(({ round }) => round === 'quarterfinal')) {
    await playMatch(organiser, match, 'A');
  }

  const page = await openApp(`/tournaments/${tournament.id}?tab=draw`);

  await expect(page.getByRole('heading', { name: 'Semifinals' })).toBeInViewport({ ratio: 1 });
});

test('a bracket of 256 entries scrolls to its last match', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { tournament } = await createDrawnTournament(organiser, 256, { format: 'knockout' });
  const page = await openApp(`/tournaments/${tournament.id}?tab=draw`);

  for (let index = 0; index < 7; index++) await pressButton(page, 'Next section');
  await page
    .getByTestId('bracket')
    .evaluate((element) => (element.scrollTop = element.scrollHeight));

  await expect(page.getByText('M128', { exact: true })).toBeInViewport();
});

test('a finished round opens at its first match', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const { tournament, matches } = await createDrawnTournament(organiser, 9, { format: 'knockout' });
  await playMatch(
    organiser,
    matches.find(({ round }) => round === 'roundOf16')!,
    'A',
  );
  const page = await openApp(`/tournaments/${tournament.id}?tab=draw`);

  await selectOption(page, 'Round of 16');

  await expect(page.getByRole('heading', { name: 'Round of 16' })).toBeInViewport({ ratio: 1 });
});
