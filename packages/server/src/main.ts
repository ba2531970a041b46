import { once } from 'node:events';
import { readConfig } from './config';
import { systemClock } from './context';
import { startScheduler } from './jobs/scheduler';
import { getCityList } from './modules/cities/city-list';
import { startServer } from './server';
import { createGoogleVerifier, GOOGLE_PROVIDER } from './services/google-verifier';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mailer';

const { databaseUrl, port, host, smtpUrl, mailFrom, logLevel, settings } = readConfig();
const logger = createLogger(logLevel);
// The first use parses a large file, which must not delay a request.
getCityList();

const server = await startServer({
  databaseUrl,
  port,
  host,
  settings,
  logger,
  clock: systemClock,
  mailer: createSmtpMailer(smtpUrl, mailFrom),
  googleVerifier: createGoogleVerifier(GOOGLE_PROVIDER),
});
const scheduler = await startScheduler(server.context, databaseUrl);
const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('listening', { port: server.port });

await shutdownSignal;
await scheduler.stop();
await server.stop();
logger.info('stopped');
// pg-boss closes its pool without serving the queries that wait for a connection, then polls forever
// for the workers that sent them.
process.exit(0);
