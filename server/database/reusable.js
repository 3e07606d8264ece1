import { PostgresAdapter, sql } from 'kysely';

const compile = (query, db) => {
  const itemsOf = (name, type) =>
    db.getExecutor().adapter instanceof PostgresAdapter
      ? sql`select "value"::${sql.raw(type)} from json_array_elements_text(${name})`
      : sql`select "value" from json_each(${name})`;
  return (typeof query === 'function' ? query(itemsOf) : query).compile(db);
};

/**
 * A query of the busiest calls, compiled once for each database rather than on every request.
 * Its parameters are names, as in sql`… where "id" = ${'id'}`, and `run(db, values)` fills them in.
 * The query can be a function of `itemsOf(name, type)`, which selects from a JSON array.
 */
export const reusable = (query) => {
  const compiled = new WeakMap();
  return async (db, values) => {
    if (!compiled.has(db)) compiled.set(db, compile(query, db));
    const template = compiled.get(db);
    const parameters = template.parameters.map((name) => values[name]);
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
};
