import { describe, expect, it } from 'vitest';
import { refreshRunningQueues } from '../src/modules/schedule/court-queue.service';
import type { PlayerTournament } from '../src/modules/schedule/next-matches.schemas';
import type { Schedule } from '../src/modules/schedule/schedule.schemas';
import { connectViewer } from './support/live-viewer';
import { callMatch, changeScheduleSettings } from './support/schedule';
import { createQueue } from './support/schedule-setup';
import { playMatch, sendRallies } from './support/scoring';
import { createDraftTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser, type TestUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

async function addScorer(tournamentId: string) {
  const { username } = await createUser(server);
  await organiser.post(`/tournaments/${tournamentId}/staff`, { username });
  return (await organiser.get<{ id: string }[]>(`/tournaments/${tournamentId}/staff`)).body[0]!.id;
}

async function getNextMatch(player: TestUser) {
  return (await player.get<PlayerTournament[]>('/me/next-matches')).body[0]?.nextMatch;
}

describe('the schedule', () => {
  it('proposes one match for each court after the draw', async () => {
    const { court1, court2, getSchedule } = await createQueue(organiser, 4);
    expect((await getSchedule()).queue.map((item) => item.upNextCourtId)).toEqual([
      court1,
      court2,
      undefined,
    ]);
  });

  it('has no estimates before an unannounced start', async () => {
    const { getSchedule } = await createQueue(organiser, 2);
    expect(await getSchedule()).toMatchObject({
      queue: [{ estimatedStartAt: null }],
      estimatedEndAt: null,
    });
  });

  it('estimates from the announced start', async () => {
    const { id, getSchedule } = await createQueue(organiser, 4);
    await changeScheduleSettings(organiser, id, { dailyStartTime: '11:30' });
    const { queue, estimatedEndAt } = await getSchedule();
    expect(
      [...queue.map((item) => item.estimatedStartAt), estimatedEndAt].map((time) =>
        time?.slice(11, 16),
      ),
    ).toEqual(['06:00', '06:00', '06:25', '06:45']);
  });

  it('reaches viewers as an event', async () => {
    const { id, matches, court1, getSchedule } = await createQueue(organiser, 4);
    const viewer = await connectViewer(server, id);
    await callMatch(organiser, matches[0], court1);
    const record = await viewer.waitForRecord<Schedule>(
      'schedule.updated',
      ({ currentMatchIds }) => currentMatchIds.length > 0,
    );
    expect(record).toEqual(await getSchedule());
  });

  it('is not recomputed by rallies', async () => {
    const { matches, court1, getSchedule } = await createQueue(organiser, 8);
    await callMatch(organiser, matches[0], court1);
    const schedule = await getSchedule();
    await sendRallies(organiser, matches[0], 'A'.repeat(18));
    expect(await getSchedule()).toEqual(schedule);
  });

  it('keeps its version through a refresh that changes nothing', async () => {
    const { matches, court1, getSchedule } = await createQueue(organiser, 4);
    await callMatch(organiser, matches[0], court1);
    const { version } = await getSchedule();
    await refreshRunningQueues(server.context);
    expect((await getSchedule()).version).toBe(version);
  });

  it('lists a match that was started without a call as current', async () => {
    const { matches, getSchedule } = await createQueue(organiser, 4);
    await sendRallies(organiser, matches[1], 'A');
    expect((await getSchedule()).currentMatchIds).toEqual([matches[1].id]);
  });

  it('is hidden while the tournament is a draft', async () => {
    const { id } = await createDraftTournament(organiser);
    expect((await server.guest.get(`/tournaments/${id}/schedule`)).status).toBe(404);
  });

  it.each([{ minRestMinutes: 61 }, { dailyStartTime: '25:00' }])(
    'refuses the settings %o',
    async (change) => {
      const { id } = await createQueue(organiser, 2);
      expect((await organiser.patch(`/tournaments/${id}/schedule`, change)).status).toBe(400);
    },
  );
});

describe("the organiser's order", () => {
  it('moves a match to an index', async () => {
    const { matches, getQueuedIds } = await createQueue(organiser, 8);
    await organiser.put(`/matches/${matches[3].id}/queue-index`, { index: 1 });
    expect((await getQueuedIds()).slice(0, 3)).toEqual([
      matches[0].id,
      matches[3].id,
      matches[1].id,
    ]);
  });

  it('can be reset', async () => {
    const { id, matches, getQueuedIds } = await createQueue(organiser, 8);
    await organiser.put(`/matches/${matches[3].id}/queue-index`, { index: 0 });
    await organiser.delete(`/tournaments/${id}/schedule/order`);
    expect(await getQueuedIds()).toEqual(matches.map((match) => match.id));
  });

  it('proposes a released match again', async () => {
    const { matches, court1, getSchedule } = await createQueue(organiser, 2);
    await organiser.put(`/matches/${matches[0].id}/hold`, { isHeld: true });
    await organiser.put(`/matches/${matches[0].id}/hold`, { isHeld: false });
    expect((await getSchedule()).queue).toMatchObject([{ upNextCourtId: court1 }]);
  });
});

describe('assignments', () => {
  it('makes an assigned match up next on its court', async () => {
    const { matches, court2, getSchedule } = await createQueue(organiser, 8);
    await organiser.patch(`/matches/${matches[3].id}/assignment`, { courtId: court2 });
    expect((await getSchedule()).queue).toContainEqual(
      expect.objectContaining({ matchId: matches[3].id, upNextCourtId: court2 }),
    );
  });

  it('refuses to move a live match to a busy court', async () => {
    const { matches, court1 } = await createQueue(organiser, 4);
    await callMatch(organiser, matches[0], court1);
    await sendRallies(organiser, matches[1], 'A');
    expect(
      (await organiser.patch(`/matches/${matches[1].id}/assignment`, { courtId: court1 })).body
        .code,
    ).toBe('court_busy');
  });

  it('assigns a scorer to a match', async () => {
    const { id, matches, getMatch } = await createQueue(organiser, 2);
    const staffId = await addScorer(id);
    await organiser.patch(`/matches/${matches[0].id}/assignment`, { staffId });
    expect((await getMatch(matches[0])).staffId).toBe(staffId);
  });

  it("refuses another tournament's scorer for a court", async () => {
    const { id, court1 } = await createQueue(organiser, 2);
    const staffId = await addScorer((await createQueue(organiser, 2)).id);
    expect((await organiser.patch(`/tournaments/${id}/courts/${court1}`, { staffId })).status).toBe(
      400,
    );
  });

  it('refuses a match that is over', async () => {
    const { matches, court1 } = await createQueue(organiser, 2);
    await playMatch(organiser, matches[0]);
    expect(
      (await organiser.patch(`/matches/${matches[0].id}/assignment`, { courtId: court1 })).body
        .code,
    ).toBe('match_over');
  });
});

describe('GET /me/next-matches', () => {
  it('gives the court, the opponent, the matches ahead and the time', async () => {
    const player = await createUser(server);
    const { id, matches, court1, court2 } = await createQueue(organiser, [
      ['Dev C'],
      [player],
      ['Vikram N'],
      ['Jai V'],
    ]);
    await organiser.patch(`/tournaments/${id}/courts/${court1}`, { isClosed: true });
    await callMatch(organiser, matches[0], court2);
    expect(await getNextMatch(player)).toMatchObject({
      state: 'waiting',
      courtName: 'Court 2',
      opponentName: 'Vikram N',
      matchesAheadCount: 1,
      estimatedStartAt: '2027-01-10T04:45:00.000Z',
    });
  });

  it('reports a call', async () => {
    const player = await createUser(server);
    const { matches, court1 } = await createQueue(organiser, [[player], ['Dev C']]);
    await callMatch(organiser, matches[0], court1);
    expect(await getNextMatch(player)).toMatchObject({ state: 'called', courtName: 'Court 1' });
  });

  it('hides a private opponent', async () => {
    const player = await createUser(server);
    await createQueue(organiser, [[player], [await createUser(server, { visibility: 'private' })]]);
    expect((await getNextMatch(player))?.opponentName).toBe('Hidden player #2');
  });

  it('has no match for a player who is out', async () => {
    const player = await createUser(server);
    const { matches } = await createQueue(organiser, [[player], ['Dev C']]);
    await playMatch(organiser, matches[0], 'B');
    expect(await getNextMatch(player)).toBeNull();
  });
});
