/** Messages by field path, such as `categories.0.name`. */
export type FieldErrors = Record<string, string>;

/** A refusal whose `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fields?: FieldErrors; details?: Record<string, unknown> } = {},
  ) {
    super(message);
  }
}

export class InvalidFieldsError extends HttpError {
  constructor(fields: FieldErrors) {
    super(400, 'invalid_fields', 'Some details need another look.', { fields });
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'sign_in_required', 'Sign in to continue.');
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, 'not_found', `We could not find this ${resourceName}.`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, extra?: HttpError['extra']) {
    super(409, code, message, extra);
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(message: string, retryAfterSeconds: number) {
    super(429, 'too_many_requests', message, { details: { retryAfterSeconds } });
  }
}
