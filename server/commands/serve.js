import { isIPv6 } from 'node:net';

import { CommandError } from './commandError.js';
import { describeDatabase, withDatabase } from './database.js';
import { setting } from './settings.js';
import { buildApp } from '../http/app.js';
import { hasWebApp, WEB_APP_FOLDER } from '../http/web.js';
import { seedRoutes } from '../timetable/seed.js';

/** How long a stop waits for requests that are under way. */
const GRACE_MS = 5000;

const readServerSettings = () => ({
  host: setting('HOST'),
  port: setting('PORT'),
  requestsPerMinute: setting('REQUESTS_PER_MINUTE'),
  trustProxy: setting('TRUST_PROXY').join(',') || false,
});

const listen = async (app, { host, port }) => {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new CommandError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Can't listen on ${host}, port ${port} (${error.code}). Check HOST and PORT.`
    );
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
};

const stopSignal = () =>
  new Promise((resolve) => ['SIGTERM', 'SIGINT'].forEach((name) => process.on(name, resolve)));

const serveUntilStopped = async (options, description) => {
  const app = await buildApp(options);
  const address = await listen(app, options);
  const stopped = stopSignal();
  console.log(`Local Bus Timetable is at ${address} (${description})`);
  if (!hasWebApp(WEB_APP_FOLDER))
    console.log('The web app is not built, so this is the API alone.');

  await stopped;
  const giveUp = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearTimeout(giveUp);
};

export const serve = async () => {
  const settings = readServerSettings();
  const url = setting('DATABASE_URL');
  await withDatabase(async (db) => {
    await serveUntilStopped({ db, ...settings }, `data in ${describeDatabase(url)}`);
  }, url);
};

/** Sends no push, and keeps nothing. */
export const demo = async () => {
  const settings = readServerSettings();
  const { default: sampleBuses } = await import('../demo/sampleBuses.js');
  await withDatabase(async (db) => {
    const { length } = await seedRoutes({ db, clock: Date.now }, sampleBuses());
    const description = `${length} sample buses; nothing is kept`;
    await serveUntilStopped({ db, isDemo: true, ...settings }, description);
  }, ':memory:');
};
