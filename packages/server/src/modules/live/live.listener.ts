import pg from 'pg';
import type { Logger } from 'winston';
import { CONNECTION_OPTIONS } from '../../database/pool';
import { describeError } from '../../services/logger';
import { LIVE_CHANNEL, liveChangeSchema, type LiveChange } from './live.schemas';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onChange(change: LiveChange): void;
  /** Called when listening resumes; changes published in between were not delivered. */
  onReconnect(): void;
}

/** Listens for published changes on a dedicated connection, and reopens it when it is lost. */
export async function startChangeListener(
  options: ListenerOptions,
): Promise<{ stop(): Promise<void> }> {
  const { databaseUrl, logger, onChange, onReconnect } = options;
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: unknown): void {
    logger.warn('live listener failed', { error: describeError(error) });
  }

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'live-listener',
      ...CONNECTION_OPTIONS,
    });
    client.on('error', logError);
    client.on('notification', ({ payload = '' }) => {
      const change = liveChangeSchema.safeParse(JSON.parse(payload));
      if (change.success) onChange(change.data);
    });
    await client.connect();
    await client.query(`LISTEN ${LIVE_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connect().then(onReconnect, (error: unknown) => {
        logError(error);
        scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
