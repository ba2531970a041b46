import { addMinutes } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { refreshRunningQueues } from '../src/modules/schedule/court-queue.service';
import { createDrawnTournament, listMatches } from './support/draws';
import { checkInEntries } from './support/entries';
import { callMatch, changeScheduleSettings, getSchedule } from './support/schedule';
import { createOverlappingFinals, createQueue } from './support/schedule-setup';
import { playMatch, sendRallies } from './support/scoring';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const player = await createUser(server, { name: 'Arjun R' });

function sendCall(match: { id: string }, courtId: string, overridesRest = false) {
  return organiser.post(`/matches/${match.id}/call`, { courtId, overridesRest });
}

describe('calling a match', () => {
  it('puts it on the court', async () => {
    const { matches, court2, getMatch } = await createQueue(organiser, 2);
    await callMatch(organiser, matches[0], court2);
    expect(await getMatch(matches[0])).toMatchObject({
      courtId: court2,
      calledAt: server.clock.now().toISOString(),
    });
  });

  it('gives each player one inbox item, also when the request is repeated', async () => {
    const calledPlayer = await createUser(server);
    const { matches, court2 } = await createQueue(organiser, [[calledPlayer], ['Manoj J']]);
    await callMatch(organiser, matches[0], court2);
    await callMatch(organiser, matches[0], court2);
    const { rows } = await server.context.db.query(
      `SELECT title FROM notifications WHERE user_id = $1 AND kind = 'matchCalled'`,
      [calledPlayer.id],
    );
    expect(rows).toEqual([{ title: 'Go to Court 2' }]);
  });

  it('names the court of a busy player, whatever the override', async () => {
    const { matches, courtIds } = await createOverlappingFinals(organiser, player);
    await callMatch(organiser, matches[0], courtIds[0]);
    expect(await sendCall(matches[1], courtIds[1], true)).toMatchObject({
      status: 409,
      body: { message: 'Arjun R is on Court 1.' },
    });
  });

  it('accepts one of two concurrent calls that share a player', async () => {
    const { matches, courtIds } = await createOverlappingFinals(organiser, player);
    const responses = await Promise.all([
      sendCall(matches[0], courtIds[0]),
      sendCall(matches[1], courtIds[1]),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('refuses a resting player and names the end of the rest', async () => {
    const { matches, courtIds } = await createOverlappingFinals(organiser, player);
    await playMatch(organiser, matches[0]);
    expect((await sendCall(matches[1], courtIds[0])).body).toEqual({
      code: 'player_resting',
      message: 'Arjun R is resting until 10:10 am.',
    });
  });

  it('lets the organiser override the rest', async () => {
    const { matches, courtIds } = await createOverlappingFinals(organiser, player);
    await playMatch(organiser, matches[0]);
    expect((await sendCall(matches[1], courtIds[0], true)).status).toBe(204);
  });

  it('refuses a busy court', async () => {
    const { matches, court1 } = await createQueue(organiser, 4);
    await callMatch(organiser, matches[0], court1);
    expect((await sendCall(matches[1], court1)).body.code).toBe('court_busy');
  });

  it('refuses a closed court', async () => {
    const { id, matches, court1 } = await createQueue(organiser, 2);
    await organiser.patch(`/tournaments/${id}/courts/${court1}`, { isClosed: true });
    expect((await sendCall(matches[0], court1)).body.code).toBe('court_closed');
  });

  it("refuses another tournament's court", async () => {
    const { matches } = await createQueue(organiser, 2);
    const { court1 } = await createQueue(organiser, 2);
    expect((await sendCall(matches[0], court1)).status).toBe(404);
  });

  it('refuses a match whose sides are undecided', async () => {
    const { matches, court1 } = await createQueue(organiser, 4);
    expect((await sendCall(matches[2], court1)).body.code).toBe('match_undecided');
  });

  it('names an entry that has not checked in', async () => {
    const { tournament, matches } = await createDrawnTournament(organiser, ['Dev C', 'Jai V'], {
      format: 'knockout',
    });
    expect((await sendCall(matches[0]!, tournament.courts[0]!.id)).body.message).toBe(
      'Check in Dev C first.',
    );
  });

  it('is for the organiser only', async () => {
    const { matches, court1 } = await createQueue(organiser, 2);
    expect((await player.post(`/matches/${matches[0].id}/call`, { courtId: court1 })).status).toBe(
      403,
    );
  });

  it('is taken back when one of its players starts another match', async () => {
    const { id, matches, courtIds } = await createOverlappingFinals(organiser, player);
    await callMatch(organiser, matches[0], courtIds[0]);
    await sendRallies(organiser, matches[1], 'A');
    expect((await getSchedule(organiser, id)).currentMatchIds).toEqual([matches[1].id]);
  });
});

describe('automatic calling', () => {
  it('fills the free courts when it is turned on', async () => {
    const { id, court1, court2 } = await createQueue(organiser, 8);
    await changeScheduleSettings(organiser, id, { isAutoCalling: true });
    const calledMatches = (await listMatches(organiser, id)).filter((match) => match.calledAt);
    expect(calledMatches.map((match) => match.courtId)).toEqual([court1, court2]);
  });

  it('calls the next match to the court that a result frees', async () => {
    const { id, matches, court2, getMatch } = await createQueue(organiser, 8);
    await changeScheduleSettings(organiser, id, { isAutoCalling: true });
    await playMatch(organiser, matches[1]);
    expect((await getMatch(matches[2])).courtId).toBe(court2);
  });

  it('calls a match when its players check in', async () => {
    const { tournament, entryIds, matches } = await createDrawnTournament(organiser, 2, {
      format: 'knockout',
    });
    await changeScheduleSettings(organiser, tournament.id, { isAutoCalling: true });
    await checkInEntries(organiser, tournament.id, entryIds);
    expect((await getSchedule(organiser, tournament.id)).currentMatchIds).toEqual([matches[0]!.id]);
  });

  it.each([
    [9, 0],
    [10, 1],
  ])('after %i minutes of rest has called %i matches', async (minuteCount, expectedCount) => {
    const { id, matches } = await createOverlappingFinals(organiser, player);
    await playMatch(organiser, matches[0]);
    await changeScheduleSettings(organiser, id, { isAutoCalling: true });
    server.clock.set(addMinutes(server.clock.now(), minuteCount));
    await refreshRunningQueues(server.context);
    expect((await getSchedule(organiser, id)).currentMatchIds).toHaveLength(expectedCount);
  });

  it('waits for the announced start', async () => {
    const { id, getSchedule } = await createQueue(organiser, 4);
    await changeScheduleSettings(organiser, id, { isAutoCalling: true, dailyStartTime: '11:00' });
    expect((await getSchedule()).currentMatchIds).toEqual([]);
  });

  it('does not call a held match again', async () => {
    const { id, matches, getSchedule } = await createQueue(organiser, 2);
    await changeScheduleSettings(organiser, id, { isAutoCalling: true });
    await organiser.put(`/matches/${matches[0].id}/hold`, { isHeld: true });
    expect(await getSchedule()).toMatchObject({ currentMatchIds: [], queue: [{ isHeld: true }] });
  });
});
