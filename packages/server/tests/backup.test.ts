import { rm } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from './support/api-client';
import { createTemporaryDatabase } from './support/database';
import { createPostgresDirectory, runPostgresProgram } from './support/postgres-cluster';
import { expandIds, READ_REQUESTS } from './support/read-requests';
import { createPrivacyScenario } from './support/privacy-scenario';
import { startTestServer } from './support/test-server';
import { useTestServer } from './support/use-test-server';

const server = await useTestServer();

async function restoreDump(databaseUrl: string) {
  const directory = await createPostgresDirectory();
  const restoredDatabase = await createTemporaryDatabase('template0');
  onTestFinished(() => rm(directory, { recursive: true }));
  onTestFinished(restoredDatabase.drop);
  await runPostgresProgram('pg_dump', [
    '--format=custom',
    `--file=${directory}/backup`,
    databaseUrl,
  ]);
  await runPostgresProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restoredDatabase.url}`,
    `${directory}/backup`,
  ]);
  return restoredDatabase.url;
}

it('answers every read the same after a restore from pg_dump', async () => {
  const { viewers, ids } = await createPrivacyScenario(server);
  const restoredServer = await startTestServer(await restoreDump(server.databaseUrl));
  onTestFinished(restoredServer.stop);
  const paths = READ_REQUESTS.flatMap((request) => expandIds(request, ids));

  async function readAll(serverUrl: string) {
    const clients = [viewers.organiser, viewers.venueOwner].map(({ token }) =>
      createApiClient(serverUrl, token),
    );
    const responses = await Promise.all(
      clients.flatMap((client) => paths.map((path) => client.get(path))),
    );
    return responses.map(({ status, body }) => ({ status, body }));
  }
  expect(await readAll(restoredServer.url)).toEqual(await readAll(server.url));
});
