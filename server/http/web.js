import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { notFound } from '../refusal.js';

export const WEB_APP_FOLDER = fileURLToPath(new URL('../../app/dist', import.meta.url));

const API_PATH =
  /^\/(routes|journeys|cities|places|reports|me|moderation|announcements|push-token|config|health)([/?]|$)/;
const APP_LINK = /^\/(results|city\/[^/?]+|bus\/[^/?]+)?(\?|$)/;

/** Expo puts a hash of the content in these files' names. */
export const HASHED_FILE = /[-.][\da-f]{32}[.@]/;

export const hasWebApp = (folder) => existsSync(join(folder, 'index.html'));

const isForApp = ({ method, url, headers }) =>
  ['GET', 'HEAD'].includes(method) &&
  !API_PATH.test(url) &&
  (APP_LINK.test(url) || headers.accept?.includes('text/html'));

/** Serves the built web app's files, and its page for every link that the app handles. */
export const serveWebApp = async (app, folder) => {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    suppressWarning: true,
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    const isFile = reply.hasHeader('last-modified');
    if (isFile) reply.header('vary', 'accept-encoding');
    // An ETag is a file's size and date, and two builds of this one can share both.
    if (request.url === '/serviceWorker.js') reply.header('cache-control', 'no-store');
    if (!reply.hasHeader('cache-control')) {
      const isImmutable = isFile && HASHED_FILE.test(request.url);
      reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    }
    done();
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (!isForApp(request)) throw notFound('There is nothing at this address.');
    if (!hasWebApp(folder)) throw notFound('The web app is not built. Run "npm install".');
    return reply.header('cache-control', 'no-cache').sendFile('index.html');
  });
};
