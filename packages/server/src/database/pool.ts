import pg from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../services/logger';

export type Database = pg.Pool | pg.PoolClient;

/** Without probes, a connection that a failover or a firewall dropped looks open for two hours. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export function createPool(databaseUrl: string, logger: Logger, maxConnections = 10): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg returns a date as local midnight and a bigint as a string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: maxConnections,
    ...CONNECTION_OPTIONS,
    // A new connection must authenticate and prepare each statement again, which delays a rally.
    idleTimeoutMillis: 30 * 60_000,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn('database connection lost', { error: describeError(error) });
  };
  // Without these listeners, a lost connection would end the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
