import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

export const sqliteDialect = (path) => {
  const database = new Database(path, { timeout: 5000 });
  database.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose an acknowledged write in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('journal_size_limit = 67108864');

  // Kysely prepares every query anew, which takes longer than running a short one.
  const statements = new LRUCache({ max: 300, memoMethod: (text) => database.prepare(text) });
  return new SqliteDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
};
