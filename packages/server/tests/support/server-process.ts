import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { systemClock } from '../../src/context';
import type { ServerHandle } from './test-server';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerProcess extends ServerHandle {
  port: number;
  child: ChildProcess;
  /** Everything that the process has logged so far. */
  logLines: string[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ServerProcessOptions {
  /** Node's arguments. By default the production entry point runs from source. */
  args?: string[];
  directory?: string;
  environment?: Record<string, string>;
}

/** The required settings. No test sends mail through this SMTP address. */
export function buildServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    PATH: process.env.PATH,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://shuttleadda.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@shuttleadda.example',
    TRUSTED_PROXY_COUNT: '0',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts the production entry point as a process of its own, on loopback. */
export async function startServerProcess(
  databaseUrl: string,
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const { args = ['--import', 'tsx', 'src/main.ts'], directory = SERVER_DIRECTORY } = options;
  const child = spawn(process.execPath, args, {
    cwd: directory,
    env: { ...buildServerEnvironment(databaseUrl), ...options.environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    void exit.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    clock: systemClock,
    port,
    child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
