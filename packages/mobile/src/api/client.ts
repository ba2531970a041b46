import createClient from 'openapi-fetch';
import { API_URL } from './config';
import { recheckConnectivity } from './connectivity';
import { ApiError, isSignInRequired, NetworkError } from './errors';
import type { ErrorBody, paths } from './schema';
import { expireSession } from './session';
import { useSessionStore } from './session-store';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const GATEWAY_STATUSES = [502, 504];

function createTimedFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    try {
      return await fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    } catch {
      recheckConnectivity();
      throw new NetworkError();
    }
  };
}

const clientOptions = { baseUrl: API_URL, fetch: createTimedFetch(REQUEST_TIMEOUT_MS) };

export const fetchUpload = createTimedFetch(UPLOAD_TIMEOUT_MS);

/** Sends no token, for what must look the same to everyone. */
export const guestApi = createClient<paths>(clientOptions);

export const api = createClient<paths>(clientOptions);

api.use({
  onRequest({ request }) {
    const { session } = useSessionStore.getState();
    if (session) request.headers.set('Authorization', `Bearer ${session.token}`);
  },
});

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

/** Resolves with the body of a successful call, and otherwise throws ApiError or NetworkError. */
export async function getResponseBody<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const token = useSessionStore.getState().session?.token;
  // A call also rejects when the connection breaks in the middle of the body.
  const { data, error, response } = await call.catch(() => {
    throw new NetworkError();
  });
  if (response.ok) return data as Data;
  if (GATEWAY_STATUSES.includes(response.status)) throw new NetworkError();

  const apiError = new ApiError(response.status, error);
  if (token && isSignInRequired(apiError)) expireSession(token);
  throw apiError;
}
