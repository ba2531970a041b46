import { fileURLToPath } from 'node:url';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startDevServer, type DevServer } from '../../dev/dev-server';
import { seedEmptyDatabase } from '../../dev/seed';
import { systemClock } from '../../packages/server/src/context';
import { createTemporaryDatabase } from '../../packages/server/tests/support/database';
import type { ServerHandle } from '../../packages/server/tests/support/test-server';

export { expect } from '@playwright/test';

const WEB_DIRECTORY = fileURLToPath(new URL('../../packages/mobile/dist', import.meta.url));

export type AppServer = DevServer & ServerHandle;

/** Opens the app at `path` on a device of its own, as `user` or as a guest. */
export type OpenApp = (
  path: string,
  user?: { id: string; token: string } | null,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface TestFixtures {
  /** Each test has a server and a database of its own. */
  server: AppServer;
  openApp: OpenApp;
}

interface WorkerFixtures {
  /** Whether each database starts with the dev seed, instead of empty. */
  isSeeded: boolean;
  templateDatabaseName: string;
}

function startAppServer(databaseUrl: string): Promise<DevServer> {
  return startDevServer({
    databaseUrl,
    port: 0,
    publicHost: '127.0.0.1',
    listenHost: '127.0.0.1',
    webDirectory: WEB_DIRECTORY,
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],

  templateDatabaseName: [
    async ({ isSeeded }, use) => {
      const template = await createTemporaryDatabase();
      if (isSeeded) {
        const server = await startAppServer(template.url);
        await seedEmptyDatabase(server.context);
        await server.stop();
      }
      await use(template.name);
      await template.drop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ templateDatabaseName }, use) => {
    const database = await createTemporaryDatabase(templateDatabaseName);
    const server = await startAppServer(database.url);
    await use({ ...server, clock: systemClock });
    await server.stop();
    await database.drop();
  },

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (path, user, options) => {
      const state = {
        session: user && { token: user.token, userId: user.id },
        cachedUserId: user?.id,
      };
      const localStorage = user
        ? [{ name: 'session', value: JSON.stringify({ state, version: 1 }) }]
        : [];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    base.expect(pageErrors).toEqual([]);
  },
});
