import { describe, expect, it } from 'vitest';
import { createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);
const scorer = await createUser(server, { visibility: 'private' });

async function createTournamentWithScorer() {
  const path = `/tournaments/${(await createTournament(organiser)).id}`;
  await organiser.post(`${path}/staff`, { username: scorer.username });
  return path;
}

describe('tournament staff', () => {
  it('gives an added user the scorer role', async () => {
    expect((await scorer.get(await createTournamentWithScorer())).body.viewerRole).toBe('scorer');
  });

  it('adds a scorer once when the request is repeated', async () => {
    const path = await createTournamentWithScorer();
    await organiser.post(`${path}/staff`, { username: scorer.username });
    expect((await organiser.get(`${path}/staff`)).body).toHaveLength(1);
  });

  it("reveals nothing of a private scorer's profile", async () => {
    const { body } = await organiser.get(`${await createTournamentWithScorer()}/staff`);
    expect(body[0].player).toMatchObject({ kind: 'hidden', id: null, username: null });
  });

  it('reports an unknown username under its field', async () => {
    const { body } = await organiser.post(`${await createTournamentWithScorer()}/staff`, {
      username: 'nobody',
    });
    expect(body.fields).toEqual({ username: 'No one has the username nobody.' });
  });

  it('ends the role when the scorer is removed', async () => {
    const path = await createTournamentWithScorer();
    await organiser.delete(`${path}/staff/${(await scorer.get(path)).body.viewerStaffId}`);
    expect((await scorer.get(path)).body.viewerRole).toBe('viewer');
  });

  it('throttles an organiser after 100 additions in an hour', async () => {
    const busyOrganiser = await createUser(server);
    const { id } = await createTournament(busyOrganiser);
    const addScorer = () =>
      busyOrganiser.post(`/tournaments/${id}/staff`, { username: scorer.username });
    await Promise.all(Array.from({ length: 100 }, addScorer));
    expect((await addScorer()).status).toBe(429);
  });
});
