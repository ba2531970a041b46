import { addDays, getIndiaDate } from '@shuttle-adda/domain';
import { buildTypedVenue, createGame, joinGame } from '../../packages/server/tests/support/games';
import { createUser } from '../../packages/server/tests/support/users';
import { createPublishedVenue } from '../../packages/server/tests/support/venues';
import { expect, test, type AppServer } from '../support/fixtures';
import { getField, getText, pressButton, selectOption, selectTab } from '../support/locators';

async function createVenueIn(server: AppServer, name: string, city: object) {
  const owner = await createUser(server);
  const venue = await createPublishedVenue(owner, { name, ...city });
  await createGame(owner, { venue: { kind: 'existing', id: venue.id } });
}

test('a player joins a game in two taps from Play', async ({ server, openApp }) => {
  const player = await createUser(server);
  const game = await createGame(await createUser(server));
  const page = await openApp('/', player);

  await pressButton(page, /Colony Community Hall/);
  await pressButton(page, 'Join game');

  await expect(page.getByRole('button', { name: 'Leave game' })).toBeVisible();
  expect((await player.get(`/games/${game.id}`)).body).toMatchObject({ viewerRole: 'player' });
});

test('a listed game shows its address offline', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createGame(host, { venue: buildTypedVenue({ name: 'First Hall' }) });
  await createGame(host, { venue: buildTypedVenue({ name: 'Second Hall', address: 'Lane 7' }) });
  const page = await openApp('/', host);
  // The web downloads a screen's code when it is first opened.
  await pressButton(page, /First Hall/);
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await pressButton(page, /Second Hall/);
  await expect(getText(page, /^Lane 7/)).toBeVisible();
});

test('a host repeats a cancelled game at its typed venue', async ({ server, openApp }) => {
  const host = await createUser(server);
  const game = await createGame(host, { notes: 'Bring feather shuttles.' });
  await host.post(`/games/${game.id}/cancel`);
  const page = await openApp(`/games/${game.id}`, host);

  await pressButton(page, 'Host this game again');
  await pressButton(page, 'Create game');

  await expect(page.getByRole('button', { name: 'Invite players, 3 places left' })).toBeVisible();
  await expect(getText(page, 'Bring feather shuttles.')).toBeVisible();
});

test('a player returns to Play from the link of a cancelled game', async ({ server, openApp }) => {
  const host = await createUser(server);
  const game = await createGame(host);
  await host.post(`/games/${game.id}/cancel`);
  const page = await openApp(`/games/${game.id}`);
  await pressButton(page, 'Find another game');
  await expect(page.getByRole('heading', { name: 'Play', exact: true })).toBeVisible();
});

