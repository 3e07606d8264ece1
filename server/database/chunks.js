// A statement takes a limited number of parameters, so long lists go in several.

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

export const insertRows = (db, table, rows) =>
  inChunks(rows, (chunk) => db.insertInto(table).values(chunk));
