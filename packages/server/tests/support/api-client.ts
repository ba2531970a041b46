export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text for a text response, otherwise a Buffer. */
  body: Body;
}

/** The shape of a body whose type the caller does not state. */
type JsonObject = Record<string, unknown>;

type SendRequest = <Body = JsonObject>(
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<ApiResponse<Body>>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.startsWith('application/json')) return response.json();
  return contentType.startsWith('text/')
    ? response.text()
    : Buffer.from(await response.arrayBuffer());
}

/** An HTTP client for one caller. A `FormData` body is sent as multipart, any other as JSON. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const createSender =
    (method: string): SendRequest =>
    async <Body>(path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(baseUrl + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      return {
        status: response.status,
        headers: response.headers,
        body: (await readBody(response)) as Body,
      };
    };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Returns the body of a 2xx response. Factories use it so that a failed setup names its cause. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}
