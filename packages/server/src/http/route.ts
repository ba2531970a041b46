import type { z } from 'zod';
import type { Context } from '../context';

/** A response that is not JSON. */
export interface FileResponse {
  content: Buffer | string;
  headers?: Record<string, string>;
}

export interface RouteInput<Params = unknown, Query = unknown, Body = unknown> {
  params: Params;
  query: Query;
  body: Body;
  /** The uploaded file; empty unless the route declares `uploadField`. */
  file: Buffer;
  idempotencyKey: string | undefined;
  ipAddress: string;
}

interface RouteDeclaration<Params, Query, Body> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/entries/:id`. */
  path: string;
  summary: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** The multipart field of the one uploaded file. `body` then describes the text fields. */
  uploadField?: string;
  /** Whether the route reads an `Idempotency-Key` header. */
  isIdempotent?: boolean;
  /** A schema for JSON, whose undeclared fields are removed; a content type; or none for a 204. */
  response?: z.ZodType | string;
  status?: 201;
}

type RouteResult<Response> = Response extends z.ZodType
  ? z.input<Response>
  : Response extends string
    ? FileResponse
    : unknown;

type Handler<Request, Response> = (
  request: Request,
) => RouteResult<Response> | Promise<RouteResult<Response>>;

interface SignedInCaller {
  context: Context;
  userId: string;
  token: string;
}

interface AnyCaller {
  context: Context;
  /** Null for a guest. */
  viewerId: string | null;
}

export type Route = RouteDeclaration<unknown, unknown, unknown> &
  (
    | { access: 'user'; handle: (request: RouteInput & SignedInCaller) => unknown }
    | { access: 'guest'; handle: (request: RouteInput & AnyCaller) => unknown }
  );

/** Declares a route that answers 401 without a session token. */
export function defineRoute<
  Params,
  Query,
  Body,
  Response extends z.ZodType | string | undefined = undefined,
>(
  route: RouteDeclaration<Params, Query, Body> & {
    response?: Response;
    handle: Handler<RouteInput<Params, Query, Body> & SignedInCaller, NoInfer<Response>>;
  },
): Route {
  return { ...route, access: 'user' } as Route;
}

/** Declares a route that guests may call too. */
export function defineGuestRoute<
  Params,
  Query,
  Body,
  Response extends z.ZodType | string | undefined = undefined,
>(
  route: RouteDeclaration<Params, Query, Body> & {
    response?: Response;
    handle: Handler<RouteInput<Params, Query, Body> & AnyCaller, NoInfer<Response>>;
  },
): Route {
  return { ...route, access: 'guest' } as Route;
}
