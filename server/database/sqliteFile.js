import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const LOCK_WAIT_MS = 5000;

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

/** Rows are read as arrays, since better-sqlite3 is slow to make objects. */
const prepare = (database, sql) => {
  const statement = database.prepare(sql);
  if (!statement.reader) return { statement };
  const names = statement.columns().map(({ name }) => name);
  const asRow = (values) => {
    const row = {};
    for (let at = 0; at < names.length; at += 1) row[names[at]] = values[at];
    return row;
  };
  return { statement: statement.raw(), asRow };
};

/** One connection, which runs each query at once and answers as Kysely expects. */
export const connect = (path) => {
  const database = new Database(path, { timeout: LOCK_WAIT_MS });
  switchToWal(database);
  // A hardened service may have no temporary folder to write to.
  database.pragma('temp_store = MEMORY');
  // WAL's default, NORMAL, can lose an acknowledged write in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('journal_size_limit = 67108864');

  // Preparing a short query takes longer than running it.
  const statements = new LRUCache({ max: 200, memoMethod: (sql) => prepare(database, sql) });
  return {
    onlyReads: ({ sql }) => statements.memo(sql).statement.readonly,
    run: ({ sql, parameters }) => {
      const { statement, asRow } = statements.memo(sql);
      if (asRow) return { rows: statement.all(parameters).map(asRow) };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    close: () => {
      database.close();
    },
  };
};
