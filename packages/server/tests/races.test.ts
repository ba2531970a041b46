import { describe, expect, it } from 'vitest';
import { createDrawnTournament, getDraw, listMatches } from './support/draws';
import { lockTournamentRow } from './support/row-lock';
import { buildBatchHeader, playMatch, sendEvents, toRallyEvents } from './support/scoring';
import { createFinal, createKnockout } from './support/scoring-setup';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

/** Has all requests in progress at once, and lets them take the tournament's lock in order. */
async function race(tournamentId: string, ...senders) {
  const lock = await lockTournamentRow(server.databaseUrl, tournamentId);
  const responses = [];
  for (const sendRequest of senders) {
    responses.push(sendRequest());
    await lock.waitForBlockedSessions(responses.length);
  }
  await lock.release();
  return Promise.all(responses);
}

async function createMoveAndRally() {
  const { tournament, categoryId, matches } = await createDrawnTournament(organiser, 8);
  const draw = await getDraw(organiser, categoryId);
  const match = matches.find(({ poolId }) => poolId === draw.pools[0].id);
  const edit = { type: 'moveEntry', entryId: match.entryA, poolIndex: 1 };
  const batch = { ...buildBatchHeader(match), firstSequence: 1, events: toRallyEvents('A') };
  return {
    tournamentId: tournament.id,
    moveEntry: () =>
      organiser.put(`/categories/${categoryId}/draw`, { version: draw.version, edit }),
    sendRally: () => organiser.post(`/matches/${match.id}/rallies`, batch),
  };
}

describe('concurrent requests', () => {
  it('log one of two confirmations of a match', async () => {
    const match = await createFinal(organiser);
    await sendEvents(organiser, match, [{ type: 'setScore', games: [{ a: 21, b: 5 }] }]);
    const confirm = () =>
      organiser.post(`/matches/${match.id}/confirm`, {
        ...buildBatchHeader(match),
        lastSequence: 1,
      });
    const responses = await race(match.tournamentId, confirm, confirm);
    expect(responses.map(({ body }) => body.lastSequence)).toEqual([2, 2]);
  });

  it('award the points of two finishes once', async () => {
    const player = await createUser(server);
    const { tournament, matches } = await createKnockout(organiser, [[player], ['Manoj J']]);
    await player.post(`/entries/${matches[0].entryA}/accept`);
    await playMatch(organiser, matches[0]);
    const finish = () => organiser.post(`/tournaments/${tournament.id}/finish`);
    await race(tournament.id, finish, finish);
    const { body } = await player.get(`/players/${player.id}/awards`);
    expect(body.items.map(({ points }) => points)).toEqual([100]);
  });

  it('refuse a move of an entry whose first rally came first', async () => {
    const { tournamentId, moveEntry, sendRally } = await createMoveAndRally();
    const responses = await race(tournamentId, sendRally, moveEntry);
    expect(responses.map(({ status }) => status)).toEqual([200, 409]);
  });

  it('count no rally for a match that a move removed first', async () => {
    const { tournamentId, moveEntry, sendRally } = await createMoveAndRally();
    const [move, rally] = await race(tournamentId, moveEntry, sendRally);
    expect([move.status, rally.status]).toEqual([200, 404]);
    expect((await listMatches(organiser, tournamentId)).flatMap(({ games }) => games)).toEqual([]);
  });
});
