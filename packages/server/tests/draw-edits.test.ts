import { describe, expect, it } from 'vitest';
import { withdrawDrawnEntry } from '../src/modules/draws/draw-edits.service';
import type { CategoryStandings, DrawPreview } from '../src/modules/draws/draws.schemas';
import type { NamedEntry } from '../src/modules/entries/entry-names.schemas';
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
import { createDeskEntry, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const stranger = await createUser(server);

async function previewEdit(categoryId: string, edit: object) {
  return (await organiser.post<DrawPreview>(`/categories/${categoryId}/draw/preview`, { edit }))
    .body;
}

async function listEntries(tournamentId: string) {
  return (await server.guest.get<NamedEntry[]>(`/tournaments/${tournamentId}/entries`)).body;
}

describe('generating a draw', () => {
  it('stores the pools in serpentine order', async () => {
    const { draw, entryIds } = await createDrawnTournament(organiser, 7);
    expect(draw.pools).toMatchObject([
      { name: 'Pool A', entryIds: [0, 3, 4].map((index) => entryIds[index]) },
      { name: 'Pool B', entryIds: [1, 2, 5, 6].map((index) => entryIds[index]) },
    ]);
  });

  it("gives each match its round's scoring", async () => {
    const { matches } = await createDrawnTournament(organiser, 3, {
      roundScoring: [
        { round: 'groups', bestOf: 1, points: 15 },
        { round: 'final', bestOf: 3, points: 21 },
      ],
    });
    expect(
      matches.map(({ round, scoring }) => `${round} ${scoring.bestOf}×${scoring.points}`).sort(),
    ).toEqual(['final 3×21', 'groups 1×15', 'groups 1×15', 'groups 1×15']);
  });

  it('leaves an incomplete pair out', async () => {
    const { draw } = await createDrawnTournament(organiser, ['A / B', 'C / D'], {
      type: 'doubles',
    });
    await createUncheckedEntries(organiser, draw.categoryId, ['Solo']);
    expect((await generateDraw(organiser, draw.categoryId)).pools[0]!.entryIds).toHaveLength(2);
  });

  it('saves the same random draw that it previewed', async () => {
    const { categoryId } = await createDrawnTournament(organiser, 12);
    const edit = { type: 'generate' as const, seededEntryIds: [] };
    const { pools } = await previewEdit(categoryId, edit);
    expect((await editDraw(organiser, categoryId, edit)).pools).toMatchObject(pools);
  });

  it('draws a new lot each time', async () => {
    const { categoryId } = await createDrawnTournament(organiser, 16, { format: 'knockout' });
    const firstDraw = await generateDraw(organiser, categoryId, []);
    expect((await generateDraw(organiser, categoryId)).slots).not.toEqual(firstDraw.slots);
  });

  it('refuses a category without entries', async () => {
    const { categories } = await createTournament(organiser);
    const { status, body } = await sendDrawEdit(organiser, categories[0]!.id, { type: 'generate' });
    expect([status, body]).toMatchObject([409, { code: 'draw_too_few_entries' }]);
  });
});

describe('editing a draw', () => {
  it('changes nothing on a preview', async () => {
    const { categoryId, entryIds, draw } = await createDrawnTournament(organiser, 8);
    const preview = await previewEdit(categoryId, {
      type: 'moveEntry',
      entryId: entryIds[0],
      poolIndex: 1,
    });
    expect([preview.addedMatches.length, preview.removedMatches.length]).toEqual([4, 3]);
    expect(await getDraw(organiser, categoryId)).toEqual(draw);
  });

  it('keeps the ids of the matches that a move does not affect', async () => {
    const { tournament, categoryId, entryIds, matches } = await createDrawnTournament(organiser, 8);
    await editDraw(organiser, categoryId, {
      type: 'moveEntry',
      entryId: entryIds[0]!,
      poolIndex: 1,
    });
    const keptIds = matches
      .filter(({ entryA, entryB }) => ![entryA, entryB].includes(entryIds[0]!))
      .map(({ id }) => id);
    expect((await listMatches(organiser, tournament.id)).map(({ id }) => id)).toEqual(
      expect.arrayContaining(keptIds),
    );
  });

  it('removes an emptied pool', async () => {
    const { categoryId, entryIds } = await createDrawnTournament(organiser, 4);
    await editDraw(organiser, categoryId, { type: 'addPool', entryIds: entryIds.slice(0, 2) });
    for (const entryId of entryIds.slice(2))
      await editDraw(organiser, categoryId, { type: 'moveEntry', entryId, poolIndex: 1 });
    const { pools } = await editDraw(organiser, categoryId, { type: 'removePool', poolIndex: 0 });
    expect(pools).toMatchObject([{ name: 'Pool B', entryIds }]);
  });

  it('accepts one of several edits on the same version', async () => {
    const { categoryId, draw } = await createDrawnTournament(organiser, 4);
    const input = { version: draw.version, edit: { type: 'addPool', entryIds: [] } };
    const responses = await Promise.all(
      [1, 2, 3].map(() => organiser.put(`/categories/${categoryId}/draw`, input)),
    );
    expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([
      200,
      'draw_stale',
      'draw_stale',
    ]);
  });

  it('refuses a move in a locked draw, with the reason', async () => {
    const { categoryId, entryIds } = await createDrawnTournament(organiser, 8);
    await editDraw(organiser, categoryId, { type: 'lock' });
    const { body } = await sendDrawEdit(organiser, categoryId, {
      type: 'moveEntry',
      entryId: entryIds[0]!,
      poolIndex: 1,
    });
    expect(body).toEqual({ code: 'draw_locked', message: 'The draw is locked. Unlock it first.' });
  });

  it("refuses another category's entry", async () => {
    const { categoryId } = await createDrawnTournament(organiser, 2);
    const { entryIds } = await createDrawnTournament(stranger, 2);
    const { body } = await sendDrawEdit(organiser, categoryId, {
      type: 'withdraw',
      entryId: entryIds[0]!,
    });
    expect(body).toMatchObject({ code: 'draw_unknown_entry' });
  });

  it.each([{ type: 'shuffle' }, { type: 'moveEntry', entryId: 'first', poolIndex: -1 }, null])(
    'rejects the malformed edit %j',
    async (edit) => {
      const { categoryId } = await createDrawnTournament(organiser, 2);
      expect(
        (await organiser.put(`/categories/${categoryId}/draw`, { version: 1, edit })).status,
      ).toBe(400);
    },
  );

  it('sends the changed draw to viewers', async () => {
    const { tournament, categoryId } = await createDrawnTournament(organiser, 4);
    const viewer = await connectViewer(server, tournament.id);
    const draw = await editDraw(organiser, categoryId, { type: 'addPool', entryIds: [] });
    expect(
      await viewer.waitForRecord('draw.updated', ({ version }) => version === draw.version),
    ).toEqual(draw);
  });
});

describe('absences', () => {
  it('recalculates the standings after a no-show', async () => {
    const { tournament, categoryId, entryIds } = await createDrawnTournament(organiser, 3);
    const viewer = await connectViewer(server, tournament.id);
    await editDraw(organiser, categoryId, { type: 'markNoShow', entryId: entryIds[0]! });
    const { pools } = await viewer.waitForRecord<CategoryStandings>(
      'standings.updated',
      ({ version }) => version === 2,
    );
    expect(pools[0]!.rows[2]).toMatchObject({
      entryId: entryIds[0],
      losses: 2,
      pointDifference: -42,
    });
  });

  it('restores the matches when a no-show is cleared', async () => {
    const { tournament, categoryId, entryIds, matches } = await createDrawnTournament(organiser, 3);
    await editDraw(organiser, categoryId, { type: 'markNoShow', entryId: entryIds[0]! });
    await editDraw(organiser, categoryId, { type: 'reinstate', entryId: entryIds[0]! });
    expect(await listMatches(organiser, tournament.id)).toEqual(
      matches.map((match) => ({ ...match, version: expect.any(Number) })),
    );
  });

  it('refuses a no-show for an entry that has checked in', async () => {
    const { categoryId } = await createDrawnTournament(organiser, 2);
    const entryId = await createDeskEntry(organiser, categoryId, 'Present Player');
    const { body } = await sendDrawEdit(organiser, categoryId, { type: 'markNoShow', entryId });
    expect(body).toMatchObject({ code: 'draw_entry_checked_in' });
  });

  it('keeps a withdrawn entry listed, and gives its opponent a walkover', async () => {
    const { tournament, entryIds } = await createDrawnTournament(organiser, 2, {
      format: 'knockout',
    });
    await withdrawDrawnEntry(server.context, entryIds[0]!, stranger.id);
    expect(await listEntries(tournament.id)).toMatchObject([
      { isWithdrawn: true },
      { isWithdrawn: false },
    ]);
    expect(await listMatches(organiser, tournament.id)).toMatchObject([
      { status: 'walkover', winner: entryIds[1] },
    ]);
  });
});
