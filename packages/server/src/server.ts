import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context } from './context';
import { createPool } from './database/pool';
import { startLiveHub } from './modules/live/live.hub';
import { liveEventSources } from './routes';
import { createPasscodeHasher } from './services/passcode-hasher';

export interface ServerOptions extends Omit<Context, 'db' | 'passcodeHasher'> {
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

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, port, host, ...dependencies } = options;
  const pool = createPool(databaseUrl, dependencies.logger);
  const passcodeHasher = createPasscodeHasher(dependencies.settings.passcodeCost);
  const context: Context = { ...dependencies, db: pool, passcodeHasher };

  const httpServer = createServer(createApp(context));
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
      await Promise.all([once(httpServer.close(), 'close'), liveHub.stop()]);
      await Promise.all([pool.end(), passcodeHasher.close()]);
    },
  };
}
