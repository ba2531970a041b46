import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import type { CategoryPodium } from '../src/modules/draws/draws.schemas';
import type { Match } from '../src/modules/matches/matches.schemas';
import type { Award } from '../src/modules/rankings/awards.schemas';
import {
  createDrawnTournament,
  createUncheckedEntries,
  editDraw,
  generateDraw,
  getDraw,
  listMatches,
  sendDrawEdit,
} from './support/draws';
import { connectViewer } from './support/live-viewer';
import { awardPlacings } from './support/rankings';
import { confirmMatch, playMatch, sendEvents, sendRallies } from './support/scoring';
import { playBySeed } from './support/seeded-play';
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

const KNOCKOUT = { format: 'knockout' } as const;
const listRound = (matches: Match[], round: string) =>
  matches.filter((match) => match.round === round);

describe('results', () => {
  it('sends the filled knockout match to viewers when the pools are complete', async () => {
    const drawn = await createDrawnTournament(organiser, 3);
    const viewer = await connectViewer(server, drawn.tournament.id);
    await playBySeed(organiser, drawn, ['groups']);
    expect(
      await viewer.waitForRecord('match.updated', ({ round }) => round === 'final'),
    ).toMatchObject({
      entryA: drawn.entryIds[0],
      entryB: drawn.entryIds[1],
    });
  });

  it('sends the podium to viewers after the final', async () => {
    const drawn = await createDrawnTournament(organiser, 4, KNOCKOUT);
    const viewer = await connectViewer(server, drawn.tournament.id);
    await playBySeed(organiser, drawn);
    const [first, second, third, fourth] = drawn.entryIds;
    expect(
      await viewer.waitForRecord<CategoryPodium>('podium.updated', ({ isComplete }) => isComplete),
    ).toMatchObject({
      championEntryId: first,
      runnerUpEntryIds: [second],
      thirdEntryIds: [fourth, third],
    });
  });

  it('leaves a played match untouched when a pool is added', async () => {
    const drawn = await createDrawnTournament(organiser, 6, { poolSize: 3 });
    await playBySeed(organiser, drawn, ['groups']);
    const semifinal = await playMatch(organiser, listRound(drawn.matches, 'semifinal')[0]!);
    const entryIds = await createUncheckedEntries(organiser, drawn.categoryId, [
      'Late One',
      'Late Two',
    ]);
    await editDraw(organiser, drawn.categoryId, { type: 'addPool', entryIds });
    const matches = await listMatches(organiser, drawn.tournament.id);
    expect(matches).toContainEqual(semifinal);
    expect(listRound(matches, 'quarterfinal')).toHaveLength(2);
  });

  it('refuses to move an entry whose match is live', async () => {
    const { categoryId, matches } = await createDrawnTournament(organiser, 8);
    const match = await sendRallies(organiser, listRound(matches, 'groups')[0]!, 'A');
    const { body } = await sendDrawEdit(organiser, categoryId, {
      type: 'addPool',
      entryIds: [match.entryA!],
    });
    expect(body).toMatchObject({ code: 'draw_entry_has_played' });
  });
});

describe('a retirement in a pool', () => {
  async function createRetirement() {
    const drawn = await createDrawnTournament(organiser, 4);
    const match = listRound(drawn.matches, 'groups')[0]!;
    await sendEvents(organiser, match, [
      { type: 'rally', side: 'A' },
      { type: 'retire', side: 'A' },
    ]);
    await confirmMatch(organiser, match);
    return { ...drawn, retiredEntryId: match.entryA! };
  }

  async function countWalkovers(tournamentId: string) {
    return (await listMatches(organiser, tournamentId)).filter(
      ({ status }) => status === 'walkover',
    ).length;
  }

  it("turns the entry's later matches into walkovers", async () => {
    const { tournament, categoryId, retiredEntryId } = await createRetirement();
    expect((await getDraw(organiser, categoryId)).retiredEntryIds).toEqual([retiredEntryId]);
    expect(await countWalkovers(tournament.id)).toBe(2);
  });

  it('stays waived after further results once the organiser keeps the entry in', async () => {
    const { tournament, categoryId, matches, retiredEntryId } = await createRetirement();
    await editDraw(organiser, categoryId, { type: 'reinstate', entryId: retiredEntryId });
    await playMatch(organiser, listRound(matches, 'groups')[1]!);
    expect(await countWalkovers(tournament.id)).toBe(0);
  });
});

describe('seeding', () => {
  it("ranks entries by their points at the category's level", async () => {
    const [champion, finalist] = [await createUser(server), await createUser(server)];
    await awardPlacings(server, organiser, [
      ['champion', champion],
      ['final', finalist],
    ]);
    const categoryId = (await createTournament(organiser)).categories[0]!.id;
    const entryIds = [];
    for (const player of ['Unranked', finalist, champion])
      entryIds.push(await createDeskEntry(organiser, categoryId, player));
    expect((await generateDraw(organiser, categoryId)).pools[0]!.entryIds).toEqual(
      entryIds.reverse(),
    );
  });
});

describe('finishing', () => {
  it('is refused while a match has no result', async () => {
    const { tournament } = await createDrawnTournament(organiser, 3);
    expect((await organiser.post(`/tournaments/${tournament.id}/finish`)).body).toEqual({
      code: 'matches_unresolved',
      message: 'Every match needs a result first: 4 matches to go.',
    });
  });

  it('is refused without a draw', async () => {
    const { id } = await createTournament(organiser);
    expect((await organiser.post(`/tournaments/${id}/finish`)).body.code).toBe(
      'tournament_not_drawn',
    );
  });

  it('is refused for another user', async () => {
    const { id } = await createTournament(organiser);
    expect((await (await createUser(server)).post(`/tournaments/${id}/finish`)).status).toBe(403);
  });

  it('awards the points once, however often it is sent', async () => {
    const tournament = await createTournament(organiser);
    const categoryId = tournament.categories[0]!.id;
    const entryIds = [
      await createDeskEntry(organiser, categoryId, organiser),
      await createDeskEntry(organiser, categoryId, 'Rival'),
    ];
    await generateDraw(organiser, categoryId);
    await playBySeed(organiser, { tournament, entryIds });
    const responses = await Promise.all(
      [1, 2].map(() => organiser.post(`/tournaments/${tournament.id}/finish`)),
    );
    const { body } = await organiser.get<Page<Award>>(`/players/${organiser.id}/awards`);
    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(body.items).toMatchObject([{ finish: 'champion', points: 100 }]);
  });

  it('ends draw edits', async () => {
    const drawn = await createDrawnTournament(organiser, 2, KNOCKOUT);
    await playBySeed(organiser, drawn);
    await organiser.post(`/tournaments/${drawn.tournament.id}/finish`);
    expect((await sendDrawEdit(organiser, drawn.categoryId, { type: 'lock' })).body).toMatchObject({
      code: 'tournament_ended',
    });
  });
});
