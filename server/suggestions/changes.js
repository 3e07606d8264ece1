import { setImmediate } from 'node:timers/promises';

const PAGE = 2000;

/**
 * Returns `readChanges(onRow)`, which visits the rows of a table that were written since it last
 * ran, and the first time all of them. Writes commit in the order of their change numbers, so none
 * is missed, whichever process made it.
 */
export const followTable = (db, table, columns) => {
  let last = { changeNumber: 0, number: 0 };

  const nextPage = () =>
    db
      .selectFrom(table)
      .select(['changeNumber', 'number', ...columns])
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('changeNumber', 'number'), '>', tuple(last.changeNumber, last.number))
      )
      .orderBy('changeNumber')
      .orderBy('number')
      .limit(PAGE)
      .execute();

  return async (onRow) => {
    for (;;) {
      const rows = await nextPage();
      rows.forEach(onRow);
      last = rows.at(-1) ?? last;
      if (rows.length < PAGE) return;
      // SQLite answers at once, so other requests get a turn only if they are given one.
      await setImmediate();
    }
  };
};
