import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export interface RowLock {
  waitForBlockedSessions(sessionCount: number): Promise<void>;
  release(): Promise<void>;
}

/** Holds a tournament's lock, so that requests queue behind it in a known order. */
export async function lockTournamentRow(
  databaseUrl: string,
  tournamentId: string,
): Promise<RowLock> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM tournaments WHERE id = $1 FOR NO KEY UPDATE', [tournamentId]);

  async function countBlockedSessions(): Promise<number> {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const result = await client.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return result.rowCount ?? 0;
  }

  return {
    async waitForBlockedSessions(sessionCount) {
      while ((await countBlockedSessions()) < sessionCount) await sleep(10);
    },
    release: () => client.end(),
  };
}
