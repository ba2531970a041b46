import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, NetworkError } from '@/api/errors';
import { hideToast, showErrorToast } from '@/platform/toast';

/** `errors` is nested like the form's values. */
function listMessages(errors: unknown): string[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.values(errors).flatMap(listMessages);
}

/** The invalid field can be off screen, so the toast repeats its message. */
function showValidationToast(errors: unknown): void {
  showErrorToast(
    ['Some details need another look.', ...listMessages(errors).slice(0, 1)].join(' '),
  );
}

/**
 * Returns the form's submit handler. `save` awaits a mutation, which reports its own failure in a
 * toast; a refusal also appears under the fields that it names. `getFormPath` maps an API field to a
 * form field of another name.
 */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  getFormPath: (apiPath: string) => string = (apiPath) => apiPath,
): () => void {
  const submit = form.handleSubmit(async (values) => {
    // The toast of an earlier attempt would stay over the next screen.
    hideToast();
    try {
      await save(values);
    } catch (error) {
      if (error instanceof NetworkError) return;
      if (!(error instanceof ApiError)) throw error;
      for (const [apiPath, message] of Object.entries(error.fields)) {
        form.setError(getFormPath(apiPath) as FieldPath<Values>, { message });
      }
    }
  }, showValidationToast);
  return () => void submit();
}
