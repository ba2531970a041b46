import { addMinutes } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { awardRankingPoints, getRankingPoints } from '../src/modules/rankings/awards.service';
import { awardPlacings } from './support/rankings';
import { TEST_START_TIME } from './support/test-server';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const award = (placings, options?) => awardPlacings(server, organiser, placings, options);
const createUsers = (count: number) =>
  Promise.all(Array.from({ length: count }, () => createUser(server)));

async function getPoints(user, board = 'level=Open') {
  const { body } = await user.get(`/me/rank?${board}`);
  return body.standing?.points ?? 0;
}

describe('awardRankingPoints', () => {
  it.each([
    ['champion', 100],
    ['final', 70],
    ['semifinal', 45],
    ['quarterfinal', 25],
    ['participation', 10],
  ])('gives the finish %s %i points', async (finish, expected) => {
    const player = await createUser(server);
    await award([[finish, player]]);
    expect(await getPoints(player)).toBe(expected);
  });

  it('gives each partner the full points', async () => {
    const pair = await createUsers(2);
    await award([['champion', ...pair]]);
    expect(await Promise.all(pair.map((player) => getPoints(player)))).toEqual([100, 100]);
  });

  it("awards at the category's level only", async () => {
    const player = await createUser(server, { level: 'Open' });
    await award([['champion', player]], { level: 'Elite' });
    expect([await getPoints(player, 'level=Elite'), await getPoints(player)]).toEqual([100, 0]);
  });

  it('awards nothing in an unranked category', async () => {
    const player = await createUser(server);
    await award([['champion', player]], { level: 'Other' });
    expect((await player.get(`/players/${player.id}/awards`)).body.items).toEqual([]);
  });

  it('changes nothing when it is repeated', async () => {
    const player = await createUser(server);
    const { tournamentId, results } = await award([['final', player]]);
    await awardRankingPoints(server.context, tournamentId, results);
    expect(await getPoints(player)).toBe(70);
  });

  it('counts every award of tournaments that finish concurrently', async () => {
    const player = await createUser(server, { city: 'Shillong', state: 'Meghalaya' });
    await Promise.all(Array.from({ length: 6 }, () => award([['participation', player]])));
    const { body } = await player.get('/me/rank?level=Open&state=Meghalaya');
    expect(body.standing).toMatchObject({ points: 60, tournamentCount: 6, playerCount: 1 });
  });

  it('keeps an award in the city where the player lived at the time', async () => {
    const player = await createUser(server);
    await award([['champion', player]]);
    const { name, username, level, visibility } = player;
    const profile = { name, username, level, visibility };
    await player.put('/me', { ...profile, city: 'Pune', state: 'Maharashtra' });
    await award([['semifinal', player]]);

    expect([
      await getPoints(player, 'level=Open&state=Telangana&city=Hyderabad'),
      await getPoints(player, 'level=Open&state=Maharashtra&city=Pune'),
      await getPoints(player),
    ]).toEqual([100, 45, 145]);
  });
});

describe('GET /players/:id/awards', () => {
  it('gives the field size, which includes players without an account, and the expiry', async () => {
    const player = await createUser(server);
    await award([
      ['champion', 'Walk-in'],
      ['final', player],
    ]);
    const { body } = await server.guest.get(`/players/${player.id}/awards`);
    expect(body.items).toMatchObject([
      {
        tournamentName: 'Deccan Open',
        categoryName: 'Open Singles',
        finish: 'final',
        points: 70,
        fieldSize: 2,
        expiresAt: '2028-01-10T04:30:00.000Z',
      },
    ]);
  });

  it('pages from the newest award to the oldest', async () => {
    const player = await createUser(server);
    await award([['final', player]], { name: 'Earlier Cup' });
    server.clock.set(addMinutes(TEST_START_TIME, 1));
    await award([['final', player]], { name: 'Later Cup' });

    const path = `/players/${player.id}/awards?limit=1`;
    const first = (await player.get(path)).body;
    const second = (await player.get(`${path}&cursor=${first.nextCursor}`)).body;
    expect([first, second]).toMatchObject([
      { items: [{ tournamentName: 'Later Cup' }] },
      { items: [{ tournamentName: 'Earlier Cup' }], nextCursor: null },
    ]);
  });
});

describe('the rolling 12 months', () => {
  const expiry = new Date('2027-01-05T04:30:00Z');

  /** A player with 100 points that expire at `expiry`, and 25 that expire later. */
  async function createPlayerWithOldTitle(state: string) {
    const player = await createUser(server, { city: 'Capital', state });
    await award([['quarterfinal', player]]);
    server.clock.set(new Date('2026-01-05T04:30:00Z'));
    await award([['champion', player]]);
    return player;
  }

  it('counts an award until the instant of its expiry', async () => {
    const player = await createPlayerWithOldTitle('Goa');
    server.clock.set(new Date(expiry.getTime() - 1));
    expect(await getPoints(player)).toBe(125);
  });

  it('drops an expired award from the list without waiting for the job', async () => {
    await createPlayerWithOldTitle('Sikkim');
    server.clock.set(expiry);
    const { body } = await server.guest.get('/rankings?level=Open&state=Sikkim');
    expect(body.items).toMatchObject([{ rank: 1, points: 25, tournamentCount: 1 }]);
  });

  it('drops an expired award for every one of several concurrent readers', async () => {
    const player = await createPlayerWithOldTitle('Tripura');
    server.clock.set(expiry);
    const totals = await Promise.all(Array.from({ length: 5 }, () => getPoints(player)));
    expect(totals).toEqual([25, 25, 25, 25, 25]);
  });

  it("drops an expired award from the player's awards", async () => {
    const player = await createPlayerWithOldTitle('Assam');
    server.clock.set(expiry);
    const { body } = await player.get(`/players/${player.id}/awards`);
    expect(body.items).toMatchObject([{ points: 25 }]);
  });

  it('drops an expired award from the points that seed a draw', async () => {
    const player = await createPlayerWithOldTitle('Bihar');
    server.clock.set(expiry);
    const points = await getRankingPoints(server.context, 'Open', [player.id, organiser.id]);
    expect(points).toEqual(new Map([[player.id, 25]]));
  });
});
