import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

// Kysely would migrate outside a transaction, so that a crash could leave half of the tables.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// A transaction that reads before it writes fails, rather than waits, if another process is writing.
class Driver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Of two processes that meet on a new file, SQLite fails one at once rather than let it wait. */
const switchToWal = (database) => {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    database.exec('begin immediate; commit');
    switchToWal(database);
  }
};

export const createDialect = (path) => {
  const database = new Database(path, { timeout: 5000 });
  switchToWal(database);
  // WAL's default, NORMAL, can lose an acknowledged write in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('journal_size_limit = 67108864');

  // Kysely prepares every query anew, which takes longer than running a short one.
  const statements = new LRUCache({ max: 100, memoMethod: (text) => database.prepare(text) });
  const config = {
    database: {
      prepare: (text) => statements.memo(text),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createAdapter: () => new Adapter(),
    createDriver: () => new Driver(config),
  });
};
