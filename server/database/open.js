import { Kysely } from 'kysely';

import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//i.test(url);

/** Opens a SQLite file, ":memory:" or a postgres:// address, and brings its tables up to date. */
export const openDatabase = async (url) => {
  const isPostgres = isPostgresUrl(url);
  const db = new Kysely({ dialect: isPostgres ? postgresDialect(url) : sqliteDialect(url) });
  try {
    await migrate(db, isPostgres);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
