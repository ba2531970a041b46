import { once } from 'node:events';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUploadForm } from './support/images';
import { connectViewer } from './support/live-viewer';
import { buildBatchHeader, toRallyEvents } from './support/scoring';
import { createFinal } from './support/scoring-setup';
import { startTestServer } from './support/test-server';
import { useTestServer } from './support/use-test-server';
import { createUser } from './support/users';

const server = await useTestServer();
const user = await createUser(server);
const match = await createFinal(user);

async function startLimitedServer(settings) {
  const limitedServer = await startTestServer(server.databaseUrl, { settings });
  onTestFinished(limitedServer.stop);
  return limitedServer;
}

describe('the server refuses', () => {
  it('a JSON body over 100 KB', async () => {
    expect((await user.put('/me', { name: 'x'.repeat(103_000) })).status).toBe(413);
  });

  it('an image over 50 megapixels', async () => {
    const image = await sharp({
      create: { width: 7200, height: 7000, channels: 3, background: 'white' },
    })
      .png()
      .toBuffer();
    expect((await user.put('/me/photo', createUploadForm('photo', image))).body.message).toMatch(
      /too many pixels/,
    );
  });

  it('a page of more than 100 items', async () => {
    expect((await user.get('/tournaments?limit=101')).body.fields).toEqual({
      limit: 'Enter 100 or less.',
    });
  });

  it('a batch of more than 200 rallies', async () => {
    const batch = {
      ...buildBatchHeader(match),
      firstSequence: 1,
      events: toRallyEvents('A'.repeat(201)),
    };
    expect(
      Object.keys((await user.post(`/matches/${match.id}/rallies`, batch)).body.fields),
    ).toEqual(['events']);
  });

  it('requests over the rate limit', async () => {
    const { guest } = await startLimitedServer({ maxRequestsPerMinute: 2 });
    const responses = [
      await guest.get('/health'),
      await guest.get('/health'),
      await guest.get('/health'),
    ];
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 429]);
  });

  it('a socket over the limit', async () => {
    const limitedServer = await startLimitedServer({ maxLiveSockets: 1 });
    await connectViewer(limitedServer, match.tournamentId);
    await expect(connectViewer(limitedServer, match.tournamentId)).rejects.toThrow('503');
  });

  it('a socket message over 64 bytes', async () => {
    const { socket } = await connectViewer(server, match.tournamentId);
    socket.send('x'.repeat(65));
    expect((await once(socket, 'close'))[0]).toBe(1009);
  });
});
