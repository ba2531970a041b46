import type { Page } from '../../packages/server/src/http/pagination';
import type { TournamentSummary } from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getField, getText, pressButton } from '../support/locators';
import { advanceToStep, fillBasics } from '../support/wizard';

test('an edit after a lost response is saved to the same draft', async ({ server, openApp }) => {
  const organiser = await createUser(server);
  const page = await openApp('/tournaments/new', organiser);
  await fillBasics(page, 'Monsoon Mastres');
  await page.route(
    `${server.url}/tournaments`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Next');
  await getText(page, 'Needs connection').waitFor();

  await getField(page, 'Tournament name').fill('Monsoon Masters');
  await advanceToStep(page, 'Categories');

  const { body } = await organiser.get<Page<TournamentSummary>>('/me/tournaments');
  expect(body.items.map(({ name }) => name)).toEqual(['Monsoon Masters']);
});
