import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { CommandError } from './commandError.js';
import { requireSqliteFile, withDatabase } from './database.js';
import { setting } from './settings.js';
import { copyData, countRows } from '../database/copy.js';
import { isPostgresUrl } from '../database/open.js';

const copyPostgres = (db, path) =>
  withDatabase((file) => file.transaction().execute((target) => copyData(db, target)), path);

const copySqlite = (db, path) => sql`vacuum into ${path}`.execute(db);

/** A backup is a SQLite file, whichever database it is of. */
export const backup = async (name) => {
  const url = setting('DATABASE_URL');
  const path = resolve(name);
  if (!isPostgresUrl(url)) requireSqliteFile(url);
  if (existsSync(path)) throw new CommandError(`${path} exists. Give the backup a new name.`);

  // It gets its name only when it is whole. It holds install IDs, so only its owner may read it.
  const unfinished = `${path}.${process.pid}.unfinished`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(unfinished, '', { mode: 0o600 });
  try {
    await withDatabase((db) => (isPostgresUrl(url) ? copyPostgres : copySqlite)(db, unfinished));
    const routes = await withDatabase((copy) => countRows(copy, 'routes'), unfinished);
    await rename(unfinished, path);
    console.log(
      `Backed up ${routes.toLocaleString('en-US')} route${routes === 1 ? '' : 's'} to ${path}`
    );
  } finally {
    await rm(unfinished, { force: true });
  }
};
