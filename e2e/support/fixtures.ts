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

interface WorkerFixtures {
  /** Whether the database starts with the dev seed, instead of empty. */
  isSeeded: boolean;
  /** One per worker, so a test must not assume that it is alone in the database. */
  server: AppServer;
}

export const test = base.extend<{ openApp: OpenApp }, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, use) => {
      const database = await createTemporaryDatabase();
      const server = await startDevServer({
        databaseUrl: database.url,
        port: 0,
        publicHost: '127.0.0.1',
        listenHost: '127.0.0.1',
        webDirectory: WEB_DIRECTORY,
      });
      if (isSeeded) await seedEmptyDatabase(server.context);
      await use({ ...server, clock: systemClock });
      await server.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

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
