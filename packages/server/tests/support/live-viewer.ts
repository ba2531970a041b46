import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ServerHandle } from './test-server';

export interface ReceivedEvent<EventRecord = Record<string, unknown>> {
  type: string;
  record: EventRecord;
}

export interface LiveViewer {
  socket: WebSocket;
  events: ReceivedEvent[];
  /** Resolves with the record of the first event, received or still to come, that matches. */
  waitForRecord<EventRecord = Record<string, unknown>>(
    type: string,
    isExpected?: (record: EventRecord) => boolean,
  ): Promise<EventRecord>;
}

export async function connectViewer(
  server: Pick<ServerHandle, 'url'>,
  tournamentId: string,
): Promise<LiveViewer> {
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/live?tournamentId=${tournamentId}`,
  );
  const events: ReceivedEvent[] = [];
  socket.on('message', (message) => {
    if (String(message) !== 'pong') events.push(JSON.parse(String(message)));
  });
  await once(socket, 'open');
  return {
    socket,
    events,
    async waitForRecord<EventRecord>(
      type: string,
      isExpected: (record: EventRecord) => boolean = () => true,
    ) {
      for (let index = 0; ; index++) {
        while (index === events.length) await once(socket, 'message');
        const event = events[index] as ReceivedEvent<EventRecord>;
        if (event.type === type && isExpected(event.record)) return event.record;
      }
    },
  };
}