test('a host creates a game at a typed venue, in India time', async ({ server, openApp }) => {
  const page = await openApp('/', await createUser(server, { city: 'Warangal' }));
  await pressButton(page, 'Create game');
  await pressButton(page, 'Venue: Choose a venue');
  await pressButton(page, /^Type in a venue/);
  await getField(page, 'Venue name').fill('Railway Colony Hall');
  await pressButton(page, /^City:/);
  await getField(page, 'Search city or town').fill('Bezawada');
  await pressButton(page, /^Vijayaw/);
  await pressButton(page, 'Use this venue');
  await getField(page, 'Day').fill(addDays(getIndiaDate(new Date()), 1));
  await getField(page, 'Start time').fill('06:30');
  await getField(page, 'Cost per player').fill('80');
  await pressButton(page, 'Create game');

  await expect(getText(page, 'Tomorrow, 6:30 – 7:30 am')).toBeVisible();
  await expect(getText(page, 'Railway Colony Hall')).toBeVisible();
  await expect(getText(page, /^Vijayaw/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Play', exact: true })).toBeVisible();
});

test("a host's edit and cancellation reach the player", async ({ server, openApp }) => {
  const [host, player] = [await createUser(server), await createUser(server)];
  const game = await createGame(host);
  await joinGame(game.id, player);
  const page = await openApp(`/games/${game.id}`, host);
  await pressButton(page, 'Edit game');
  await getField(page, 'Cost per player').fill('175');
  await pressButton(page, 'Save changes');
  await expect(getText(page, '₹175')).toBeVisible();
  await pressButton(page, 'Cancel game');
  await getText(page, 'Cancel this game?').waitFor();
  await pressButton(page, 'Cancel game');
  await expect(getText(page, 'You cancelled this game.')).toBeVisible();

  const playerPage = await openApp('/me/games', player);
  await expect(playerPage.getByRole('button', { name: /₹175/ })).toContainText('Cancelled');
});

test('a form survives a visit to the booking screen', async ({ server, openApp }) => {
  await createVenueIn(server, 'Bookable Courts', {});
  const page = await openApp('/games/new', await createUser(server));
  await getField(page, 'Cost per player').fill('95');
  await pressButton(page, 'Book a court');
  await pressButton(page, /^Bookable Courts/);
  await expect(page).toHaveURL(/\/venues\//);
  await pressButton(page, 'Back');
  await expect(getField(page, 'Cost per player')).toHaveValue('95');
});

test('shared location sorts by distance, also after a reload', async ({ server, openApp }) => {
  const location = { latitude: 26.15, longitude: 91.75 };
  await createVenueIn(server, 'Brahmaputra Courts', { city: 'Guwahati', state: 'Assam', location });
  const page = await openApp('/', null, {
    permissions: ['geolocation'],
    geolocation: { ...location, latitude: 26.14 },
  });
  const firstGame = page.getByRole('button', { name: /per player/ }).first();

  await pressButton(page, 'Share location');
  await expect(firstGame).toHaveAccessibleName(/Brahmaputra Courts, 1.1 km away/);
  await page.reload();
  await expect(firstGame).toHaveAccessibleName(/Brahmaputra Courts, 1.1 km away/);
});

test('the device stores the nearby list but not the position', async ({ server, openApp }) => {
  await createVenueIn(server, 'Stored Courts', {});
  const page = await openApp('/', null, {
    permissions: ['geolocation'],
    geolocation: { latitude: 17.321, longitude: 78.123 },
  });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await pressButton(page, 'Share location');
  await getText(page, / km$/).waitFor();
  // Leaving the page writes the cache, which otherwise waits for its interval.
  await page.reload();
  await expect.poll(readStorage).toMatch(/distanceKm\\":\d/);
  expect(await readStorage()).not.toContain('78.123');
});

test('a misspelt former city name finds its courts', async ({ server, openApp }) => {
  await createVenueIn(server, 'Marina Shuttlers', { city: 'Chennai', state: 'Tamil Nadu' });
  const page = await openApp('/');
  await getField(page, 'Search venue, city or area').fill('Madrass');
  await pressButton(page, 'Chennai, Tamil Nadu');
  await selectTab(page, 'Courts');
  await expect(page.getByRole('button', { name: /an hour$/ })).toHaveText([/Marina Shuttlers/]);
});

test('a map pin leads to its venue', async ({ server, openApp }) => {
  const jaipur = { city: 'Jaipur', state: 'Rajasthan' } as const;
  const location = { latitude: 26.91, longitude: 75.79 };
  await createVenueIn(server, 'Pink City Courts', { ...jaipur, location });
  const page = await openApp('/?tab=courts', await createUser(server, jaipur));
  await selectOption(page, 'Map');
  await page.getByTitle('Pink City Courts').click();
  await pressButton(page, /^Pink City Courts, .* an hour$/);
  await expect(page).toHaveURL(/\/venues\//);
});

test('the list remains when tiles fail', async ({ server, openApp }) => {
  await createVenueIn(server, 'Tileless Courts', {});
  const page = await openApp('/?tab=courts');
  await page.route('**/tiles/**', (route) => route.abort());
  await selectOption(page, 'Map');
  await expect(getText(page, 'The map did not load, so here is the list.')).toBeVisible();
  await expect(page.getByRole('button', { name: /an hour$/ }).first()).toBeVisible();
});
