// A thread's whole work: reads every page of a SQLite file, and throws if one is damaged.

import Database from 'better-sqlite3';
import { workerData as path } from 'node:worker_threads';

const database = new Database(path, { readonly: true });
try {
  if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') {
    throw new Database.SqliteError('database disk image is malformed', 'SQLITE_CORRUPT');
  }
} catch ({ message, code }) {
  // Only a plain Error keeps its message on the way out of a thread.
  throw Object.assign(new Error(message), { code });
} finally {
  database.close();
}
