import { addMinutes, createIndiaInstant } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import type { GameSummary } from '../src/modules/games/games.schemas';
import { markStartedGamesDone } from '../src/modules/games/games.service';
import type { ApiClient } from './support/api-client';
import { buildTypedVenue, createGame, joinGame } from './support/games';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';
import { createPublishedVenue } from './support/venues';

const NEAR = 'near=17.44,78.39';

const server = await useTestServer();
const host = await createUser(server);
const player = await createUser(server);
const nearVenue = await createPublishedVenue(host, {
  area: 'Madhapur',
  location: { latitude: 17.45, longitude: 78.39 },
});
const farVenue = await createPublishedVenue(host, {
  area: 'Miyapur',
  location: { latitude: 17.5, longitude: 78.36 },
});
const createGameAt = (venue: { id: string }, date: string, hour: number, overrides = {}) =>
  createGame(host, {
    venue: { kind: 'existing', id: venue.id },
    startsAt: createIndiaInstant(date, hour * 60),
    ...overrides,
  });

const games = {
  farTonight: await createGameAt(farVenue, '2027-01-10', 23),
  nearAtDawn: await createGameAt(nearVenue, '2027-01-11', 5, { level: 'Elite' }),
  bengaluru: await createGame(host, {
    venue: buildTypedVenue({ area: 'Indiranagar', city: 'Bengaluru', state: 'Karnataka' }),
  }),
  nearLater: await createGameAt(nearVenue, '2027-01-12', 7),
  cancelled: await createGameAt(nearVenue, '2027-01-13', 7),
};
await joinGame(games.farTonight.id, player);
await joinGame(games.cancelled.id, player);
await host.post(`/games/${games.cancelled.id}/cancel`);

async function listGames(path: string, client: ApiClient = server.guest) {
  const items: GameSummary[] = [];
  let cursorQuery = '';
  do {
    const { body } = await client.get<Page<GameSummary>>(path + cursorQuery);
    items.push(...body.items);
    cursorQuery = body.nextCursor ? `&cursor=${body.nextCursor}` : '';
  } while (cursorQuery);
  return items;
}

async function listNames(path: string, client?: ApiClient) {
  const namesById = new Map(Object.entries(games).map(([name, game]) => [game.id, name]));
  return (await listGames(path, client)).map((game) => namesById.get(game.id));
}

describe('GET /games', () => {
  it.each([
    ['', ['farTonight', 'nearAtDawn', 'bengaluru', 'nearLater']],
    ['limit=1', ['farTonight', 'nearAtDawn', 'bengaluru', 'nearLater']],
    [NEAR, ['nearAtDawn', 'nearLater', 'farTonight', 'bengaluru']],
    [`${NEAR}&limit=1`, ['nearAtDawn', 'nearLater', 'farTonight', 'bengaluru']],
    [`${NEAR}&level=Elite`, ['nearAtDawn']],
    [`${NEAR}&date=2027-01-10`, ['farTonight']],
    [`${NEAR}&city=Hyderabad`, ['farTonight', 'nearAtDawn', 'nearLater']],
    ['date=2027-01-11', ['nearAtDawn', 'bengaluru']],
    ['city=bangalore&state=Karnataka', ['bengaluru']],
    ['city=Hyderabad&area=Miyapur', ['farTonight']],
  ])('lists ?%s as %j', async (query, expected) => {
    expect(await listNames(`/games?${query}`)).toEqual(expected);
  });

  it('filters by venue', async () => {
    expect(await listNames(`/games?venueId=${farVenue.id}`)).toEqual(['farTonight']);
  });

  it('gives the distance to a listed venue', async () => {
    const [nearest] = await listGames(`/games?${NEAR}`);
    expect(nearest!.distanceKm).toBeCloseTo(1.11, 2);
  });

  it('gives no distance to a typed venue', async () => {
    const [game] = await listGames(`/games?${NEAR}&city=Bengaluru`);
    expect(game!.distanceKm).toBeNull();
  });

  it('omits a game from its start time', async () => {
    server.clock.set(new Date(games.farTonight.startsAt));
    expect(await listNames(`/games?${NEAR}`)).not.toContain('farTonight');
  });

  it.each(['near=91,78', 'near=here', 'date=2027-02-30', 'cursor=stale', 'limit=101'])(
    'refuses ?%s',
    async (query) => {
      expect((await server.guest.get(`/games?${query}`)).status).toBe(400);
    },
  );
});

describe('GET /me/games', () => {
  it('lists joined games, cancelled ones included, soonest first', async () => {
    expect(await listNames('/me/games?limit=1', player)).toEqual(['farTonight', 'cancelled']);
  });

  it('lists past games latest first', async () => {
    server.clock.set(createIndiaInstant('2027-01-14'));
    expect(await listNames('/me/games?period=past&limit=1', player)).toEqual([
      'cancelled',
      'farTonight',
    ]);
  });
});

describe('stored game state', () => {
  it('follows a venue that moves', async () => {
    const venue = await createPublishedVenue(host);
    const game = await createGameAt(venue, '2027-01-20', 7);
    await server.context.db.query(
      'UPDATE venues SET latitude = 28.6, longitude = 77.2 WHERE id = $1',
      [venue.id],
    );
    const [nearest] = await listGames('/games?near=28.6,77.2');
    await host.post(`/games/${game.id}/cancel`);
    expect(nearest!.id).toBe(game.id);
  });

  it('is done for started games only after the job', async () => {
    const game = await createGameAt(farVenue, '2027-01-10', 11);
    server.clock.set(addMinutes(new Date(game.startsAt), 1));
    await markStartedGamesDone(server.context);
    const { rows } = await server.context.db.query("SELECT id FROM games WHERE status = 'done'");
    expect(rows).toEqual([{ id: game.id }]);
  });
});
