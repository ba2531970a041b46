import { readLocalFile } from '@/platform/read-local-file';
import { fetchUpload } from './client';

interface UploadOptions<Body> {
  body: Body;
  bodySerializer: () => FormData;
  fetch: typeof fetchUpload;
}

/** Options for a multipart call. The value of `body[fileField]` is the URI of a local image. */
export async function createUploadOptions<Body extends Record<string, string | undefined>>(
  body: Body,
  fileField: keyof Body,
): Promise<UploadOptions<Body>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value === undefined) continue;
    if (name === fileField) form.append(name, await readLocalFile(value), 'image.jpg');
    else form.append(name, value);
  }
  return { body, bodySerializer: () => form, fetch: fetchUpload };
}
