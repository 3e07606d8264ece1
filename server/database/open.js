import { Kysely } from 'kysely';

import { migrate } from './migrate.js';

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//i.test(url);

const isNew = async (db) =>
  !(await db.introspection.getTables()).some(({ name }) => name === 'lastChange');

/**
 * Opens a SQLite file, ":memory:" or a postgres:// address, and brings its tables up to date.
 * `onNew` is called before the first tables are made, and may throw to prevent that.
 */
export const openDatabase = async (url, { onNew } = {}) => {
  const isPostgres = isPostgresUrl(url);
  const { createDialect } = await import(isPostgres ? './postgres.js' : './sqlite.js');
  const db = new Kysely({ dialect: createDialect(url) });
  try {
    if (onNew && (await isNew(db))) onNew();
    await migrate(db, isPostgres);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
