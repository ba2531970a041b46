import { randomUUID } from 'node:crypto';
import { addDays, createIndiaInstant, getIndiaDate } from '@shuttle-adda/domain';
import type { Page } from '../../packages/server/src/http/pagination';
import type { GameSummary } from '../../packages/server/src/modules/games/games.schemas';
import type { ApiClient } from '../../packages/server/tests/support/api-client';
import { buildTypedVenue, createGame, joinGame } from '../../packages/server/tests/support/games';
import { createUser } from '../../packages/server/tests/support/users';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';
import {
  captureFetchStates,
  captureScreen,
  captureState,
  captureWhenShown,
  signInAsSeedUser,
  test,
} from '../support/screenshots';

const IN_MADHAPUR = {
  permissions: ['geolocation'],
  geolocation: { latitude: 17.44, longitude: 78.385 },
};

const LONG_VENUE_NAME = 'శ్రీ వేంకటేశ్వర Indoor Badminton Academy and Sports Complex';

async function findGameId(user: ApiClient, isMatch: (game: GameSummary) => boolean) {
  const { body } = await user.get<Page<GameSummary>>('/games?limit=100');
  return body.items.find(isMatch)!.id;
}

test('Play', async ({ server, openApp }) => {
  const page = await openApp('/', await signInAsSeedUser(server, 'ananya'), IN_MADHAPUR);
  await getText(page, 'per player').waitFor();
  await captureState(page, 'play-prompt');
  await pressButton(page, 'Share location');
  await getText(page, / km$/).waitFor();
  await captureScreen(page, 'play');
  await pressButton(page, 'Location: Near me');
  await captureState(page, 'play-location');
  await pressButton(page, 'Choose a city');
  await getText(page, 'Bengaluru').waitFor();
  await captureState(page, 'play-city');
  await pressButton(page, 'Close');
  await pressButton(page, 'Level: Any');
  await captureState(page, 'play-level');
  await pressButton(page, 'Close');
  await getField(page, 'Search venue, city or area').fill('hydrabad');
  await getText(page, 'Cities and areas').waitFor();
  await captureState(page, 'play-search');
  await getField(page, 'Search venue, city or area').fill('zzzz');
  await getText(page, 'Nothing found').waitFor();
  await captureState(page, 'play-search-empty');
  await pressButton(page, 'Clear search');
  await captureFetchStates(page, 'play');
});

test('Play as a guest', async ({ openApp }) => {
  const page = await openApp('/');
  await pressButton(page, 'Not now');
  await captureWhenShown(page, 'per player', 'play-guest');
  await pressButton(page, 'Pick your city');
  await getField(page, 'Search city or town').fill('Kothur Tanda');
  await captureWhenShown(page, 'My town is not listed', 'play-city-unlisted');
  await pressButton(page, /^Use “Kothur Tanda”/);
  await captureWhenShown(page, 'Andhra Pradesh', 'play-city-state');
  await pressButton(page, 'Close');
  await getField(page, 'Search venue, city or area').fill('lakeview');
  await pressButton(page, 'Lakeview Shuttle Arena, Madhapur, Hyderabad');
  await captureWhenShown(page, 'per player', 'play-venue');
});

test('game cards with long content', async ({ server, openApp }) => {
  const city = { city: 'Thiruvananthapuram', state: 'Kerala' } as const;
  const host = await createUser(server, { ...city, name: 'முருகன் சுப்பிரமணியம்' });
  const { id } = await createGame(host, {
    venue: buildTypedVenue({ ...city, name: LONG_VENUE_NAME }),
    startsAt: createIndiaInstant(addDays(getIndiaDate(new Date()), 10), 11 * 60 + 30),
    costPerPlayerPaise: 120_000,
    slots: 24,
  });
  for (const name of ['प्रिया शर्मा', "Maria D'Souza", 'Zoya Khan', 'Dev Chauhan']) {
    await joinGame(id, await createUser(server, { name }));
  }
  const page = await openApp('/', host);
  await pressButton(page, 'Not now');
  await getText(page, 'per player').waitFor();
  await captureScreen(page, 'play-long');
});

test('courts', async ({ server, openApp }) => {
  const page = await openApp('/', await signInAsSeedUser(server, 'ananya'), IN_MADHAPUR);
  await selectTab(page, 'Courts');
  await getText(page, 'an hour').waitFor();
  await captureState(page, 'courts-by-city');
  await pressButton(page, 'Share location');
  await getText(page, / km$/).waitFor();
  await captureScreen(page, 'courts');
  await selectOption(page, 'Map');
  await page.locator('.leaflet-marker-icon').first().click();
  await captureScreen(page, 'courts-map');
  await selectOption(page, 'List');
  await captureFetchStates(page, 'courts');

  const tilelessPage = await openApp('/?tab=courts');
  await tilelessPage.route('**/tiles/**', (route) => route.abort());
  await pressButton(tilelessPage, 'Not now');
  await selectOption(tilelessPage, 'Map');
  await captureWhenShown(tilelessPage, 'The map did not load', 'courts-map-failed');
});

