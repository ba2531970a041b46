import { formatGames } from '@shuttle-adda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Match } from '../src/modules/matches/matches.schemas';
import { createDrawnTournament, editDraw } from './support/draws';
import { getSchedule } from './support/schedule';
import {
  buildBatchHeader,
  confirmMatch,
  getScoresheet,
  playMatch,
  sendEvents,
  sendRallies,
} from './support/scoring';
import { buildSinglesEntries, createKnockout } from './support/scoring-setup';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const WIN_FOR_B = [
  { a: 15, b: 21 },
  { a: 19, b: 21 },
];

const server = await useTestServer();
const organiser = await createUser(server);
let semifinal: Match;
let otherSemifinal: Match;
let final: Match;

beforeEach(async () => {
  const scoring = { bestOf: 3, points: 21 } as const;
  const { matches } = await createKnockout(organiser, buildSinglesEntries(4), scoring);
  [semifinal, otherSemifinal, final] = matches as [Match, Match, Match];
});

const reloadMatch = async ({ id }: Match) => (await server.guest.get<Match>(`/matches/${id}`)).body;

describe('a match that is undone to 0–0', () => {
  beforeEach(async () => {
    await sendRallies(organiser, semifinal, 'A');
  });

  it('returns to the court queue', async () => {
    await sendEvents(organiser, semifinal, [{ type: 'undo' }]);
    const { queue } = await getSchedule(organiser, semifinal.tournamentId);
    expect(queue.map(({ matchId }) => matchId)).toContain(semifinal.id);
  });

  it('becomes a walkover if an entry withdrew while it had a score', async () => {
    const entryId = semifinal.entryA!;
    await editDraw(organiser, semifinal.categoryId, { type: 'withdraw', entryId });
    await sendEvents(organiser, semifinal, [{ type: 'undo' }]);
    expect(await reloadMatch(semifinal)).toMatchObject({
      status: 'walkover',
      winner: semifinal.entryB,
    });
  });
});

describe('a pool match', () => {
  async function createPoolMatch() {
    const { matches } = await createDrawnTournament(organiser, 3);
    return matches.find(({ round }) => round === 'groups')!;
  }

  it("has its pool's name after a rally", async () => {
    const match = await sendRallies(organiser, await createPoolMatch(), 'A');
    expect(match.poolName).toBe('Pool A');
  });

  it("has its pool's name in the organiser's history", async () => {
    const { categoryId } = await playMatch(organiser, await createPoolMatch());
    const path = `/categories/${categoryId}/history`;
    const { body } = await organiser.get<{ items: { summary: string }[] }>(path);
    expect(body.items[0]?.summary).toMatch(/^Pool A: confirmed/);
  });
});

describe('POST /matches/:id/confirm', () => {
  const postConfirmation = (lastSequence: number) =>
    organiser.post(`/matches/${semifinal.id}/confirm`, {
      ...buildBatchHeader(semifinal),
      lastSequence,
    });

  it('sets the match to done', async () => {
    await sendRallies(organiser, semifinal, 'A'.repeat(42));
    expect((await postConfirmation(42)).body.match).toMatchObject({
      status: 'done',
      winner: semifinal.entryA,
      finishedAt: server.clock.now().toISOString(),
    });
  });

  it('advances the winner to the next round', async () => {
    await playMatch(organiser, semifinal, 'B');
    expect((await reloadMatch(final)).entryA).toBe(semifinal.entryB);
  });

  it('accepts a resend without effect', async () => {
    await sendRallies(organiser, semifinal, 'A'.repeat(42));
    const { body } = await postConfirmation(42);
    expect(await postConfirmation(42)).toMatchObject({ status: 200, body });
  });

  it('refuses a match without a winner', async () => {
    await sendRallies(organiser, semifinal, 'A'.repeat(21));
    expect((await postConfirmation(21)).body.message).toBe('The match has no winner yet.');
  });

  it('refuses a stale last sequence number', async () => {
    await sendRallies(organiser, semifinal, 'A'.repeat(42));
    expect((await postConfirmation(41)).body.code).toBe('unexpected_sequence');
  });

  it('closes the log', async () => {
    await playMatch(organiser, semifinal);
    await expect(sendEvents(organiser, semifinal, [{ type: 'undo' }])).rejects.toThrow(
      'already confirmed',
    );
  });

  it('gives the opponent of a retired side the remaining points', async () => {
    const games = [
      { a: 21, b: 18 },
      { a: 5, b: 9 },
    ];
    await sendEvents(organiser, semifinal, [
      { type: 'setScore', games },
      { type: 'retire', side: 'A' },
    ]);
    const result = await confirmMatch(organiser, semifinal);
    expect(formatGames(result.games)).toBe('21–18, 5–21, 0–21');
    expect(result).toMatchObject({ retiredSide: 'A', winner: semifinal.entryB });
  });

  it('advances both winners when two courts confirm at once', async () => {
    await Promise.all([playMatch(organiser, semifinal), playMatch(organiser, otherSemifinal)]);
    expect(await reloadMatch(final)).toMatchObject({
      entryA: semifinal.entryA,
      entryB: otherSemifinal.entryA,
    });
  });
});

