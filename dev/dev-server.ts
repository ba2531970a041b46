import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { systemClock, type Context } from '../packages/server/src/context';
import { startServer } from '../packages/server/src/server';
import { createGoogleVerifier } from '../packages/server/src/services/google-verifier';
import { createLogger } from '../packages/server/src/services/logger';
import type { Mail } from '../packages/server/src/services/mailer';
import { createInbox } from './stand-ins/inbox';
import { createMapTileRouter } from './stand-ins/map-tiles';
import { createOpenIdProvider } from './stand-ins/openid-provider';

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  /** The name or address by which the app reaches this machine. */
  publicHost: string;
  /** The interface to listen on; all of them by default. */
  listenHost?: string;
  corsOrigins?: string[];
  webDirectory?: string;
  onMail?: (mail: Mail) => void;
}

export interface DevServer {
  url: string;
  inboxUrl: string;
  mails: Mail[];
  context: Context;
  stop(): Promise<void>;
}

/** Starts the real server with local stand-ins for SMTP, Google and Mapbox. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, publicHost, listenHost } = options;
  const standInApp = express();
  const standInServer = standInApp.listen({ port: 0, host: listenHost });
  await once(standInServer, 'listening');
  const standInUrl = `http://${publicHost}:${(standInServer.address() as AddressInfo).port}`;

  const inbox = createInbox(options.onMail ?? (() => undefined));
  const google = await createOpenIdProvider(`${standInUrl}/google`);
  standInApp.use('/inbox', inbox.router);
  standInApp.use('/google', google.router);
  standInApp.use('/tiles', createMapTileRouter());

  const server = await startServer({
    databaseUrl,
    port,
    host: listenHost,
    clock: systemClock,
    logger: createLogger('info'),
    mailer: inbox.mailer,
    googleVerifier: createGoogleVerifier(google.provider),
    settings: {
      publicUrl: `http://${publicHost}:${port}`,
      corsOrigins: options.corsOrigins ?? [],
      trustedProxyCount: 0,
      maxRequestsPerMinute: Number.MAX_SAFE_INTEGER,
      maxLiveSockets: Number.MAX_SAFE_INTEGER,
      webDirectory: options.webDirectory ?? null,
      passcodeCost: 8,
      google: google.settings,
      mapTileUrl: `${standInUrl}/tiles/{z}/{x}/{y}`,
      operatorName: 'Example Sports Pvt Ltd',
      contactEmail: 'help@shuttleadda.example',
    },
  });
  const url = `http://${publicHost}:${server.port}`;
  // With port 0, the address is known only now.
  server.context.settings.publicUrl = url;

  return {
    url,
    inboxUrl: `${standInUrl}/inbox`,
    mails: inbox.mails,
    context: server.context,
    async stop() {
      standInServer.close().closeAllConnections();
      await server.stop();
    },
  };
}
