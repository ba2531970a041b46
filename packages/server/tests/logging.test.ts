import { Writable } from 'node:stream';
import winston from 'winston';
import { expect, it } from 'vitest';
import { createLogger } from '../src/services/logger';
import { useTestServer } from './support/use-test-server';
import { createUser, TEST_PASSCODE } from './support/users';

const logLines: string[] = [];
const stream = new Writable({
  write(chunk, _encoding, done) {
    logLines.push(String(chunk));
    done();
  },
});
const server = await useTestServer({
  logger: createLogger('info').clear().add(new winston.transports.Stream({ stream })),
});

it('logs failed requests without their token, passcode, email code or coordinates', async () => {
  const user = await createUser(server);
  await server.context.db.query('DROP TABLE games, rate_limits, email_codes CASCADE');
  await user.get('/games?near=17.4483,78.3915');
  await user.post('/auth/password', {
    mode: 'login',
    username: user.username,
    passcode: TEST_PASSCODE,
  });

  await user.post('/auth/email/verify', { email: 'priya@example.com', code: '493817' });

  expect(logLines.map((line) => JSON.parse(line).path)).toEqual([
    '/games',
    '/auth/password',
    '/auth/email/verify',
  ]);
  expect(
    [user.token, TEST_PASSCODE, '493817', '17.44'].filter((secret) =>
      logLines.join().includes(secret),
    ),
  ).toEqual([]);
});
