import { Kysely } from 'kysely';

import { migrate } from './migrate.js';

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//i.test(url);

/** Opens a SQLite file, ":memory:" or a postgres:// address, and brings its tables up to date. */
export const openDatabase = async (url) => {
  const isPostgres = isPostgresUrl(url);
  const { createDialect } = await import(isPostgres ? './postgres.js' : './sqlite.js');
  const db = new Kysely({ dialect: createDialect(url) });
  try {
    await migrate(db, isPostgres);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
