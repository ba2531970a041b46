import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { LiveEventSource } from '../modules/live/live.schemas';
import { idempotencyHeaderSchema } from './request-handler';
import type { Route } from './route';
import { errorSchema } from './schemas';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({
  body,
  uploadField,
}: Route): ZodOpenApiOperationObject['requestBody'] {
  if (uploadField) {
    const textFields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({ ...textFields, [uploadField]: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, status }: Route): ZodOpenApiResponsesObject {
  if (response === undefined) return { 204: { description: 'Success' } };
  const content =
    typeof response === 'string'
      ? { [response]: { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'user' ? [{ sessionToken: [] }] : [{}, { sessionToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.isIdempotent && { header: idempotencyHeaderSchema }),
    },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Refusal' } },
  };
}

export function createOpenApiDocument(
  routes: Route[],
  liveEventSources: LiveEventSource[],
): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const liveEventSchema = z
    .union(liveEventSources.map(({ type, record }) => z.object({ type: z.literal(type), record })))
    .meta({ id: 'LiveEvent' });
  paths['/live'] = {
    get: {
      operationId: 'watchTournament',
      summary: "Open a WebSocket that carries a tournament's changes",
      requestParams: { query: z.object({ tournamentId: z.uuid() }) },
      responses: {
        101: {
          description: 'Each message is one event',
          content: { 'application/json': { schema: liveEventSchema } },
        },
      },
    },
  };

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Shuttle Adda API', version: '1.1.0' },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refusal or failure',
          content: { 'application/json': { schema: errorSchema } },
        },
      },
    },
  });
}
