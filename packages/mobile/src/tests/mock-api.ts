export interface MockRequest {
  /** Such as `POST /games/game-1/join`. */
  route: string;
  query: Record<string, string>;
  /** Parsed JSON, or the text of a multipart body. */
  body: unknown;
  headers: Headers;
}

/** A JSON body, null for a 204, or a function that returns either of them or a Response. */
type MockReply = object | null | ((request: MockRequest) => unknown);

const replies = new Map<string, MockReply>();
const requests: MockRequest[] = [];

/** Adds or replaces replies by route, and returns the list that records the test's requests. */
export function mockApi(repliesByRoute: Record<string, MockReply>): MockRequest[] {
  for (const [route, reply] of Object.entries(repliesByRoute)) replies.set(route, reply);
  return requests;
}

export function refuse(status: number, message: string, extra: object = {}): () => Response {
  const code = status === 401 ? 'sign_in_required' : 'refused';
  return () => new Response(JSON.stringify({ code, message, ...extra }), { status });
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

export function resetMockApi(): void {
  replies.clear();
  requests.length = 0;
}

/** Replaces `fetch`. A route without a reply answers 404. */
export async function fetchFromMockApi(request: Request): Promise<Response> {
  const url = new URL(request.url);
  const text = await request.text();
  const mockRequest = {
    route: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body:
      request.headers.get('content-type') === 'application/json' && text ? JSON.parse(text) : text,
    headers: request.headers,
  };
  requests.push(mockRequest);

  const reply = replies.has(mockRequest.route)
    ? replies.get(mockRequest.route)
    : refuse(404, `no mock reply for ${mockRequest.route}`);
  const result: unknown = typeof reply === 'function' ? await reply(mockRequest) : reply;
  if (result instanceof Response) return result;
  return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
}
