import { addMinutes } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { buildGameInput, createGame, joinGame } from './support/games';
import { listInboxTexts } from './support/inbox-texts';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const host = await createUser(server);
const player = await createUser(server);
const buildInput = (overrides = {}) => buildGameInput(server.clock.now(), overrides);

describe('POST /games', () => {
  it('refuses a guest', async () => {
    expect((await server.guest.post('/games', buildInput())).status).toBe(401);
  });

  it('puts the host in the first slot', async () => {
    expect(await createGame(host)).toMatchObject({
      status: 'open',
      playerCount: 1,
      viewerRole: 'host',
      players: [{ id: host.id }],
    });
  });

  it('creates one game for concurrent requests with one idempotency key', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => host.post('/games', buildInput(), { 'idempotency-key': 'repeat' })),
    );
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it.each([
    ['startsAt', '2027-01-10T04:00:00Z', 'That time has passed. Choose a later one.'],
    ['startsAt', '2028-01-10T04:00:00Z', 'Choose a day within the next 90 days.'],
    ['startsAt', 'tomorrow', 'Choose a day and a time.'],
    ['slots', 1, 'Choose 2 to 24 players.'],
    ['slots', 25, 'Choose 2 to 24 players.'],
    ['durationMin', 0, 'Choose 30 min to 6 hr.'],
    ['costPerPlayerPaise', -1, 'Enter ₹0 or more.'],
    ['level', 'Pro', 'Choose one of the options.'],
  ])('names the problem with %s %s', async (field, value, message) => {
    const { body } = await host.post('/games', buildInput({ [field]: value }));
    expect(body.fields).toEqual({ [field]: message });
  });

  it("refuses another user's typed venue", async () => {
    const { venue } = await createGame(player);
    const input = buildInput({ venue: { kind: 'existing', id: venue.id } });
    expect((await host.post('/games', input)).body.fields).toHaveProperty('venue');
  });
});

describe('PUT /games/:id', () => {
  async function createJoinedGame() {
    const game = await createGame(host);
    await joinGame(game.id, player);
    const update = (overrides = {}) =>
      host.put(
        `/games/${game.id}`,
        buildInput({ venue: { kind: 'existing', id: game.venue.id }, ...overrides }),
      );
    return { id: game.id, update };
  }

  it('refuses a player who is not the host', async () => {
    const { id } = await createJoinedGame();
    expect((await player.put(`/games/${id}`, buildInput())).status).toBe(403);
  });

  it('notifies the players what changed', async () => {
    const { id, update } = await createJoinedGame();
    await update({ costPerPlayerPaise: 15_000 });
    expect(await listInboxTexts(player, id)).toEqual([
      'Your game at Colony Community Hall changed: New cost per player: ₹150.',
    ]);
  });

  it('sends no inbox item when only the slots change', async () => {
    const { id, update } = await createJoinedGame();
    await update({ slots: 6 });
    expect(await listInboxTexts(player, id)).toEqual([]);
  });

  it('makes the game full when the slots drop to the player count', async () => {
    const { update } = await createJoinedGame();
    expect((await update({ slots: 2 })).body.status).toBe('full');
  });

  it('refuses fewer slots than players', async () => {
    const { id, update } = await createJoinedGame();
    await joinGame(id, await createUser(server));
    expect((await update({ slots: 2 })).body.fields).toEqual({
      slots: '3 players have joined, so keep at least that many places.',
    });
  });

  it('refuses a game that has started', async () => {
    const { update } = await createJoinedGame();
    server.clock.set(addMinutes(server.clock.now(), 24 * 60));
    expect((await update()).body.code).toBe('game_started');
  });
});

describe('POST /games/:id/cancel', () => {
  it('refuses a player who is not the host', async () => {
    const { id } = await createGame(host);
    expect((await player.post(`/games/${id}/cancel`)).status).toBe(403);
  });

  it('notifies the players once, however often it is sent', async () => {
    const { id } = await createGame(host);
    await joinGame(id, player);
    await host.post(`/games/${id}/cancel`);
    expect((await host.post(`/games/${id}/cancel`)).body.status).toBe('cancelled');
    expect(await listInboxTexts(player, id)).toEqual([
      'Your game was cancelled: Mon 11 Jan, 10:00 – 11:30 am at Colony Community Hall is off.',
    ]);
  });
});
