import type { z } from 'zod';
import { InvalidFieldsError, type FieldErrors } from './errors';

/** The user-facing message for an issue whose schema declares none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return 'This is required.';
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return `Use at least ${issue.minimum} characters.`;
    if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
    return `Enter ${issue.minimum} or more.`;
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
    if (issue.origin === 'array') return `Add at most ${issue.maximum}.`;
    return `Enter ${issue.maximum} or less.`;
  }
  return issue.code === 'invalid_value'
    ? 'Choose one of the options.'
    : 'This does not look right.';
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new InvalidFieldsError(fields);
}
