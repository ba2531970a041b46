import type { PlayEvent } from '@shuttle-adda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Match } from '../src/modules/matches/matches.schemas';
import { connectViewer } from './support/live-viewer';
import {
  buildBatchHeader,
  getScoresheet,
  OTHER_DEVICE_ID,
  sendEvents,
  sendRallies,
  TEST_DEVICE_ID,
  toRallyEvents,
} from './support/scoring';
import { createFinal } from './support/scoring-setup';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
let match: Match;

beforeEach(async () => {
  match = await createFinal(organiser);
});

function postBatch(firstSequence: number, rallies: string, overrides = {}, user = organiser) {
  const batch = { ...buildBatchHeader(match), firstSequence, events: toRallyEvents(rallies) };
  return user.post(`/matches/${match.id}/rallies`, { ...batch, ...overrides });
}

const getGames = async () => (await server.guest.get<Match>(`/matches/${match.id}`)).body.games;
const takeOver = (deviceId: string, user = organiser) =>
  user.post(`/matches/${match.id}/takeover`, { deviceId });

describe('POST /matches/:id/rallies', () => {
  it('derives the score', async () => {
    expect((await postBatch(1, 'AAB')).body).toMatchObject({
      lastSequence: 3,
      match: { status: 'live', games: [{ a: 2, b: 1 }], servingSide: 'B', winner: null },
    });
  });

  it('sends the score to viewers', async () => {
    const viewer = await connectViewer(server, match.tournamentId);
    await postBatch(1, 'BB');
    expect(await viewer.waitForRecord('match.updated')).toMatchObject({ games: [{ a: 0, b: 2 }] });
  });

  it('makes the tournament live', async () => {
    await postBatch(1, 'A');
    const { body } = await server.guest.get(`/tournaments/${match.tournamentId}`);
    expect(body.status).toBe('live');
  });

  it('awaits confirmation after 30–29', async () => {
    expect(await sendRallies(organiser, match, 'AB'.repeat(29) + 'A')).toMatchObject({
      status: 'pendingConfirm',
      games: [{ a: 30, b: 29 }],
    });
  });

  it('schedules a match again when it is undone to 0–0', async () => {
    await postBatch(1, 'A');
    expect(await sendEvents(organiser, match, [{ type: 'undo' }])).toMatchObject({
      status: 'scheduled',
      startedAt: null,
    });
  });

  it('counts concurrent copies of a batch once', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => postBatch(1, 'AAB')));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await getGames()).toEqual([{ a: 2, b: 1 }]);
  });

  it('appends only the new part of an overlapping batch', async () => {
    await postBatch(1, 'AA');
    await postBatch(2, 'ABB');
    expect(await getGames()).toEqual([{ a: 2, b: 2 }]);
  });

  it.each([
    ['a gap', 4],
    ['a known sequence number with other content', 2],
  ])('names the expected sequence number after %s', async (_title, firstSequence) => {
    await postBatch(1, 'AA');
    expect(await postBatch(firstSequence, 'B')).toMatchObject({
      status: 409,
      body: { details: { expectedSequence: 3 } },
    });
  });

  it('refuses a batch for other entries', async () => {
    const { body } = await postBatch(1, 'A', { entryAId: match.entryB, entryBId: match.entryA });
    expect(body.code).toBe('entries_changed');
  });

  it('refuses a batch with other scoring', async () => {
    const { body } = await postBatch(1, 'A', { scoring: { bestOf: 3, points: 21 } });
    expect(body.code).toBe('scoring_changed');
  });

  it('saves nothing of a batch that runs past the end of the match', async () => {
    expect((await postBatch(1, 'A'.repeat(22))).status).toBe(409);
    expect((await getScoresheet(organiser, match)).events).toEqual([]);
  });

  it('refuses an unreachable score with the reason', async () => {
    const events: PlayEvent[] = [{ type: 'setScore', games: [{ a: 22, b: 19 }] }];
    const { body } = await postBatch(1, '', { events });
    expect(body.message).toContain('22–19 is not a possible score');
  });

  it.each([
    { events: [] },
    { events: toRallyEvents('AB'.repeat(101)) },
    { events: [{ type: 'confirm' }] },
    { events: [{ type: 'setScore', games: [{ a: 31, b: 29 }] }] },
    { firstSequence: 2 ** 40 },
    { deviceId: 'phone' },
  ])('answers 400 to invalid input %#', async (overrides) => {
    expect((await postBatch(1, 'A', overrides)).status).toBe(400);
  });

  it('answers 401 to a guest', async () => {
    expect((await server.guest.post(`/matches/${match.id}/rallies`, {})).status).toBe(401);
  });

  it('answers 403 to another user, even for a known event', async () => {
    await postBatch(1, 'A');
    expect((await postBatch(1, 'A', {}, await createUser(server))).status).toBe(403);
  });

  it('refuses rallies in a cancelled tournament', async () => {
    await organiser.post(`/tournaments/${match.tournamentId}/cancel`);
    expect((await postBatch(1, 'A')).body.code).toBe('tournament_ended');
  });
});

describe('a stray tap that is undone', () => {
  const UNDO: PlayEvent = { type: 'undo' };

  it('lets another device score without a takeover', async () => {
    await postBatch(1, 'A');
    await sendEvents(organiser, match, [UNDO]);
    await postBatch(3, 'B', { deviceId: OTHER_DEVICE_ID });
    expect(await getGames()).toEqual([{ a: 0, b: 1 }]);
  });

  it('leaves no writer if it arrives in one batch with its undo', async () => {
    await sendEvents(organiser, match, [...toRallyEvents('A'), UNDO]);
    expect((await getScoresheet(organiser, match, OTHER_DEVICE_ID)).isScoredElsewhere).toBe(false);
  });

  it('keeps the writer of a match that still has a score', async () => {
    await sendEvents(organiser, match, [...toRallyEvents('AA'), UNDO]);
    expect((await getScoresheet(organiser, match, OTHER_DEVICE_ID)).isScoredElsewhere).toBe(true);
  });
});

describe('POST /matches/:id/takeover', () => {
  beforeEach(async () => {
    await postBatch(1, 'AA');
  });

  it('is needed before another device can write', async () => {
    const { body } = await postBatch(3, 'B', { deviceId: OTHER_DEVICE_ID });
    expect(body.code).toBe('scored_elsewhere');
  });

  it('lets the new device continue the log', async () => {
    await takeOver(OTHER_DEVICE_ID);
    await postBatch(3, 'B', { deviceId: OTHER_DEVICE_ID });
    expect(await getGames()).toEqual([{ a: 2, b: 1 }]);
  });

  it('makes the first device read-only', async () => {
    await takeOver(OTHER_DEVICE_ID);
    expect((await getScoresheet(organiser, match, TEST_DEVICE_ID)).isScoredElsewhere).toBe(true);
  });

  it("refuses the first device's event, even if it equals the new device's", async () => {
    await takeOver(OTHER_DEVICE_ID);
    await postBatch(3, 'B', { deviceId: OTHER_DEVICE_ID });
    expect((await postBatch(3, 'B')).body.code).toBe('scored_elsewhere');
  });

  it("still acknowledges the first device's resend", async () => {
    await takeOver(OTHER_DEVICE_ID);
    expect((await postBatch(1, 'AA')).status).toBe(200);
  });

  it('answers 403 to another user', async () => {
    expect((await takeOver(OTHER_DEVICE_ID, await createUser(server))).status).toBe(403);
  });
});
