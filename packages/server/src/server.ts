import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context } from './context';
import { createPool } from './database/pool';
import { startLiveHub } from './modules/live/live.hub';
import { liveEventSources } from './routes';
import { createPasscodeHasher } from './services/passcode-hasher';

export interface ServerOptions extends Omit<Context, 'db' | 'rateLimitDb' | 'passcodeHasher'> {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  /** Defaults to every interface. */
  host?: string;
}

export interface RunningServer {
  port: number;
  context: Context;
  /** Closes the sockets, waits for the requests in progress, then releases the database. */
  stop(): Promise<void>;
}

// Lets the system notice a phone that vanished without closing its socket.
const TCP_KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelay: 60_000 };
const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 20_000;
const RATE_LIMIT_CONNECTION_COUNT = 2;

async function drainRequests(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, port, host, ...dependencies } = options;
  const pool = createPool(databaseUrl, dependencies.logger);
  const rateLimitPool = createPool(databaseUrl, dependencies.logger, RATE_LIMIT_CONNECTION_COUNT);
  const passcodeHasher = createPasscodeHasher(dependencies.settings.passcodeCost);
  const context: Context = {
    ...dependencies,
    db: pool,
    rateLimitDb: rateLimitPool,
    passcodeHasher,
  };

  const httpServer = createServer(TCP_KEEP_ALIVE, createApp(context));
  const liveHub = await startLiveHub({
    context,
    databaseUrl,
    httpServer,
    sources: liveEventSources,
  });
  await once(httpServer.listen(port, host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      await Promise.all([drainRequests(httpServer), liveHub.stop()]);
      await Promise.all([pool.end(), rateLimitPool.end(), passcodeHasher.close()]);
    },
  };
}
