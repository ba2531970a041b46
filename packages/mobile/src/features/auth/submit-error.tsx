import type { ReactElement } from 'react';
import { ApiError, getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/notice';

/** Shows a failure that belongs to no single field. */
export function SubmitError({ error }: { error: Error | null }): ReactElement | null {
  if (!error || (error instanceof ApiError && Object.keys(error.fields).length > 0)) return null;
  return <Notice tone="danger" icon="error" text={getErrorMessage(error)} />;
}
