import { buildTypedVenue, createGame, joinGame } from '../../packages/server/tests/support/games';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';

const GAME_CARD = { name: /Last Place Hall/ };

test('taking the last place makes a game full for everyone', async ({ server, openApp }) => {
  const game = await createGame(await createUser(server), {
    venue: buildTypedVenue({ name: 'Last Place Hall' }),
    slots: 4,
  });
  await joinGame(game.id, await createUser(server), await createUser(server));
  const page = await openApp('/', await createUser(server));
  await expect(page.getByRole('button', GAME_CARD)).toContainText('1 place left');

  await pressButton(page, GAME_CARD.name);
  await pressButton(page, 'Join game');
  await expect(getText(page, '4 of 4')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', GAME_CARD)).toContainText('Full');

  const otherPage = await openApp('/', await createUser(server));
  await expect(otherPage.getByRole('button', GAME_CARD)).toContainText('Full');
  await pressButton(otherPage, GAME_CARD.name);
  await expect(otherPage.getByRole('button', { name: 'Join game' })).toBeDisabled();
});
