import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);
// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65_534, gid: 65_534 };

export async function runPostgresProgram(name: string, args: string[]): Promise<void> {
  const binDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim();
  await runProgram(path.join(binDirectory, name), args, {
    cwd: tmpdir(),
    ...(process.getuid?.() === 0 && NOBODY),
  });
}

/** A directory that `runPostgresProgram` can write to. */
export async function createPostgresDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'shuttle-adda-postgres-'));
  await chmod(directory, 0o777);
  return directory;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface PostgresCluster {
  url: string;
  /** Stops without a checkpoint, as a crash does, and starts again. */
  crashAndRestart(): Promise<void>;
  destroy(): Promise<void>;
}

/** A temporary PostgreSQL server, for a test that must not disturb the one in `DATABASE_URL`. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const directory = await createPostgresDirectory();
  const dataDirectory = path.join(directory, 'data');
  const port = await findFreePort();
  const controlCluster = (action: string): Promise<void> =>
    runPostgresProgram('pg_ctl', [
      action,
      '--wait',
      '--mode=immediate',
      `--pgdata=${dataDirectory}`,
      `--log=${directory}/server.log`,
      `--options=-p ${port} -k ${directory} -c listen_addresses=127.0.0.1`,
    ]);

  await runPostgresProgram('initdb', [
    dataDirectory,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  ]);
  await controlCluster('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => controlCluster('restart'),
    async destroy() {
      await controlCluster('stop');
      await rm(directory, { recursive: true });
    },
  };
}
