import { mkdirSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { CommandError } from './commandError.js';
import { setting } from './settings.js';
import { isPostgresUrl, openDatabase } from '../database/open.js';
import { describeError } from '../log.js';

/** Never the address itself, which may hold a password. */
export const describeDatabase = (url) => (isPostgresUrl(url) ? 'PostgreSQL' : resolve(url));

const noDatabase = (url) =>
  new CommandError(
    `There is no database ${isPostgresUrl(url) ? 'of buses in' : 'at'} ${describeDatabase(url)}. Set DATABASE_URL to the server's.`
  );

const use = async (url, work, onNew) => {
  const db = await openDatabase(url, { onNew }).catch((error) => {
    if (error instanceof CommandError) throw error;
    const cause = describeError(error);
    throw new CommandError(`Can't open the database (${describeDatabase(url)}): ${cause}.`);
  });
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};

/** The database must exist: with a mistyped path, a command would seem to work and do nothing. */
export const withDatabase = async (work, url = setting('DATABASE_URL')) => {
  const refuse = () => {
    throw noDatabase(url);
  };
  // Opening a file would already make it.
  if (!isPostgresUrl(url) && !statSync(url, { throwIfNoEntry: false })?.size) refuse();
  return use(url, work, refuse);
};

/** For the commands that may be the first to use a database. `onNew` hears if they are. */
export const withDatabaseOrNew = async (work, url, onNew) => {
  if (!isPostgresUrl(url)) mkdirSync(dirname(url), { recursive: true });
  return use(url, work, onNew);
};
