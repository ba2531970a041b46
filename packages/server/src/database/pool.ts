import pg from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../services/logger';

export type Database = pg.Pool | pg.PoolClient;

export function createPool(databaseUrl: string, logger: Logger, maxConnections = 10): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg returns a date as local midnight and a bigint as a string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: maxConnections,
    connectionTimeoutMillis: 10_000,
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
