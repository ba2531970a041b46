import { startScheduler } from '../packages/server/src/jobs/scheduler';
import { runMigrations } from '../packages/server/src/migrations';
import { createDatabaseIfMissing } from './database';
import { startDevServer } from './dev-server';
import { seedEmptyDatabase } from './seed';
import { DATABASE_URL, EXPO_PORT, LAN_ADDRESS, SERVER_PORT } from './settings';

await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use PostgreSQL (${error.message || error.code}); start it and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/shuttle_adda`,
  );
  process.exit(1);
});
await runMigrations(DATABASE_URL);

const server = await startDevServer({
  databaseUrl: DATABASE_URL,
  port: SERVER_PORT,
  publicHost: LAN_ADDRESS,
  corsOrigins: ['localhost', '127.0.0.1', LAN_ADDRESS].map((host) => `http://${host}:${EXPO_PORT}`),
  onMail: ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`),
});
await seedEmptyDatabase(server.context);
await startScheduler(server.context, DATABASE_URL);

console.log(`API: ${server.url}\nDev inbox: ${server.inboxUrl}\nTest logins: dev/README.md`);
