import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { APP_FOLDER } from './expo.js';
import { HASHED_FILE } from '../server/http/web.js';

const NAME = 'serviceWorker.js';

const APP_FILE = /\.(html|js|css|png|ico|ttf|webmanifest)$/;

const describeFile = async (folder, name) => {
  const url = `/${name.replaceAll(path.sep, '/')}`;
  const hash = createHash('sha256')
    .update(await readFile(path.join(folder, name)))
    .digest('base64');
  return {
    url,
    // With no revision, the copy that the page has just downloaded is used.
    revision: HASHED_FILE.test(url) ? null : hash,
    // A server that is upgraded during the download must not leave a mix of two versions.
    integrity: `sha256-${hash}`,
  };
};

/** Writes the service worker of the web app in `folder`. It changes whenever any file does. */
export const buildServiceWorker = async (folder) => {
  const names = await readdir(folder, { recursive: true });
  const appFiles = names.filter((name) => APP_FILE.test(name) && name !== NAME).sort();
  const files = await Promise.all(appFiles.map((name) => describeFile(folder, name)));
  await build({
    entryPoints: [path.join(APP_FOLDER, NAME)],
    outfile: path.join(folder, NAME),
    bundle: true,
    minify: true,
    target: 'es2018',
    define: { FILES: JSON.stringify(files) },
  });
};
