import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectViewer } from './support/live-viewer';
import { startTestServer } from './support/test-server';
import { createDraftTournament, createTournament } from './support/tournaments';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const organiser = await createUser(server);

describe('/live', () => {
  it('delivers a change made on another server', async () => {
    const otherServer = await startTestServer(server.databaseUrl);
    onTestFinished(otherServer.stop);
    const { id } = await createTournament(organiser);
    const viewer = await connectViewer(otherServer, id);
    await organiser.put(`/tournaments/${id}/status`, { status: 'closed' });
    const record = await viewer.waitForRecord(
      'tournament.updated',
      ({ status }) => status === 'closed',
    );
    expect(record).toEqual({ id, status: 'closed', version: 3 });
  });

  it('refuses a draft', async () => {
    const { id } = await createDraftTournament(organiser);
    await expect(connectViewer(server, id)).rejects.toThrow('404');
  });

  it('makes viewers reconnect after the LISTEN connection was lost', async () => {
    const viewer = await connectViewer(server, (await createTournament(organiser)).id);
    await server.context.db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'live-listener'`,
    );
    const [closeCode] = await once(viewer.socket, 'close');
    expect(closeCode).toBe(1012);
  });
});
