import { buildTypedVenue, createGame } from '../../packages/server/tests/support/games';
import { createUser } from '../../packages/server/tests/support/users';
import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/locators';
import { signInWithPasscode } from '../support/sign-in';

test('a guest who taps Join signs in and returns to the game', async ({ server, openApp }) => {
  const player = await createUser(server);
  const game = await createGame(await createUser(server), {
    venue: buildTypedVenue({ name: 'First Visit Hall' }),
  });
  const page = await openApp('/');

  await pressButton(page, /First Visit Hall/);
  await pressButton(page, 'Join game');
  await expect(page).toHaveURL(/\/sign-in$/);
  await signInWithPasscode(page, player.username);

  await expect(page).toHaveURL(new RegExp(`/games/${game.id}$`));
  await expect(page.getByRole('button', { name: 'Join game' })).toBeEnabled();
  await expect(getText(page, '1 of 4')).toBeVisible();
});
