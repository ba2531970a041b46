import { randomUUID } from 'node:crypto';
import { createUser } from '../../packages/server/tests/support/users';
import { getText, pressButton, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

test('rankings', async ({ server, openApp }) => {
  const page = await openApp('/rankings', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'points to move up').waitFor();
  await captureScreen(page, 'rankings');
  await pressButton(page, 'How points work');
  await captureState(page, 'rankings-guide');
  await pressButton(page, 'Close');

  await pressButton(page, 'Telangana');
  await pressButton(page, /Change state/);
  await captureState(page, 'rankings-states');
  await pressButton(page, 'Kerala');
  await getText(page, 'No Open rankings in Kerala yet').waitFor();
  await captureState(page, 'rankings-empty');
  await pressButton(page, 'See all of India');
  await getText(page, 'Sameer Patil').waitFor();
  await captureFetchStates(page, 'rankings');
});

test('rankings as a guest', async ({ openApp }) => {
  const page = await openApp('/rankings');
  await selectTab(page, 'Advanced');
  await getText(page, 'Lata Krishnan').waitFor();
  await captureScreen(page, 'rankings-guest');
});

test('player page', async ({ server, openApp }) => {
  const { id } = await signInAsSeedUser(server, 'sameer1');
  const page = await openApp(`/players/${id}`, await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Nizam Trophy').waitFor();
  await captureScreen(page, 'player');
  for (const tab of ['Points', 'Results', 'Titles']) {
    await selectTab(page, tab);
    await page.mouse.wheel(0, 420);
    await captureState(page, `player-${tab.toLowerCase()}`);
  }
  await captureFetchStates(page, 'player');
});

test('player page without results or access', async ({ server, openApp }) => {
  const newcomer = await createUser(server, {
    name: 'Venkata Satyanarayana Chakravarthy',
    visibility: 'private',
  });
  const states = [
    ['player-new', newcomer.id, newcomer, 'No ranking points yet'],
    ['player-hidden', newcomer.id, null, 'chosen not to show'],
    ['player-not-found', randomUUID(), null, 'Not found'],
  ] as const;
  for (const [name, playerId, viewer, expectedText] of states) {
    const page = await openApp(`/players/${playerId}`, viewer);
    await getText(page, expectedText).waitFor();
    await captureState(page, name);
  }
});

test('inbox', async ({ server, openApp }) => {
  const page = await openApp('/inbox', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Mark all read').waitFor();
  await captureScreen(page, 'inbox');
  await captureFetchStates(page, 'inbox');

  const emptyPage = await openApp('/inbox', await createUser(server));
  await getText(emptyPage, 'Nothing here yet').waitFor();
  await captureState(emptyPage, 'inbox-empty');
  const guestPage = await openApp('/inbox');
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'inbox-signed-out');
});
