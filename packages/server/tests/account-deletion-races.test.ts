import { expect, it } from 'vitest';
import { buildGameInput } from './support/games';
import { lockTournamentRow } from './support/row-lock';
import { createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();

it('refuses a game that its host creates during the deletion of their account', async () => {
  const user = await createUser(server);
  const lock = await lockTournamentRow(server.databaseUrl, (await createTournament(user)).id);
  const deletion = user.delete('/me');
  await lock.waitForBlockedSessions(1);
  const creation = user.post('/games', buildGameInput(server.clock.now()));
  await lock.waitForBlockedSessions(2);
  await lock.release();
  expect([(await deletion).status, (await creation).status]).toEqual([204, 401]);
});
