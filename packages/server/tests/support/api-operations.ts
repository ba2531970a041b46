import openApiDocument from '../../openapi.json';
import type { Role, RoleScenario } from './role-scenario';

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

interface Operation {
  parameters?: { name: string; in: 'path' | 'query' | 'header'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface ApiRequest {
  /** The method and the path template, such as `POST /games/{id}/join`. */
  operation: string;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  header?: Record<string, unknown>;
  /** Sent as JSON, or as a form if the operation takes one. */
  body?: unknown;
  /** Sent unchanged instead of `body`. */
  rawBody?: string;
}

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** Every operation of openapi.json, by method and path template. */
export const OPERATIONS = new Map<string, Operation>(
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) => [`${method.toUpperCase()} ${path}`, operation] as const,
    ),
  ),
);

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? resolveSchema(components.schemas[schema.$ref.split('/').at(-1)!]!) : schema;
}

export function isMultipart(operation: string): boolean {
  return 'multipart/form-data' in (OPERATIONS.get(operation)?.requestBody?.content ?? {});
}

/** An array repeats its key, and an undefined value leaves it out. */
function listPairs(fields: object = {}): [string, unknown][] {
  return Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []].flat().map((item): [string, unknown] => [name, item]),
  );
}

function toTextPairs(fields?: object): [string, string][] {
  return listPairs(fields).map(([name, value]) => [name, String(value)]);
}

function createForm(fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of listPairs(fields))
    form.append(name, value instanceof Blob ? value : String(value));
  return form;
}

/** Sends `request` to the scenario's server and returns the response's status and text. */
export async function sendRequest(
  { server, users }: RoleScenario,
  role: Role,
  { operation, path = {}, query, header, body, rawBody }: ApiRequest,
): Promise<{ status: number; text: string }> {
  const [method, template] = operation.split(' ') as [string, string];
  const url = new URL(server.url);
  url.pathname = template.replace(/{(\w+)}/g, (_match, name: string) => String(path[name]));
  url.search = new URLSearchParams(toTextPairs(query)).toString();

  const isForm = isMultipart(operation) && rawBody === undefined;
  const response = await fetch(url, {
    method,
    headers: {
      ...(role !== 'guest' && { authorization: `Bearer ${users[role].token}` }),
      ...(!isForm && { 'content-type': 'application/json' }),
      ...Object.fromEntries(toTextPairs(header)),
    },
    body: isForm ? createForm(body ?? {}) : (rawBody ?? JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
}
