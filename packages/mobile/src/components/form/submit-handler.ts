import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, NetworkError } from '@/api/errors';
import { showErrorToast } from '@/platform/toast';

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
  const submit = form.handleSubmit(
    async (values) => {
      try {
        await save(values);
      } catch (error) {
        if (error instanceof NetworkError) return;
        if (!(error instanceof ApiError)) throw error;
        for (const [apiPath, message] of Object.entries(error.fields)) {
          form.setError(getFormPath(apiPath) as FieldPath<Values>, { message });
        }
      }
    },
    () => showErrorToast('Some details need another look.'),
  );
  return () => void submit();
}
