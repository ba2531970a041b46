import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { runMigrations } from '../src/migrations';
import { createTemporaryDatabase } from './support/database';
import { connectViewer } from './support/live-viewer';
import { startPostgresCluster } from './support/postgres-cluster';
import { lockTournamentRow } from './support/row-lock';
import { buildBatchHeader, getScoresheet, sendRallies, toRallyEvents } from './support/scoring';
import { buildSinglesEntries, createFinal, createKnockout } from './support/scoring-setup';
import { startServerProcess } from './support/server-process';
import { createUser } from './support/users';

vi.setConfig({ testTimeout: 180_000 });

const RALLIES = toRallyEvents('AB'.repeat(19));
const MAX_SEND_ATTEMPTS = 1000;

async function createDatabaseUrl() {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(database.drop);
  return database.url;
}

async function startProcess(databaseUrl: string, port = 0) {
  const server = await startServerProcess(databaseUrl, { environment: { PORT: String(port) } });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** Sends each rally until it is acknowledged, and never again after that, as a phone does. */
async function scoreWithRetries(user, match, onAcknowledgement: () => void) {
  let sequence = 1;
  for (let attempt = 0; sequence <= RALLIES.length && attempt < MAX_SEND_ATTEMPTS; attempt++) {
    const batch = {
      ...buildBatchHeader(match),
      firstSequence: sequence,
      events: [RALLIES[sequence - 1]],
    };
    const response = await user.post(`/matches/${match.id}/rallies`, batch).catch(() => null);
    if (response?.status === 200) {
      sequence++;
      onAcknowledgement();
    } else {
      await sleep(100);
    }
  }
}

/** Scores four matches at once, injects the fault part-way, and returns the stored logs. */
async function scoreThroughFault(server, injectFault: () => Promise<unknown>) {
  const organiser = await createUser(server);
  const matches = (await createKnockout(organiser, buildSinglesEntries(8))).matches.slice(0, 4);
  let acknowledgedCount = 0;
  let fault: Promise<unknown> | undefined;
  const countAcknowledgement = () => {
    if (++acknowledgedCount === 30) fault = injectFault();
  };
  await Promise.all(
    matches.map((match) => scoreWithRetries(organiser, match, countAcknowledgement)),
  );
  await fault;
  return Promise.all(matches.map(async (match) => (await getScoresheet(organiser, match)).events));
}

describe('every acknowledged rally is stored exactly once', () => {
  it('when the server is killed mid-match', async () => {
    const databaseUrl = await createDatabaseUrl();
    const server = await startProcess(databaseUrl);
    const logs = await scoreThroughFault(server, async () => {
      await server.stop('SIGKILL');
      await startProcess(databaseUrl, server.port);
    });
    expect(logs).toEqual(Array(4).fill(RALLIES));
  });

  it('when PostgreSQL crashes and restarts under load', async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.destroy);
    await runMigrations(cluster.url);
    const logs = await scoreThroughFault(await startProcess(cluster.url), cluster.crashAndRestart);
    expect(logs).toEqual(Array(4).fill(RALLIES));
  });
});

describe('two processes on one database', () => {
  it('deliver a rally scored on one to a viewer of the other', async () => {
    const databaseUrl = await createDatabaseUrl();
    const [scoringServer, viewingServer] = await Promise.all([
      startProcess(databaseUrl),
      startProcess(databaseUrl),
    ]);
    const organiser = await createUser(scoringServer);
    const match = await createFinal(organiser);
    const viewer = await connectViewer(viewingServer, match.tournamentId);
    await sendRallies(organiser, match, 'AAB');
    const record = await viewer.waitForRecord('match.updated', ({ status }) => status === 'live');
    expect(record.games).toEqual([{ a: 2, b: 1 }]);
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish', async () => {
    const databaseUrl = await createDatabaseUrl();
    const server = await startProcess(databaseUrl);
    const organiser = await createUser(server);
    const match = await createFinal(organiser);
    const viewer = await connectViewer(server, match.tournamentId);
    const lock = await lockTournamentRow(databaseUrl, match.tournamentId);
    const rally = sendRallies(organiser, match, 'A');
    await lock.waitForBlockedSessions(1);

    const exit = server.stop('SIGTERM');
    await once(viewer.socket, 'close');
    await lock.release();
    expect([(await rally).games, await exit]).toEqual([[{ a: 1, b: 0 }], 0]);
  });
});
