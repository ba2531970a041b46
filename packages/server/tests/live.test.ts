import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { startLiveHub } from '../src/modules/live/live.hub';
import { publishChange } from '../src/modules/live/live.service';
import { connectViewer } from './support/live-viewer';
import { sendRallies } from './support/scoring';
import { createFinal } from './support/scoring-setup';
import { createDraftTournament, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

function waitForScore(viewer) {
  return viewer
    .waitForRecord('match.updated', ({ status }) => status === 'live')
    .then(({ games }) => games);
}

function terminateListenConnection() {
  return server.context.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'live-listener'`,
  );
}

/** A second hub whose podium events are large enough to fill a socket's buffers quickly. */
async function startHubWithLargeEvents() {
  const httpServer = createServer();
  const loadRecord = vi.fn(async (_context, id) => ({ id, padding: 'x'.repeat(256 * 1024) }));
  const sources = [{ type: 'podium.updated', record: z.unknown(), loadRecord }];
  const hub = await startLiveHub({
    context: server.context,
    databaseUrl: server.databaseUrl,
    httpServer,
    sources,
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(
    async () => void (await Promise.all([hub.stop(), once(httpServer.close(), 'close')])),
  );
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    loadRecord,
    countConnections: () => promisify(httpServer.getConnections).call(httpServer),
  };
}

describe('/live', () => {
  it('sends the changed record with its version', async () => {
    const { id } = await createTournament(organiser);
    const viewer = await connectViewer(server, id);
    await organiser.put(`/tournaments/${id}/status`, { status: 'closed' });
    const record = await viewer.waitForRecord(
      'tournament.updated',
      ({ status }) => status === 'closed',
    );
    expect(record).toEqual({ id, status: 'closed', version: 3 });
  });

  it('sends a change whose request had the id in upper case', async () => {
    const { id } = await createTournament(organiser);
    const viewer = await connectViewer(server, id);
    await organiser.post(`/tournaments/${id.toUpperCase()}/cancel`);
    const record = await viewer.waitForRecord(
      'tournament.updated',
      ({ status }) => status === 'cancelled',
    );
    expect(record.id).toBe(id);
  });

  it('refuses a draft', async () => {
    const { id } = await createDraftTournament(organiser);
    await expect(connectViewer(server, id)).rejects.toThrow('404');
  });

  it('lets a viewer catch up after the LISTEN connection was lost', async () => {
    const match = await createFinal(organiser);
    const viewer = await connectViewer(server, match.tournamentId);
    const closing = once(viewer.socket, 'close');
    await terminateListenConnection();
    await sendRallies(organiser, match, 'A');
    expect((await closing)[0]).toBe(1012);

    const reconnectedViewer = await connectViewer(server, match.tournamentId);
    await sendRallies(organiser, match, 'B');
    expect(await waitForScore(reconnectedViewer)).toEqual([{ a: 1, b: 1 }]);
  });

  it('serves 1,000 viewers that reconnect at once', async () => {
    const match = await createFinal(organiser);
    const droppedViewers = await Promise.all(
      Array.from({ length: 1000 }, () => connectViewer(server, match.tournamentId)),
    );
    const reconnections = droppedViewers.map(({ socket }) =>
      once(socket, 'close').then(() => connectViewer(server, match.tournamentId)),
    );
    await terminateListenConnection();
    const viewers = await Promise.all(reconnections);
    await sendRallies(organiser, match, 'A');
    expect(await Promise.all(viewers.map(waitForScore))).toEqual(
      Array(1000).fill([{ a: 1, b: 0 }]),
    );
  });

  it('drops a viewer that stops reading, and keeps the others', async () => {
    const tournamentId = (await createTournament(organiser)).id;
    const hub = await startHubWithLargeEvents();
    const readingViewer = await connectViewer(hub, tournamentId);
    (await connectViewer(hub, tournamentId)).socket.pause();

    // 25 MB exceeds the kernel's socket buffers and the hub's own limit together.
    for (let index = 0; index < 100; index++) {
      await publishChange(server.context, {
        type: 'podium.updated',
        tournamentId,
        recordId: String(index),
      });
      await readingViewer.waitForRecord('podium.updated', ({ id }) => id === String(index));
    }
    expect(await hub.countConnections()).toBe(1);
  });

  it('reads a changed record once for all the viewers that ask for a replay', async () => {
    const tournamentId = (await createTournament(organiser)).id;
    const hub = await startHubWithLargeEvents();
    const earlyViewer = await connectViewer(hub, tournamentId);
    const connectedTime = performance.now();
    await publishChange(server.context, {
      type: 'podium.updated',
      tournamentId,
      recordId: 'podium',
    });
    await earlyViewer.waitForRecord('podium.updated');

    for (let index = 0; index < 3; index++) {
      const viewer = await connectViewer(hub, tournamentId);
      viewer.socket.send(`replay ${Math.ceil(performance.now() - connectedTime)}`);
      await viewer.waitForRecord('podium.updated');
    }
    expect(hub.loadRecord).toHaveBeenCalledTimes(1);
  });
});
