import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { describeError } from '../services/logger';
import { HttpError } from './errors';

/** Express and its body parser mark their refusals with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500 ? status : null;
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) return new HttpError(413, 'too_large', 'That is too much to send at once.');
  if (status) return new HttpError(status, 'bad_request', 'We could not read that request.');
  return new HttpError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, extra } = toHttpError(error);
    if (status === 500) {
      // The query string is left out because it can hold coordinates.
      const { method, path } = request;
      logger.error('request failed', { method, path, error: describeError(error) });
    }
    const retryAfterSeconds = extra.details?.retryAfterSeconds;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ code, message, ...extra });
  };
}
