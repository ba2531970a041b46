import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// The server sends these precompressed copies to the browsers that accept them.
const exportUrl = new URL('../packages/mobile/dist/', import.meta.url);
const filePaths = (await readdir(exportUrl, { recursive: true })).filter((filePath) =>
  /\.(js|css|wasm|ico)$/.test(filePath),
);

await Promise.all(
  filePaths.map(async (filePath) => {
    const content = await readFile(new URL(filePath, exportUrl));
    await writeFile(new URL(`${filePath}.br`, exportUrl), await promisify(brotliCompress)(content));
    await writeFile(
      new URL(`${filePath}.gz`, exportUrl),
      await promisify(gzip)(content, { level: 9 }),
    );
  }),
);
