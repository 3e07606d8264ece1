import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';

const LOCK_WAIT_MS = 5000;
const LOCK_RETRY_MS = 10;

// Kysely would migrate outside a transaction, so that a crash could leave half of the tables.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Driver extends SqliteDriver {
  #database;
  #connection;

  constructor(config) {
    super(config);
    this.#database = config.database;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return (this.#connection ??= {
      executeQuery: (query) => this.#executeWhenUnlocked(connection, query),
      streamQuery: (query) => connection.streamQuery(query),
    });
  }

  // SQLite's own wait for another process's lock would stop the whole server, reads and all.
  async #executeWhenUnlocked(connection, query) {
    let deadline;
    for (;;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        deadline ??= performance.now() + LOCK_WAIT_MS;
        if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      }
      // Outside a transaction, other requests can use the connection meanwhile.
      const canLend = !this.#database.inTransaction;
      if (canLend) await super.releaseConnection();
      await sleep(LOCK_RETRY_MS);
      if (canLend) await super.acquireConnection();
    }
  }

  // A transaction that reads before it writes fails, rather than waits, if another process is writing.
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
  const database = new Database(path, { timeout: LOCK_WAIT_MS });
  switchToWal(database);
  database.pragma('busy_timeout = 0');
  // A hardened service may have no temporary folder to write to.
  database.pragma('temp_store = MEMORY');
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
