import type { Clock, Context } from '../../src/context';
import { startServer, type ServerOptions } from '../../src/server';
import { createLogger } from '../../src/services/logger';
import type { Mail } from '../../src/services/mailer';
import { createApiClient, type ApiClient } from './api-client';

/** Sunday 10 January 2027, 10:00 am in India. */
export const TEST_START_TIME = new Date('2027-01-10T04:30:00Z');

/** A running server, as factories need it. */
export interface ServerHandle {
  url: string;
  clock: Clock;
}

export interface TestServer extends ServerHandle {
  databaseUrl: string;
  context: Context;
  guest: ApiClient;
  sentMails: Mail[];
  clock: Clock & { set(instant: Date): void };
  stop(): Promise<void>;
}

export type TestServerOverrides = Partial<
  Pick<ServerOptions, 'mailer' | 'googleVerifier' | 'logger' | 'port'>
> & {
  settings?: Partial<ServerOptions['settings']>;
};

/** Starts the real server on loopback, with a clock that moves only when the test sets it. */
export async function startTestServer(
  databaseUrl: string,
  overrides: TestServerOverrides = {},
): Promise<TestServer> {
  let now = TEST_START_TIME;
  const clock = { now: () => now, set: (instant: Date) => void (now = instant) };
  const sentMails: Mail[] = [];
  const server = await startServer({
    databaseUrl,
    port: 0,
    host: '127.0.0.1',
    clock,
    logger: createLogger('error'),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    googleVerifier: {
      verifyIdToken: () => Promise.reject(new Error('no googleVerifier override was given')),
    },
    ...overrides,
    settings: {
      publicUrl: 'https://shuttleadda.example',
      corsOrigins: [],
      trustedProxyCount: 0,
      maxRequestsPerMinute: Number.MAX_SAFE_INTEGER,
      maxLiveSockets: Number.MAX_SAFE_INTEGER,
      webDirectory: null,
      passcodeCost: 4,
      google: null,
      mapTileUrl: null,
      ...overrides.settings,
    },
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    databaseUrl,
    clock,
    sentMails,
    context: server.context,
    guest: createApiClient(url),
    stop: server.stop,
  };
}