describe('POST /matches/:id/corrections', () => {
  const postCorrection = (overrides = {}, user = organiser, match = semifinal) =>
    user.post(`/matches/${match.id}/corrections`, {
      games: WIN_FOR_B,
      reason: 'Sides were swapped',
      ...overrides,
    });

  beforeEach(async () => {
    await playMatch(organiser, semifinal, 'A');
    await playMatch(organiser, otherSemifinal, 'A');
  });

  it('replaces the result and marks it as corrected', async () => {
    expect((await postCorrection()).body).toMatchObject({
      status: 'done',
      games: WIN_FOR_B,
      winner: semifinal.entryB,
      isCorrected: true,
    });
  });

  it('advances the new winner instead of the old one', async () => {
    await postCorrection();
    expect((await reloadMatch(final)).entryA).toBe(semifinal.entryB);
  });

  it('appends one event with the reason, however often it is sent', async () => {
    await postCorrection();
    await postCorrection();
    expect((await getScoresheet(organiser, semifinal)).events).toMatchObject([
      { type: 'setScore' },
      { type: 'confirm' },
      { type: 'correction', reason: 'Sides were swapped' },
    ]);
  });

  it("appears in the organiser's history", async () => {
    await postCorrection();
    const path = `/categories/${semifinal.categoryId}/history`;
    const { body } = await organiser.get<{ items: unknown[] }>(path);
    expect(body.items[0]).toMatchObject({
      summary: 'Semifinal: corrected from 21–15, 21–15 to 15–21, 19–21',
      reason: 'Sides were swapped',
      actor: { id: organiser.id },
    });
  });

  it('refuses to change who plays in a started match, and names it', async () => {
    await sendRallies(organiser, final, 'A');
    expect(await postCorrection()).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('Final') },
    });
    expect((await reloadMatch(semifinal)).winner).toBe(semifinal.entryA);
  });

  it('corrects the points after the next match has started', async () => {
    await sendRallies(organiser, final, 'A');
    const games = WIN_FOR_B.map(({ a, b }) => ({ a: b, b: a }));
    expect((await postCorrection({ games })).body.games).toEqual(games);
  });

  it.each([
    ['games', { games: [{ a: 22, b: 19 }] }],
    ['games', { games: [{ a: 21, b: 19 }] }],
    ['reason', { reason: ' ' }],
  ])('reports a problem under %s (%#)', async (fieldName, overrides) => {
    expect((await postCorrection(overrides)).body.fields).toHaveProperty(fieldName);
  });

  it('refuses a match that is not confirmed', async () => {
    expect((await postCorrection({}, organiser, final)).body.code).toBe('not_confirmed');
  });

  it('answers 403 to anyone but the organiser', async () => {
    expect((await postCorrection({}, await createUser(server))).status).toBe(403);
  });

  it('refuses after the tournament has finished', async () => {
    await playMatch(organiser, final);
    await organiser.post(`/tournaments/${final.tournamentId}/finish`);
    expect((await postCorrection({}, organiser, final)).body.code).toBe('tournament_ended');
  });
});
