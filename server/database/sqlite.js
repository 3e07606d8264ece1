// Reads are quickest on the main thread. Writes have a thread of their own, so that no read waits
// for a long write, for the disk, or for another process's lock.

import { SqliteAdapter, SqliteDialect } from 'kysely';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

import { connect } from './sqliteFile.js';

// Kysely would migrate outside a transaction, so that a crash could leave half of the tables.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const connectOnThread = (path) => {
  const thread = new Worker(new URL('sqliteThread.js', import.meta.url), { workerData: path });
  const inTurn = pLimit(1);
  const ask = (query) =>
    inTurn(async () => {
      thread.postMessage(query);
      const [{ result, error }] = await once(thread, 'message');
      if (error) throw Object.assign(new Error(error.message), error);
      return result;
    });
  return {
    run: ({ sql, parameters }) => ask({ sql, parameters }),
    close: () => ask(null).finally(() => thread.terminate()),
  };
};

const createDriver = (path) => {
  // A database in memory has only the connection that made it.
  const reader = path === ':memory:' ? undefined : connect(path);
  const writer = reader ? connectOnThread(path) : connect(path);
  const inTurn = pLimit(1);
  const command = async (sql) => writer.run({ sql, parameters: [] });

  return {
    init: async () => {},
    acquireConnection: async () => ({
      async executeQuery(query) {
        if (this.endTurn) return writer.run(query);
        return reader?.onlyReads(query) ? reader.run(query) : inTurn(writer.run, query);
      },
    }),
    beginTransaction: async (connection, { accessMode }) => {
      connection.endTurn = await new Promise((onTurn) => inTurn(() => new Promise(onTurn)));
      // One that reads before it writes would fail, rather than wait, if another process is writing.
      await command(accessMode === 'read only' ? 'begin' : 'begin immediate');
    },
    commitTransaction: () => command('commit'),
    // On a full disk SQLite has rolled back already, and saying so would hide the cause.
    rollbackTransaction: () => command('rollback').catch(() => {}),
    releaseConnection: async (connection) => connection.endTurn?.(),
    destroy: () =>
      inTurn(async () => {
        reader?.close();
        await writer.close();
      }),
  };
};

export const createDialect = (path) =>
  Object.assign(new SqliteDialect({}), {
    createAdapter: () => new Adapter(),
    createDriver: () => createDriver(path),
  });
