import { describe, expect, it } from 'vitest';
import type { Page } from '../src/http/pagination';
import type { Entry } from '../src/modules/entries/entries.schemas';
import { createEntry, createSubmittedEntry, getEntry } from './support/entries';
import { createEntryFixture } from './support/entry-fixture';
import {
  buildCategoryInput,
  buildTournamentInput,
  createDeskEntry,
  createTournament,
} from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

describe('POST /entries', () => {
  it('refuses a guest', async () => {
    const { singlesId } = await createEntryFixture(server);
    expect((await server.guest.post('/entries', { categoryId: singlesId })).status).toBe(401);
  });

  it('creates a pending entry with the fee and the UPI ID to pay', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    expect(await createEntry(player, singlesId)).toMatchObject({
      status: 'pending',
      number: 1,
      feePaise: 30_000,
      upiId: 'smashclub@examplebank',
    });
  });

  it('starts a free entry as submitted', async () => {
    const { player, singlesId } = await createEntryFixture(server, { feePaise: 0 });
    expect(await createEntry(player, singlesId)).toMatchObject({
      status: 'submitted',
      upiId: null,
    });
  });

  it('returns the first entry for a repeated idempotency key', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const sendRequest = () =>
      player.post('/entries', { categoryId: singlesId }, { 'idempotency-key': 'flow-1' });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect([second.status, second.body.id]).toEqual([201, first.body.id]);
  });

  it('accepts one of several concurrent entries by one player', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => player.post('/entries', { categoryId: singlesId })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('refuses a full category', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server, { cap: 2 });
    await createDeskEntry(organiser, singlesId, 'Dev');
    await createDeskEntry(organiser, singlesId, 'Omkar');
    expect((await player.post('/entries', { categoryId: singlesId })).body.code).toBe(
      'category_full',
    );
  });

  it('refuses app entries but not desk entries once entries are closed', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await organiser.put(`/tournaments/${tournament.id}/status`, { status: 'closed' });
    expect((await player.post('/entries', { categoryId: singlesId })).body.code).toBe(
      'entries_closed',
    );
    await expect(createDeskEntry(organiser, singlesId, 'Dev')).resolves.toBeTypeOf('string');
  });

  it('refuses a tournament whose last day has passed', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    server.clock.set(new Date('2027-01-12T04:30:00Z'));
    expect((await player.post('/entries', { categoryId: singlesId })).body.code).toBe(
      'entries_closed',
    );
  });

  it('keeps the fee that was charged when the category fee changes', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    const categories = [buildCategoryInput({ id: singlesId, feePaise: 50_000 })];
    await organiser.put(
      `/tournaments/${tournament.id}`,
      buildTournamentInput(server.clock.now(), { categories }),
    );
    expect(await getEntry(player, id)).toMatchObject({
      feePaise: 30_000,
      category: { feePaise: 50_000 },
    });
  });
});

describe('GET /entries/:id', () => {
  it('is 404 for a user who is neither on the entry nor its organiser', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    expect((await (await createUser(server)).get(`/entries/${id}`)).status).toBe(404);
  });

  it('offers no payment once the category has filled', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server, { cap: 2 });
    const { id } = await createEntry(player, singlesId);
    await createDeskEntry(organiser, singlesId, 'Dev');
    await createDeskEntry(organiser, singlesId, 'Omkar');
    expect((await getEntry(player, id)).upiId).toBeNull();
  });
});

describe('POST /entries/:id/withdraw', () => {
  it('lets the player enter again under a new number', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createSubmittedEntry(player, singlesId);
    await player.post(`/entries/${id}/withdraw`);
    expect((await createEntry(player, singlesId)).number).toBe(2);
  });

  it('has no effect when repeated', async () => {
    const { player, singlesId } = await createEntryFixture(server);
    const { id } = await createEntry(player, singlesId);
    await player.post(`/entries/${id}/withdraw`);
    expect((await player.post(`/entries/${id}/withdraw`)).status).toBe(204);
  });

  it('refuses the partner', async () => {
    const { player, doublesId } = await createEntryFixture(server);
    const partner = await createUser(server);
    const { id } = await createEntry(player, doublesId, partner);
    expect((await partner.post(`/entries/${id}/withdraw`)).status).toBe(403);
  });
});

describe('GET /me/entries', () => {
  it('pages upcoming entries by start date', async () => {
    const { organiser, player, singlesId } = await createEntryFixture(server);
    const laterTournament = await createTournament(organiser, { startDate: '2027-02-01' });
    const later = await createEntry(player, laterTournament.categories[0]!.id);
    const sooner = await createEntry(player, singlesId);
    const first = await player.get<Page<Entry>>('/me/entries?limit=1');
    const second = await player.get<Page<Entry>>(
      `/me/entries?limit=1&cursor=${first.body.nextCursor}`,
    );
    expect([...first.body.items, ...second.body.items].map(({ id }) => id)).toEqual([
      sooner.id,
      later.id,
    ]);
  });

  it('lists a withdrawn entry as past', async () => {
    const { player, singlesId, doublesId } = await createEntryFixture(server);
    await createEntry(player, doublesId);
    const { id } = await createEntry(player, singlesId);
    await player.post(`/entries/${id}/withdraw`);
    expect((await player.get('/me/entries?period=past')).body.items).toMatchObject([{ id }]);
  });

  it('filters by tournament', async () => {
    const { organiser, player, tournament, singlesId } = await createEntryFixture(server);
    await createEntry(player, (await createTournament(organiser)).categories[0]!.id);
    const { id } = await createEntry(player, singlesId);
    expect(
      (await player.get(`/me/entries?tournamentId=${tournament.id}`)).body.items,
    ).toMatchObject([{ id }]);
  });
});
