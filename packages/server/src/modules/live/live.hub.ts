import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../../context';
import { idSchema } from '../../http/schemas';
import { describeError } from '../../services/logger';
import { startChangeListener } from './live.listener';
import { findPublicTournament } from './live.queries';
import { LiveRoom } from './live.room';
import type { LiveChange, LiveEventSource } from './live.schemas';
import { RecentChanges } from './recent-changes';

const MAX_CLIENT_MESSAGE_BYTES = 64;
/** A viewer's first message may ask for the changes of that many ms before its socket opened. */
const REPLAY_REQUEST = /^replay (\d+)$/;

interface LiveHubOptions {
  context: Context;
  databaseUrl: string;
  httpServer: Server;
  sources: LiveEventSource[];
}

function parseTournamentId(request: IncomingMessage): string | null {
  const [path, query] = (request.url ?? '').split('?');
  const id = idSchema.safeParse(new URLSearchParams(query).get('tournamentId'));
  return path === '/live' && id.success ? id.data : null;
}

function refuseUpgrade(socket: Duplex, status: number): void {
  socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    socket.destroy(),
  );
}

/** Serves `/live?tournamentId=`, reading and serialising each changed record once per process. */
export async function startLiveHub(options: LiveHubOptions): Promise<{ stop(): Promise<void> }> {
  const { context, databaseUrl, httpServer, sources } = options;
  const rooms = new Map<string, LiveRoom>();
  const recentChanges = new RecentChanges();
  const messagesByChange = new WeakMap<LiveChange, Promise<Buffer | null>>();
  let socketCount = 0;
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
  });

  function logError(error: unknown): void {
    context.logger.error('live delivery failed', { error: describeError(error) });
  }

  async function readMessage({ type, recordId }: LiveChange): Promise<Buffer | null> {
    const source = sources.find((candidate) => candidate.type === type);
    const record = await source?.loadRecord(context, recordId);
    if (!source || !record) return null;
    return Buffer.from(JSON.stringify({ type, record: source.record.parse(record) }));
  }

  /** The broadcast of a change and all its replays share one read. */
  function loadMessage(change: LiveChange): Promise<Buffer | null> {
    const message = messagesByChange.get(change) ?? readMessage(change);
    messagesByChange.set(change, message);
    return message;
  }

  function addViewer(viewer: WebSocket, socket: Duplex, tournamentId: string): void {
    const room = rooms.get(tournamentId) ?? new LiveRoom(loadMessage, logError);
    rooms.set(tournamentId, room);
    room.viewers.set(viewer, socket);
    viewer.on('error', () => viewer.terminate());

    const openedAtMs = performance.now();
    viewer.once('message', (message) => {
      const durationMs = REPLAY_REQUEST.exec(String(message))?.[1];
      if (durationMs === undefined) return;
      const sinceMs = openedAtMs - Number(durationMs);
      const changes = recentChanges.listChanges(tournamentId, sinceMs, performance.now());
      void room.replayChanges(viewer, changes);
    });
    // Browsers cannot send ping frames, so the app tests its connection with a message.
    viewer.once('message', function answerPing() {
      viewer.send('pong', () => viewer.once('message', answerPing));
    });
    viewer.on('close', () => {
      room.viewers.delete(viewer);
      if (room.viewers.size === 0) rooms.delete(tournamentId);
    });
  }

  async function upgradeConnection(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    if (socketCount > context.settings.maxLiveSockets) return refuseUpgrade(socket, 503);
    const tournamentId = parseTournamentId(request);
    const tournament = tournamentId && (await findPublicTournament(context.db, tournamentId));
    if (!tournament) return refuseUpgrade(socket, 404);
    socketServer.handleUpgrade(request, socket, head, (viewer) =>
      addViewer(viewer, socket, tournament.id),
    );
  }

  httpServer.on('upgrade', (request, socket, head) => {
    socketCount++;
    socket.once('close', () => socketCount--);
    socket.on('error', () => socket.destroy());
    upgradeConnection(request, socket, head).catch((error: unknown) => {
      logError(error);
      socket.destroy();
    });
  });

  const disconnectViewers = (): void => rooms.forEach((room) => room.disconnectViewers());
  const listener = await startChangeListener({
    databaseUrl,
    logger: context.logger,
    onChange(change) {
      recentChanges.addChange(change, performance.now());
      rooms.get(change.tournamentId)?.enqueue(change);
    },
    onReconnect() {
      recentChanges.markListeningStart(performance.now());
      disconnectViewers();
    },
  });
  recentChanges.markListeningStart(performance.now());

  return {
    async stop() {
      socketServer.close();
      disconnectViewers();
      await listener.stop();
    },
  };
}
