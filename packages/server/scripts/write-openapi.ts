import { readFile, writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi';
import { liveEventSources, routes } from '../src/routes';

const documentUrl = new URL('../openapi.json', import.meta.url);
const documentText = `${JSON.stringify(createOpenApiDocument(routes, liveEventSources), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(documentUrl, documentText);
} else if ((await readFile(documentUrl, 'utf8')) !== documentText) {
  console.error('openapi.json differs from the route declarations; run `npm run api:generate`.');
  process.exitCode = 1;
}
