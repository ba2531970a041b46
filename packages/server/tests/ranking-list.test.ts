import { describe, expect, it } from 'vitest';
import { acceptInvitation } from './support/entries';
import { awardPlacings } from './support/rankings';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const sameer = await createUser(server, { name: 'Sameer' });
const priya = await createUser(server, { name: 'Priya', city: 'Bengaluru', state: 'Karnataka' });
const rohit = await createUser(server, { name: 'Rohit', city: 'Warangal', visibility: 'events' });
const sneha = await createUser(server, { name: 'Sneha', visibility: 'private' });
const { results } = await awardPlacings(server, organiser, [
  ['champion', sameer],
  ['semifinal', priya],
  ['semifinal', rohit],
  ['participation', sneha],
]);
for (const [index, player] of [sameer, priya, rohit, sneha].entries()) {
  await acceptInvitation(player, results[index].entryId);
}

async function listRows(viewer, query = '') {
  const { body } = await viewer.get(`/rankings?level=Open&${query}`);
  return body.items;
}

async function listNames(viewer, query = '') {
  return (await listRows(viewer, query)).map((row) => row.player.name).sort();
}

async function listPages(limit: number) {
  const pages = [];
  let cursorParameter = '';
  do {
    const { body } = await server.guest.get(
      `/rankings?level=Open&limit=${limit}${cursorParameter}`,
    );
    pages.push(body);
    cursorParameter = body.nextCursor ? `&cursor=${body.nextCursor}` : '';
  } while (cursorParameter);
  return pages;
}

describe('GET /rankings', () => {
  it('gives equal points a shared rank and skips the next', async () => {
    expect((await listRows(server.guest)).map((row) => row.rank)).toEqual([1, 2, 2, 4]);
  });

  it('gives the same rows and ranks when a page ends inside a tie', async () => {
    const rows = (await listPages(1)).flatMap((page) => page.items);
    expect(rows).toEqual(await listRows(server.guest));
  });

  it.each([
    ['state=Telangana', [100, 45, 10]],
    ['state=Telangana&city=Hyderabad', [100, 10]],
    ['state=Karnataka&city=bangalore', [45]],
    ['state=Kerala', []],
  ])('limits the board %s to the points %j', async (query, expected) => {
    expect((await listRows(server.guest, query)).map((row) => row.points)).toEqual(expected);
  });

  it('treats an unlisted town as one board whatever its capitals', async () => {
    const first = await createUser(server, { city: 'Tiny Town', state: 'Goa' });
    const second = await createUser(server, { city: 'tiny town', state: 'Goa' });
    const placings = [first, second].map((player) => ['semifinal', player]);
    await awardPlacings(server, organiser, placings, { level: 'Elite' });
    const { body } = await server.guest.get('/rankings?level=Elite&state=Goa&city=TINY TOWN');
    expect(body.items).toHaveLength(2);
  });

  it.each([
    ['level', ''],
    ['level', 'level=Beginner'],
    ['state', 'level=Open&city=Pune'],
    ['state', 'level=Open&state=Atlantis'],
    ['cursor', 'level=Open&cursor=abc'],
    ['cursor', `level=Open&cursor=${btoa(JSON.stringify([2 ** 40, sameer.id]))}`],
  ])('refuses a bad %s in "%s"', async (field, query) => {
    const { status, body } = await server.guest.get(`/rankings?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});

describe('visibility in GET /rankings', () => {
  const HIDDEN = 'Hidden player';

  it('shows a guest only public players', async () => {
    expect(await listNames(server.guest)).toEqual([HIDDEN, HIDDEN, 'Priya', 'Sameer']);
  });

  it('shows an events-only player to a player of the same tournament', async () => {
    expect(await listNames(sameer)).toEqual([HIDDEN, 'Priya', 'Rohit', 'Sameer']);
  });

  it('hides a private player from their organiser too', async () => {
    expect(await listNames(organiser)).toEqual([HIDDEN, 'Priya', 'Rohit', 'Sameer']);
  });

  it('shows a private player their own row', async () => {
    expect((await listRows(sneha)).at(-1).player).toMatchObject({ name: 'Sneha', isViewer: true });
  });

  it("keeps a deleted player on their city's board without a name", async () => {
    const player = await createUser(server);
    await awardPlacings(server, organiser, [['champion', player]], { level: 'Advanced' });
    await player.delete('/me');
    const { body } = await server.guest.get(
      '/rankings?level=Advanced&state=Telangana&city=Hyderabad',
    );
    expect(body.items).toMatchObject([
      { points: 100, player: { name: 'Deleted player', id: null } },
    ]);
  });

  it("omits a hidden player's tournament count", async () => {
    expect((await listRows(server.guest)).at(-1).tournamentCount).toBeNull();
  });

  it("puts no hidden player's id in a row or a cursor", async () => {
    const pages = await listPages(1);
    const cursors = pages.map((page) => Buffer.from(page.nextCursor ?? '', 'base64url').toString());
    expect(JSON.stringify([pages, cursors])).not.toMatch(new RegExp(`${rohit.id}|${sneha.id}`));
  });

  it('gives a hidden player a different key on each board', async () => {
    const nationalRow = (await listRows(server.guest)).at(-1);
    const cityRow = (await listRows(server.guest, 'state=Telangana&city=Hyderabad')).at(-1);
    expect(cityRow.key).not.toBe(nationalRow.key);
  });
});

describe('GET /me/rank', () => {
  it('gives the rank, the size of the board and the gap to the next total', async () => {
    expect((await sneha.get('/me/rank?level=Open')).body.standing).toEqual({
      rank: 4,
      playerCount: 4,
      points: 10,
      tournamentCount: 1,
      pointsBehind: 35,
    });
  });

  it('gives the leader no gap', async () => {
    const { body } = await priya.get('/me/rank?level=Open&state=Karnataka');
    expect(body.standing).toMatchObject({ rank: 1, pointsBehind: null });
  });

  it('has no standing for a user without points', async () => {
    expect((await organiser.get('/me/rank?level=Open')).body.standing).toBeNull();
  });

  it('refuses a guest', async () => {
    expect((await server.guest.get('/me/rank?level=Open')).status).toBe(401);
  });
});
