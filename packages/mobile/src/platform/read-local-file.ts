import { File } from 'expo-file-system';

/** A local file as a form part. The native `fetch` refuses `{ uri, name, type }` objects. */
export async function readLocalFile(uri: string): Promise<Blob> {
  return new File(uri);
}
