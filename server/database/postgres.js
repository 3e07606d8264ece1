import { PostgresDialect } from 'kysely';
import pg from 'pg';

const ignore = () => {};

export const createDialect = (connectionString) => {
  // Counts arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
    // Sooner, since a query that only we give up on would go on occupying its connection.
    lock_timeout: 25_000,
    // A process that freezes in a write must not keep the other processes from writing.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
};
