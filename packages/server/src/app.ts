import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from './context';
import { createErrorHandler } from './http/error-handler';
import { NotFoundError } from './http/errors';
import { createRequestHandler } from './http/request-handler';
import { createRequestRateLimit } from './http/request-rate-limit';
import { createSecurityHeaders } from './http/security-headers';
import { createWebAppRouter } from './http/web-app';
import { routes } from './routes';

const MAX_JSON_BODY_SIZE = '100kb';
// A smaller response fits in TCP's first flight, so compressing it would save no round trip.
const MIN_COMPRESSED_SIZE = '14kb';

export function createApp(context: Context): Express {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(createSecurityHeaders(settings));
  app.use(cors({ origin: settings.corsOrigins, maxAge: 7200 }));
  app.use(createRequestRateLimit(settings.maxRequestsPerMinute));
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE }));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  for (const route of routes) app[route.method](route.path, createRequestHandler(context, route));
  if (settings.webDirectory) app.use(createWebAppRouter(context, settings.webDirectory));
  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(createErrorHandler(logger));
  return app;
}
