import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient } from './support/api-client';
import { createTemporaryDatabase } from './support/database';
import { connectViewer } from './support/live-viewer';
import { sendRallies } from './support/scoring';
import { createFinal } from './support/scoring-setup';
import {
  buildServerEnvironment,
  SERVER_DIRECTORY,
  startServerProcess,
} from './support/server-process';
import { createUser } from './support/users';

const BUNDLE_NAME = `entry-${'0'.repeat(32)}.js`;
const copyDirectory = await mkdtemp(path.join(tmpdir(), 'shuttle-adda-build-'));
const directory = path.join(copyDirectory, 'server');
const webDirectory = path.join(copyDirectory, 'web');
const database = await createTemporaryDatabase('template0');

function runNpm(args: string[], environment = {}) {
  const env = { ...process.env, ...buildServerEnvironment(database.url), ...environment };
  return promisify(execFile)('npm', args, { cwd: directory, env });
}

const isSource = (sourcePath: string) => !/\/(node_modules|dist|tests|bench)$/.test(sourcePath);
await cp(SERVER_DIRECTORY, directory, { recursive: true, filter: isSource });
await cp(path.join(SERVER_DIRECTORY, '../domain'), path.join(copyDirectory, 'domain'), {
  recursive: true,
  filter: isSource,
});
await mkdir(webDirectory);
await writeFile(path.join(webDirectory, 'index.html'), '<html><head></head></html>');
await writeFile(path.join(webDirectory, BUNDLE_NAME), 'app');
await writeFile(path.join(webDirectory, `${BUNDLE_NAME}.br`), brotliCompressSync('app'));

await runNpm(['ci', '--omit=dev', '--prefer-offline']);
await runNpm(['run', 'build']);
await runNpm(['run', 'migrate']);
const server = await startServerProcess(database.url, {
  directory,
  args: ['dist/main.mjs'],
  environment: { WEB_DIRECTORY: webDirectory },
});
const guest = createApiClient(server.url);

afterAll(async () => {
  await server.stop();
  await database.drop();
  await rm(copyDirectory, { recursive: true });
});

describe('the production build of a clean copy', () => {
  it('delivers a rally to a viewer', async () => {
    const organiser = await createUser(server);
    const match = await createFinal(organiser);
    const viewer = await connectViewer(server, match.tournamentId);
    await sendRallies(organiser, match, 'A');
    expect(
      (await viewer.waitForRecord('match.updated', ({ status }) => status === 'live')).games,
    ).toEqual([{ a: 1, b: 0 }]);
  });

  it('serves a web bundle compressed and cacheable', async () => {
    const { headers } = await guest.get(`/app/${BUNDLE_NAME}`, undefined, {
      'accept-encoding': 'br',
    });
    expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
      'br',
      'public, max-age=31536000, immutable',
    ]);
  });

  it('redirects the root to the web app', async () => {
    expect((await fetch(server.url)).url).toBe(`${server.url}/app/`);
  });

  it('allows no other origin by default', async () => {
    const { headers } = await guest.get('/health', undefined, { origin: 'https://other.example' });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  it('names a missing setting', async () => {
    await expect(runNpm(['start'], { SMTP_URL: '' })).rejects.toThrow('SMTP_URL: is not set');
  });
});
