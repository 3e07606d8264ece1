/**
 * A query of the busiest calls, compiled once for each database rather than on every request.
 * Its parameters are names, as in sql`… where "id" = ${'id'}`, and `run(db, values)` fills them in.
 */
export const reusable = (query) => {
  const compiled = new WeakMap();
  return async (db, values) => {
    if (!compiled.has(db)) compiled.set(db, query.compile(db));
    const template = compiled.get(db);
    const parameters = template.parameters.map((name) => values[name]);
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
};
