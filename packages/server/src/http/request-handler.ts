import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { authenticateToken } from '../modules/auth/sessions.service';
import { NotFoundError, UnauthorizedError } from './errors';
import type { FileResponse, Route, RouteInput } from './route';
import { readUploadedFile } from './upload';
import { parseInput } from './validation';

export const idempotencyHeaderSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
});

const NO_FILE = Buffer.alloc(0);

async function readInput(route: Route, request: Request, response: Response): Promise<RouteInput> {
  const params = route.params?.safeParse(request.params);
  if (params?.success === false) throw new NotFoundError('page');
  const file = route.uploadField
    ? await readUploadedFile(request, response, route.uploadField)
    : NO_FILE;
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    file,
    idempotencyKey: route.isIdempotent
      ? parseInput(idempotencyHeaderSchema, request.headers)['idempotency-key']
      : undefined,
    ipAddress: request.ip ?? '',
  };
}

async function runRoute(
  context: Context,
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const userId = token ? await authenticateToken(context, token) : null;
  if (route.access === 'guest') {
    return route.handle({
      context,
      viewerId: userId,
      ...(await readInput(route, request, response)),
    });
  }
  if (!token || !userId) throw new UnauthorizedError();
  return route.handle({ context, userId, token, ...(await readInput(route, request, response)) });
}

export function createRequestHandler(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    const result = await runRoute(context, route, request, response);
    // Responses depend on the viewer, so only a route that says otherwise is cached.
    response.setHeader('Cache-Control', 'no-store');
    if (route.response === undefined) {
      response.status(204).end();
    } else if (typeof route.response === 'string') {
      const { content, headers = {} } = result as FileResponse;
      response.type(route.response).set(headers).send(content);
    } else {
      response.status(route.status ?? 200).json(route.response.parse(result));
    }
  };
}
