// A statement takes a limited number of parameters, so long lists go in several.

import { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';

const CHUNK = 500;

export const chunksOf = (items, size = CHUNK) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );

/** Runs `query(chunk)` for each chunk of the items, and joins the rows. */
export const inChunks = async (items, query) => {
  const results = [];
  for (const chunk of chunksOf(items)) results.push(await query(chunk).execute());
  return results.flat();
};

// Building the text of a long insert takes longer than running it.
const insertTexts = new LRUCache({ max: 50, memoMethod: (key, stale, { context }) => context() });

const replacing = (key, columns) => (conflict) =>
  conflict
    .columns(key)
    .doUpdateSet(({ ref }) =>
      Object.fromEntries(
        columns.filter((name) => !key.includes(name)).map((name) => [name, ref(`excluded.${name}`)])
      )
    );

/** A column that only some rows have is null in the others. With a `key`, rows replace their likes. */
export const insertRows = async (db, table, rows, key) => {
  const blank = {};
  for (const row of rows) for (const name in row) blank[name] = 0;
  const columns = Object.keys(blank);
  for (const chunk of chunksOf(rows)) {
    const build = () =>
      db
        .insertInto(table)
        .values(chunk.map(() => blank))
        .$if(Boolean(key), (query) => query.onConflict(replacing(key, columns)))
        .compile().sql;
    const shape = [db.getExecutor().adapter.constructor.name, table, columns, chunk.length, key];
    const values = [];
    for (const row of chunk) for (const name of columns) values.push(row[name] ?? null);
    await db.executeQuery(
      CompiledQuery.raw(insertTexts.memo(shape.join(), { context: build }), values)
    );
  }
};
