import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import type { HistoryItem } from '../src/modules/draws/history.schemas';
import { createDrawnTournament, editDraw } from './support/draws';
import { createDraftTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server, { name: 'Meera Rao' });
const stranger = await createUser(server);

describe('history', () => {
  it('says who changed what, newest first and in pages', async () => {
    const { categoryId, entryIds } = await createDrawnTournament(organiser, 8);
    await editDraw(organiser, categoryId, {
      type: 'moveEntry',
      entryId: entryIds[0]!,
      poolIndex: 1,
    });
    const path = `/categories/${categoryId}/history?limit=1`;
    const { body: firstPage } = await organiser.get<Page<HistoryItem>>(path);
    const { body: secondPage } = await organiser.get<Page<HistoryItem>>(
      `${path}&cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      {
        summary: 'Moved from Pool A to Pool B',
        entryNames: ['Entrant 1'],
        actor: { name: 'Meera Rao' },
      },
      { summary: 'Drew 8 entries with seeds' },
    ]);
  });
});

describe('access', () => {
  it.each([
    ['put', 'draw', { version: 1, edit: { type: 'lock' } }],
    ['post', 'draw/preview', { edit: { type: 'lock' } }],
    ['get', 'history', undefined],
  ] as const)('allows only the organiser to %s %s', async (method, resource, body) => {
    const { categoryId } = await createDrawnTournament(organiser, 2);
    const responses = await Promise.all(
      [server.guest, stranger].map((client) =>
        client[method](`/categories/${categoryId}/${resource}`, body),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([401, 403]);
  });

  it.each(['draw', 'standings', 'podium'])("hides a draft's %s", async (resource) => {
    const { categories } = await createDraftTournament(organiser);
    expect((await stranger.get(`/categories/${categories[0]!.id}/${resource}`)).status).toBe(404);
  });
});
