// Builds the web app and its service worker, with each text file compressed beforehand for the
// server to send as it is.

import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { buildServiceWorker } from './buildServiceWorker.js';
import { APP_FOLDER, runExpo } from './expo.js';

const output = path.resolve(APP_FOLDER, process.argv[2] ?? 'dist');

await runExpo(['export', '--platform', 'web', '--output-dir', output]);
await buildServiceWorker(output);

for (const name of await readdir(output, { recursive: true })) {
  if (!/\.(js|html|css)$/.test(name)) continue;
  const file = path.join(output, name);
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  await writeFile(`${file}.br`, brotliCompressSync(bytes));
}
