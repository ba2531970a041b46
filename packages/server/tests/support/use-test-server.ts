import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase } from './database';
import {
  startTestServer,
  TEST_START_TIME,
  type TestServer,
  type TestServerOverrides,
} from './test-server';

/** Gives a test file its own database and server. Await it at the top level of the file. */
export async function useTestServer(overrides?: TestServerOverrides): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const server = await startTestServer(database.url, overrides);
  beforeEach(() => server.clock.set(TEST_START_TIME));
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
