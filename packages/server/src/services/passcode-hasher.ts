import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

export interface PasscodeHasher {
  hashPasscode(passcode: string): Promise<string>;
  verifyPasscode(passcode: string, hash: string): Promise<boolean>;
  close(): Promise<void>;
}

/** bcryptjs runs in worker threads, because on the main thread it delays live scores. */
export function createPasscodeHasher(cost: number): PasscodeHasher {
  const workers = new Piscina({
    filename: new URL('./passcode-worker.mjs', import.meta.url).href,
    minThreads: 1,
    maxThreads: Math.max(1, Math.floor(availableParallelism() / 2)),
    // When the cores are busy, the event loop and PostgreSQL take priority.
    niceIncrement: 5,
    idleTimeout: 60_000,
  });
  return {
    hashPasscode: (passcode) => workers.run({ passcode, cost }, { name: 'hashPasscode' }),
    verifyPasscode: (passcode, hash) => workers.run({ passcode, hash }, { name: 'verifyPasscode' }),
    close: () => workers.close(),
  };
}
