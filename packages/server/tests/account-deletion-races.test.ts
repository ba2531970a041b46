import { expect, it } from 'vitest';
import { buildGameInput, createGame } from './support/games';
import { lockTournamentRow } from './support/row-lock';
import { createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

/** Sends a write while the user's deletion is in progress, and returns both statuses. */
async function writeDuringDeletion(path: string, body?: object) {
  const user = await createUser(server);
  const lock = await lockTournamentRow(server.databaseUrl, (await createTournament(user)).id);
  const deletion = user.delete('/me');
  await lock.waitForBlockedSessions(1);
  const write = user.post(path, body);
  await lock.waitForBlockedSessions(2);
  await lock.release();
  return [(await deletion).status, (await write).status];
}

it('refuses a game that its host creates during the deletion of their account', async () => {
  expect(await writeDuringDeletion('/games', buildGameInput(server.clock.now()))).toEqual([
    204, 401,
  ]);
});

it('refuses a player who joins a game during the deletion of their account', async () => {
  const game = await createGame(await createUser(server));
  expect(await writeDuringDeletion(`/games/${game.id}/join`)).toEqual([204, 401]);
});
