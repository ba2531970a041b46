import { describe, expect, it } from 'vitest';
import type { Game } from '../src/modules/games/games.schemas';
import { eraseUserGames, previewGamesErasure } from '../src/modules/games/games-erasure.service';
import { createGame, joinGame } from './support/games';
import { listInboxTexts } from './support/inbox-texts';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const host = await createUser(server);
const player = await createUser(server);
const getGame = async (id: string) => (await server.guest.get<Game>(`/games/${id}`)).body;

describe('POST /games/:id/join', () => {
  it('refuses a guest', async () => {
    const { id } = await createGame(host);
    expect((await server.guest.post(`/games/${id}/join`)).status).toBe(401);
  });

  it('answers 404 for an unknown game', async () => {
    expect((await player.post(`/games/${crypto.randomUUID()}/join`)).status).toBe(404);
  });

  it('makes the game full with the last slot', async () => {
    const { id } = await createGame(host, { slots: 2 });
    const { body } = await player.post(`/games/${id}/join`);
    expect(body).toMatchObject({ status: 'full', viewerRole: 'player' });
  });

  it('gives the last slot to one of 20 concurrent players', async () => {
    const { id } = await createGame(host, { slots: 2 });
    const rivals = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
    const responses = await Promise.all(rivals.map((rival) => rival.post(`/games/${id}/join`)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect((await getGame(id)).players).toHaveLength(2);
  });

  it('takes one slot for concurrent requests of one player', async () => {
    const { id } = await createGame(host, { slots: 2 });
    const responses = await Promise.all([1, 2, 3].map(() => player.post(`/games/${id}/join`)));
    expect(responses.map(({ body }) => body.playerCount)).toEqual([2, 2, 2]);
  });

  it('notifies the host', async () => {
    const { id } = await createGame(host);
    await joinGame(id, player);
    expect(await listInboxTexts(host, id)).toEqual([
      'A player joined your game: Mon 11 Jan, 10:00 – 11:30 am at Colony Community Hall. 2 places left.',
    ]);
  });

  it('refuses a game at its start time', async () => {
    const { id, startsAt } = await createGame(host);
    server.clock.set(new Date(startsAt));
    expect((await player.post(`/games/${id}/join`)).body.code).toBe('game_started');
  });

  it('refuses a cancelled game', async () => {
    const { id } = await createGame(host);
    await host.post(`/games/${id}/cancel`);
    expect((await player.post(`/games/${id}/join`)).body.code).toBe('game_cancelled');
  });
});

describe('POST /games/:id/leave', () => {
  it('reopens a full game', async () => {
    const { id } = await createGame(host, { slots: 2 });
    await joinGame(id, player);
    const { body } = await player.post(`/games/${id}/leave`);
    expect(body).toMatchObject({ status: 'open', playerCount: 1, viewerRole: 'viewer' });
  });

  it('changes nothing for a user who has not joined', async () => {
    const { id } = await createGame(host);
    expect((await player.post(`/games/${id}/leave`)).body.playerCount).toBe(1);
  });

  it('refuses the host', async () => {
    const { id } = await createGame(host);
    expect((await host.post(`/games/${id}/leave`)).body.code).toBe('host_cannot_leave');
  });
});

describe('GET /games/:id', () => {
  it('hides a private player from a guest', async () => {
    const { id } = await createGame(host);
    await joinGame(id, await createUser(server, { visibility: 'private' }));
    expect((await getGame(id)).players[1]).toMatchObject({ name: 'Hidden player', id: null });
  });

  it('gives no position for a typed venue', async () => {
    expect((await createGame(host)).position).toBeNull();
  });
});

describe('erasing the games of a user', () => {
  async function createUserWithGames() {
    const user = await createUser(server);
    const hosted = await createGame(user, { notes: 'Call 98480 22338' });
    const joined = await createGame(host);
    await joinGame(joined.id, user);
    return { user, hosted, joined };
  }

  it('previews the hosted and joined counts', async () => {
    const { user } = await createUserWithGames();
    expect(await previewGamesErasure(server.context, user.id)).toEqual({
      hostedGameCount: 1,
      joinedGameCount: 1,
    });
  });

  it('cancels hosted games and clears their notes', async () => {
    const { user, hosted } = await createUserWithGames();
    await eraseUserGames(server.context, user.id);
    expect(await getGame(hosted.id)).toMatchObject({ status: 'cancelled', notes: '' });
  });

  it('frees the slot in joined games', async () => {
    const { user, joined } = await createUserWithGames();
    await eraseUserGames(server.context, user.id);
    expect((await getGame(joined.id)).playerCount).toBe(1);
  });

  it('keeps the players of past games', async () => {
    const { user, joined } = await createUserWithGames();
    server.clock.set(new Date(joined.startsAt));
    await eraseUserGames(server.context, user.id);
    expect(await getGame(joined.id)).toMatchObject({ status: 'done', playerCount: 2 });
  });
});
