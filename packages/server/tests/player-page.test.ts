import { randomUUID } from 'node:crypto';
import { addMinutes } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { addPhoto } from './support/accounts';
import { listMatches } from './support/draws';
import { acceptInvitation } from './support/entries';
import { createGame, joinGame } from './support/games';
import { awardPlacings } from './support/rankings';
import { playMatch } from './support/scoring';
import { createKnockout } from './support/scoring-setup';
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

async function getPage(viewer, player) {
  return (await viewer.get(`/players/${player.id}`)).body;
}

/** Plays a one-match tournament that side A wins 21–15, a minute after the previous one. */
async function playFinal(winner, loser, { isAccepted = true } = {}) {
  server.clock.set(addMinutes(server.clock.now(), 1));
  const { tournament } = await createKnockout(organiser, [[winner], [loser]]);
  const [match] = await listMatches(organiser, tournament.id);
  if (isAccepted) {
    await acceptInvitation(winner, match.entryA);
    await acceptInvitation(loser, match.entryB);
  }
  await playMatch(organiser, match, 'A');
  await organiser.post(`/tournaments/${tournament.id}/finish`);
}

describe('GET /players/:id', () => {
  it("lists results from the player's side, newest first", async () => {
    const [player, rival] = [await createUser(server), await createUser(server)];
    await playFinal(player, rival);
    await playFinal(rival, player);
    expect((await getPage(server.guest, player)).recentResults).toMatchObject([
      { opponentName: rival.name, isWin: false, games: [{ a: 15, b: 21 }] },
      { opponentName: rival.name, isWin: true, games: [{ a: 21, b: 15 }] },
    ]);
  });

  it('counts a final won as a title, and a final lost as none', async () => {
    const [winner, loser] = [await createUser(server), await createUser(server)];
    await playFinal(winner, loser);
    expect([await getPage(server.guest, winner), await getPage(server.guest, loser)]).toMatchObject(
      [
        {
          titleCount: 1,
          titles: [{ tournamentName: 'Deccan Open', categoryName: 'Open Singles' }],
        },
        { titleCount: 0, titles: [] },
      ],
    );
  });

  it('counts the matches against the viewer apart from the whole record', async () => {
    const [player, viewer] = [await createUser(server), await createUser(server)];
    await playFinal(player, await createUser(server));
    await playFinal(viewer, player);
    expect(await getPage(viewer, player)).toMatchObject({
      record: { winCount: 1, lossCount: 1 },
      recordAgainstViewer: { winCount: 0, lossCount: 1 },
    });
  });

  it('masks a hidden opponent', async () => {
    const player = await createUser(server);
    await playFinal(player, await createUser(server, { visibility: 'private' }));
    const { recentResults } = await getPage(player, player);
    expect(recentResults[0].opponentName).toBe('Hidden player #2');
  });

  it('omits the matches of an entry that the player has not accepted', async () => {
    const player = await createUser(server);
    await playFinal(player, await createUser(server), { isAccepted: false });
    expect(await getPage(server.guest, player)).toMatchObject({ recentResults: [], titles: [] });
  });

  it('ranks the player in their current city and state, then in India', async () => {
    const local = await createUser(server, { city: 'Panaji', state: 'Goa' });
    const placings = [
      ['champion', await createUser(server)],
      ['final', local],
    ];
    await awardPlacings(server, organiser, placings, { level: 'Elite' });
    expect((await getPage(server.guest, local)).ranks).toMatchObject([
      { level: 'Elite', scope: 'city', rank: 1, playerCount: 1 },
      { level: 'Elite', scope: 'state', rank: 1, playerCount: 1 },
      { level: 'Elite', scope: 'country', rank: 2, playerCount: 2 },
    ]);
  });
});

describe.each(['', '/awards', '/photo'])('access to GET /players/:id%s', (suffix) => {
  async function createPlayer(visibility) {
    const player = await createUser(server, { visibility });
    await addPhoto(player);
    return player;
  }

  async function getStatus(viewer, player) {
    return (await viewer.get(`/players/${player.id}${suffix}`)).status;
  }

  it.each([
    ['public', 200],
    ['events', 403],
    ['private', 403],
  ])('answers a guest about a %s profile with %i', async (visibility, expected) => {
    expect(await getStatus(server.guest, await createPlayer(visibility))).toBe(expected);
  });

  it.each([
    ['events', 200],
    ['private', 403],
  ])(
    'answers a player of the same game about a %s profile with %i',
    async (visibility, expected) => {
      const [host, player] = [await createUser(server), await createPlayer(visibility)];
      await joinGame((await createGame(host)).id, player);
      expect(await getStatus(host, player)).toBe(expected);
    },
  );

  it('admits the organiser only once a private player accepts the entry', async () => {
    const player = await createPlayer('private');
    const { categories } = await createTournament(organiser);
    const entryId = await createDeskEntry(organiser, categories[0].id, player);
    const statusBefore = await getStatus(organiser, player);
    await acceptInvitation(player, entryId);
    expect([statusBefore, await getStatus(organiser, player)]).toEqual([403, 200]);
  });

  it('answers 404 for an unknown player', async () => {
    expect(await getStatus(server.guest, { id: randomUUID() })).toBe(404);
  });
});

describe('GET /players/:id/photo', () => {
  it('keeps the photo out of shared caches', async () => {
    const { photoUrl } = await addPhoto(await createUser(server));
    const { headers } = await server.guest.get(`${photoUrl}&size=thumbnail`);
    expect(headers.get('cache-control')).toMatch(/^private/);
  });
});
