import { expect, it } from 'vitest';
import { startScheduler } from '../src/jobs/scheduler';
import { useTestServer } from './support/use-test-server';

const server = await useTestServer();

it('starts several schedulers at once on a new database', async () => {
  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => startScheduler(server.context, server.databaseUrl)),
  );
  await Promise.all(results.map((result) => result.value?.stop()));
  expect(results.map(({ status }) => status)).toEqual(Array(4).fill('fulfilled'));
});
