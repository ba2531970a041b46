import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import type { Scoresheet } from '../src/modules/scoring/scoring.schemas';
import { requireSuccess } from './support/api-client';
import { createDrawnTournament, editDraw } from './support/draws';
import { getScoresheet, playMatch, sendRallies, TEST_DEVICE_ID } from './support/scoring';
import { buildSinglesEntries, createKnockout } from './support/scoring-setup';
import { useTestServer } from './support/use-test-server';
import { createUser, type TestUser } from './support/users';

const server = await useTestServer();

/** Four quarterfinals and two scorers, with nothing assigned. */
async function createStaffedKnockout() {
  const [organiser, scorer, otherScorer] = [
    await createUser(server),
    await createUser(server),
    await createUser(server),
  ] as const;
  const { tournament, matches } = await createKnockout(organiser, buildSinglesEntries(8));
  const staffPath = `/tournaments/${tournament.id}/staff`;
  await organiser.post(staffPath, { username: scorer.username });
  await organiser.post(staffPath, { username: otherScorer.username });
  const { body: staff } = await organiser.get<{ id: string }[]>(staffPath);
  const [staffId, otherStaffId] = staff.map(({ id }) => id);
  const match = matches[0]!;
  const courtId = tournament.courts[0]!.id;
  const assignMatch = (assignment: object) =>
    requireSuccess(organiser.patch(`/matches/${match.id}/assignment`, assignment));
  const assignCourt = () =>
    requireSuccess(organiser.patch(`/tournaments/${tournament.id}/courts/${courtId}`, { staffId }));
  const ids = { staffId, otherStaffId, courtId };
  return { organiser, scorer, match, matches, assignMatch, assignCourt, ...ids };
}

function listScoresheets(user: TestUser, query = '') {
  const path = `/me/scoresheets?deviceId=${TEST_DEVICE_ID}${query}`;
  return requireSuccess(user.get<Page<Scoresheet>>(path));
}

const getMatchIds = (page: Page<Scoresheet>) => page.items.map(({ match }) => match.id);

describe('a scorer', () => {
  it('scores a match assigned to them', async () => {
    const { scorer, match, staffId, assignMatch } = await createStaffedKnockout();
    await assignMatch({ staffId });
    expect((await playMatch(scorer, match)).status).toBe('done');
  });

  it('scores a match on their court', async () => {
    const { scorer, match, courtId, assignMatch, assignCourt } = await createStaffedKnockout();
    await assignCourt();
    await assignMatch({ courtId });
    expect((await sendRallies(scorer, match, 'A')).status).toBe('live');
  });

  it('cannot score a match on their court that has its own scorer', async () => {
    const { scorer, match, courtId, otherStaffId, assignMatch, assignCourt } =
      await createStaffedKnockout();
    await assignCourt();
    await assignMatch({ courtId, staffId: otherStaffId });
    await expect(sendRallies(scorer, match, 'A')).rejects.toThrow('403');
  });

  it('cannot open an unassigned match', async () => {
    const { scorer, match } = await createStaffedKnockout();
    await expect(getScoresheet(scorer, match)).rejects.toThrow('403');
  });
});

describe('GET /me/scoresheets', () => {
  it('gives a scorer their matches with names and log', async () => {
    const { scorer, match, staffId, courtId, assignMatch } = await createStaffedKnockout();
    await assignMatch({ staffId, courtId });
    await sendRallies(scorer, match, 'B');
    expect((await listScoresheets(scorer)).items).toMatchObject([
      {
        courtName: 'Court 1',
        roundName: 'Quarterfinal',
        playerNames: { A: ['Player 1'], B: ['Player 8'] },
        events: [{ type: 'rally', side: 'B' }],
        isScoredElsewhere: false,
      },
    ]);
  });

  it('gives the organiser every playable match, those in progress first', async () => {
    const { organiser, matches } = await createStaffedKnockout();
    await playMatch(organiser, matches[0]!);
    await sendRallies(organiser, matches[3]!, 'A');
    const expectedIds = [3, 1, 2].map((index) => matches[index]!.id);
    expect(getMatchIds(await listScoresheets(organiser))).toEqual(expectedIds);
  });

  it('pages', async () => {
    const { organiser, matches } = await createStaffedKnockout();
    const { nextCursor } = await listScoresheets(organiser, '&limit=3');
    const lastPage = await listScoresheets(organiser, `&limit=3&cursor=${nextCursor}`);
    expect(getMatchIds(lastPage)).toEqual([matches[3]!.id]);
  });

  it("hides a private player's name from a scorer", async () => {
    const [organiser, scorer] = [await createUser(server), await createUser(server)];
    const player = await createUser(server, { visibility: 'private' });
    const { tournament, matches } = await createKnockout(organiser, [[player], ['Lata']]);
    const staffPath = `/tournaments/${tournament.id}/staff`;
    await organiser.post(staffPath, { username: scorer.username });
    const { body: staff } = await organiser.get<{ id: string }[]>(staffPath);
    await organiser.patch(`/matches/${matches[0]!.id}/assignment`, { staffId: staff[0]!.id });
    expect((await getScoresheet(scorer, matches[0]!)).playerNames.A).toEqual(['Hidden player #1']);
  });
});

describe('a walkover', () => {
  it('takes no rallies', async () => {
    const organiser = await createUser(server);
    const { categoryId, matches } = await createDrawnTournament(organiser, 3);
    const match = matches.find(({ round }) => round === 'groups')!;
    await editDraw(organiser, categoryId, { type: 'markNoShow', entryId: match.entryA! });
    await expect(sendRallies(organiser, match, 'A')).rejects.toThrow('walkover');
  });
});
