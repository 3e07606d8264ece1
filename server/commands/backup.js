import { sql } from 'kysely';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { CommandError } from './commandError.js';
import { withDatabase, withDatabaseOrNew } from './database.js';
import { setting } from './settings.js';
import { copyData, countRows } from '../database/copy.js';
import { isPostgresUrl } from '../database/open.js';

const UNFINISHED = /^\.unfinished-backup-(\d+)$/;

const remove = (path) => rmSync(path, { recursive: true, force: true });

const isRunning = (pid) => {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch ({ code }) {
    return code !== 'ESRCH';
  }
};

/** A power cut or a SIGKILL gives a backup no chance to clear up after itself. */
const removeAbandoned = (folder) => {
  for (const name of readdirSync(folder)) {
    const [, pid] = name.match(UNFINISHED) ?? [];
    if (pid && !isRunning(Number(pid))) remove(join(folder, name));
  }
};

/** Has `fill` write a file that gets its name only when it is whole. */
const writeWhole = async (path, fill) => {
  const folder = join(dirname(path), `.unfinished-backup-${process.pid}`);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => {
      remove(folder);
      process.kill(process.pid, signal);
    });
  }
  mkdirSync(dirname(path), { recursive: true });
  removeAbandoned(dirname(path));
  mkdirSync(folder);
  try {
    const unfinished = join(folder, 'backup.sqlite');
    // It holds install IDs, so only its owner may read it.
    writeFileSync(unfinished, '', { mode: 0o600 });
    const result = await fill(unfinished);
    renameSync(unfinished, path);
    return result;
  } finally {
    remove(folder);
  }
};

const copyPostgres = (db, path) =>
  withDatabaseOrNew((file) => file.transaction().execute((target) => copyData(db, target)), path);

const copySqlite = (db, path) => sql`vacuum into ${path}`.execute(db);

/** A backup is a SQLite file, whichever database it is of. */
export const backup = async (name) => {
  const copy = isPostgresUrl(setting('DATABASE_URL')) ? copyPostgres : copySqlite;
  const path = resolve(name);
  if (existsSync(path)) throw new CommandError(`${path} exists. Give the backup a new name.`);

  const routes = await withDatabase((db) =>
    writeWhole(path, async (unfinished) => {
      await copy(db, unfinished);
      return withDatabase((copied) => countRows(copied, 'routes'), unfinished);
    })
  );
  console.log(
    `Backed up ${routes.toLocaleString('en-US')} route${routes === 1 ? '' : 's'} to ${path}`
  );
};
