import type { ErrorBody } from './schema';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** The server answered with a refusal or failure. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: Partial<ErrorBody> | undefined,
  ) {
    super(body?.message ?? GENERIC_MESSAGE);
    this.code = body?.code ?? 'unknown';
    this.fields = body?.fields ?? {};
    this.details = body?.details ?? {};
  }
}

/** The server could not be reached, or did not answer in time. */
export class NetworkError extends Error {
  constructor() {
    super('Needs connection');
  }
}

export function isAccessRefusal(error: unknown): boolean {
  return error instanceof ApiError && [401, 403, 404].includes(error.status);
}

export function isSignInRequired(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'sign_in_required';
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields)[0] ?? error.message;
  return error instanceof NetworkError ? error.message : GENERIC_MESSAGE;
}
