import { existsSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { CommandError } from './commandError.js';
import { setting } from './settings.js';
import { isPostgresUrl, openDatabase } from '../database/open.js';
import { describeError } from '../log.js';

/** Never the address itself, which may hold a password. */
export const describeDatabase = (url) => (isPostgresUrl(url) ? 'PostgreSQL' : resolve(url));

export const connect = async (url) => {
  try {
    if (!isPostgresUrl(url)) mkdirSync(dirname(url), { recursive: true });
    return await openDatabase(url);
  } catch (error) {
    const cause = describeError(error);
    throw new CommandError(`Can't open the database (${describeDatabase(url)}): ${cause}.`);
  }
};

/** For commands that copy the database: opening a mistyped path would make an empty one. */
export const requireSqliteFile = (url) => {
  if (!existsSync(url)) {
    throw new CommandError(`There is no database at ${resolve(url)}. Set DATABASE_URL.`);
  }
};

export const withDatabase = async (work, url = setting('DATABASE_URL')) => {
  const db = await connect(url);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
