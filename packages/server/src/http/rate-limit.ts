import { createHash } from 'node:crypto';
import { formatDuration } from '@shuttle-adda/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import type { Database } from '../database/pool';
import { TooManyRequestsError } from './errors';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

// Keys are usernames, emails and IP addresses, which must not outlive an account.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counts one attempt for `key`. The count is not part of the caller's transaction. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context.rateLimitDb, limit).consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const delay = formatDuration(Math.max(1, Math.ceil(retryAfterSeconds / 60)));
    throw new TooManyRequestsError(`Too many tries. Try again in ${delay}.`, retryAfterSeconds);
  }
}

export async function resetRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context.db, limit).delete(hashKey(key));
}
