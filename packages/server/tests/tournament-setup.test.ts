import { describe, expect, it } from 'vitest';
import {
  buildCategoryInput,
  buildTournamentInput,
  createDeskEntry,
  createDraftTournament,
  createTournament,
} from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const stranger = await createUser(server);
const buildInput = (overrides = {}) => buildTournamentInput(server.clock.now(), overrides);

describe('POST /tournaments', () => {
  it('refuses a guest', async () => {
    expect((await server.guest.post('/tournaments', buildInput())).status).toBe(401);
  });

  it('creates a draft that only its organiser can open', async () => {
    const { id } = await createDraftTournament(organiser);
    const responses = await Promise.all(
      [organiser, stranger, server.guest].map((client) => client.get(`/tournaments/${id}`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  it('creates one tournament for concurrent requests with one idempotency key', async () => {
    const sendRequest = () =>
      organiser.post('/tournaments', buildInput(), { 'idempotency-key': 'wizard-1' });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second.body.id).toBe(first.body.id);
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ name: 'Cup\u0000' }, 'name'],
    [{ upiId: 'not a upi id' }, 'upiId'],
    [{ endDate: '2027-01-09' }, 'endDate'],
    [{ startDate: '2026-12-01', endDate: '2026-12-02' }, 'endDate'],
    [{ categories: [buildCategoryInput({ cap: 1 })] }, 'categories.0.cap'],
    [{ categories: [buildCategoryInput(), buildCategoryInput()] }, 'categories.1.name'],
  ])('refuses %j under the field %s', async (overrides, fieldPath) => {
    const { status, body } = await organiser.post('/tournaments', buildInput(overrides));
    expect([status, Object.keys(body.fields)]).toEqual([400, [fieldPath]]);
  });
});

describe('PUT /tournaments/:id', () => {
  it("refuses another user's tournament", async () => {
    const { id } = await createTournament(organiser);
    expect((await stranger.put(`/tournaments/${id}`, buildInput())).status).toBe(403);
  });

  it("keeps a category's id when it is renamed", async () => {
    const { id, categories } = await createTournament(organiser);
    const renamedCategory = { ...categories[0], name: 'Elite Singles' };
    const { body } = await organiser.put(
      `/tournaments/${id}`,
      buildInput({ categories: [renamedCategory] }),
    );
    expect(body.categories).toEqual([renamedCategory]);
  });

  it('refuses to remove a category that has entries', async () => {
    const { id, categories } = await createTournament(organiser);
    await createDeskEntry(organiser, categories[0].id, 'Dev C');
    const { body } = await organiser.put(`/tournaments/${id}`, buildInput());
    expect(body.fields).toEqual({
      categories: 'Open Singles has entries, so it cannot be removed.',
    });
  });

  it("refuses the id of another tournament's category", async () => {
    const { categories } = await createTournament(stranger);
    const { id } = await createTournament(organiser);
    expect((await organiser.put(`/tournaments/${id}`, buildInput({ categories }))).status).toBe(
      400,
    );
  });
});

describe('tournament status', () => {
  it('needs a UPI ID to publish a category with a fee', async () => {
    const { id } = await createDraftTournament(organiser, { upiId: null });
    const { body } = await organiser.put(`/tournaments/${id}/status`, { status: 'open' });
    expect(Object.keys(body.fields)).toEqual(['upiId']);
  });

  it('refuses edits after cancellation', async () => {
    const { id } = await createTournament(organiser);
    await organiser.post(`/tournaments/${id}/cancel`);
    expect((await organiser.put(`/tournaments/${id}`, buildInput())).body.code).toBe(
      'tournament_ended',
    );
  });

  it('deletes a draft', async () => {
    const { id } = await createDraftTournament(organiser);
    await organiser.delete(`/tournaments/${id}`);
    expect((await organiser.get(`/tournaments/${id}`)).status).toBe(404);
  });

  it('does not publish a draft whose entries are being closed', async () => {
    const { id } = await createDraftTournament(organiser);
    await organiser.put(`/tournaments/${id}/status`, { status: 'closed' });
    expect((await server.guest.get(`/tournaments/${id}`)).status).toBe(404);
  });

  it('refuses to publish a draft whose dates have passed', async () => {
    const { id } = await createDraftTournament(organiser);
    server.clock.set(new Date('2027-02-01T04:30:00Z'));
    const { body } = await organiser.put(`/tournaments/${id}/status`, { status: 'open' });
    expect(body.fields).toEqual({ endDate: 'Choose today or a later date.' });
  });
});