test('game', async ({ server, openApp }) => {
  const player = await signInAsSeedUser(server, 'ananya');
  const id = await findGameId(
    player,
    (game) => game.status === 'open' && game.playerCount === 3 && game.viewerRole === 'viewer',
  );
  const page = await openApp(`/games/${id}`, player);
  await getText(page, 'Join game').waitFor();
  await captureScreen(page, 'game');
  await pressButton(page, 'Join game');
  await pressButton(page, 'Leave game');
  await getText(page, 'See you on court').waitFor({ state: 'hidden' });
  await captureState(page, 'game-leave');
  await pressButton(page, 'Stay');
  await captureFetchStates(page, 'game');

  const guestPage = await openApp(`/games/${id}`);
  await getText(guestPage, 'This game is full').waitFor();
  await captureState(guestPage, 'game-full');
});

test('hosting', async ({ server, openApp }) => {
  const host = await signInAsSeedUser(server, 'ananya');
  const page = await openApp('/games/new', host);
  await getField(page, 'Cost per player').waitFor();
  await captureScreen(page, 'game-new');
  await pressButton(page, 'Create game');
  await captureState(page, 'game-new-invalid');
  await getText(page, 'Some details need another look').waitFor({ state: 'hidden' });
  await pressButton(page, 'Venue: Choose a venue');
  await getText(page, /, Hyderabad$/).waitFor();
  await captureState(page, 'venue-choice');
  await getField(page, 'Search venues').fill('Zzyzx Hall');
  await captureWhenShown(page, 'No listed venue found', 'venue-choice-empty');
  await pressButton(page, /^Type in a venue/);
  await captureState(page, 'venue-choice-typed');

  const id = await findGameId(host, (game) => game.viewerRole === 'host');
  const hostPage = await openApp(`/games/${id}`, host);
  await getText(hostPage, 'Hosting').waitFor();
  await captureState(hostPage, 'game-hosted');
  await pressButton(hostPage, 'Cancel game');
  await captureState(hostPage, 'game-cancel');
  await pressButton(hostPage, 'Keep game');
  await pressButton(hostPage, 'Edit game');
  await getField(hostPage, 'Cost per player').waitFor();
  await captureScreen(hostPage, 'game-edit');
  await captureFetchStates(hostPage, 'game-edit');
});

test('a game that cannot be joined or edited', async ({ server, openApp }) => {
  const host = await createUser(server, { name: 'Farhan Ali', username: 'farhan.ali' });
  const { id } = await createGame(host, {
    venue: buildTypedVenue({ name: LONG_VENUE_NAME }),
    startsAt: createIndiaInstant(addDays(getIndiaDate(new Date()), 1), 19 * 60),
  });
  await host.post(`/games/${id}/cancel`);
  const page = await openApp(`/games/${id}`, await createUser(server));
  await getText(page, 'The host cancelled this game.').waitFor();
  await captureScreen(page, 'game-cancelled');
  await page.goto(`/app/games/${id}/edit`);
  await getText(page, 'Only the host can edit this game.').waitFor();
  await captureState(page, 'game-edit-not-allowed');
  await page.goto(`/app/games/${randomUUID()}`);
  await getText(page, 'Not found').waitFor();
  await captureState(page, 'game-not-found');

  const hostPage = await openApp(`/games/${id}`, host);
  await captureWhenShown(hostPage, 'You cancelled this game.', 'game-cancelled-host');
  await pressButton(hostPage, 'Host this game again');
  await captureWhenShown(hostPage, 'Cost per player', 'game-copy');
  const guestPage = await openApp(`/games/${id}/edit`);
  await captureWhenShown(guestPage, 'Sign in to continue', 'game-edit-signed-out');
});

test('my games', async ({ server, openApp }) => {
  const page = await openApp('/me/games', await signInAsSeedUser(server, 'ananya'));
  await getText(page, 'Hosting').waitFor();
  await captureScreen(page, 'my-games');
  await selectTab(page, 'Past');
  await captureWhenShown(page, /^(Done|No past games)$/, 'my-games-past');
  await selectTab(page, 'Upcoming');
  await captureFetchStates(page, 'my-games');
});

test('empty lists', async ({ server, openApp }) => {
  const newcomer = await createUser(server, { city: 'Shillong', state: 'Meghalaya' });
  const page = await openApp('/', newcomer);
  await pressButton(page, 'Not now');
  await getText(page, 'No open games in Shillong').waitFor();
  await captureState(page, 'play-empty');
  await selectOption(page, 'Today');
  await getText(page, 'No matches for these filters').waitFor();
  await captureState(page, 'play-no-matches');
  await selectTab(page, 'Courts');
  await captureWhenShown(page, 'No courts are listed in Shillong yet.', 'courts-other-cities');
  await page.goto('/app/me/games');
  await getText(page, 'No games coming up').waitFor();
  await captureState(page, 'my-games-empty');
  const guestPage = await openApp('/me/games');
  await getText(guestPage, 'Sign in to continue').waitFor();
  await captureState(guestPage, 'my-games-signed-out');
});
