import type { RequestHandler } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequestsError } from './errors';

/** Counted in each process's memory, so that a flood of requests never reaches the database. */
export function createRequestRateLimit(maxRequestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });
  return (request, _response, next) => {
    limiter.consume(request.ip ?? '').then(
      () => next(),
      ({ msBeforeNext }: RateLimiterRes) => {
        next(
          new TooManyRequestsError(
            'Too many requests from your network. Try again in a minute.',
            Math.ceil(msBeforeNext / 1000),
          ),
        );
      },
    );
  };
}
