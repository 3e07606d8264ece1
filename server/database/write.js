import { sql } from 'kysely';

import { reusable } from './reusable.js';

/**
 * Runs `work(change)` as one transaction, where `change` is { db, number, now, time }.
 * It starts by raising the change number, which locks out every other writer in every process:
 * what `work` reads stays true until it commits, and no two writes can deadlock.
 */
export const write = ({ db, clock }, work) =>
  db.transaction().execute(async (transaction) => {
    const { changeNumber } = await transaction
      .updateTable('lastChange')
      .set({ changeNumber: sql`"changeNumber" + 1` })
      .returning('changeNumber')
      .executeTakeFirstOrThrow();
    const now = clock();
    return work({ db: transaction, number: changeNumber, now, time: new Date(now).toISOString() });
  });

/** The first free `number` of a table. Only inside `write` does it stay free. */
export const nextNumber = async (change, table) => {
  const { last } = await change.db
    .selectFrom(table)
    .select((eb) => eb.fn.max('number').as('last'))
    .executeTakeFirst();
  return (last ?? 0) + 1;
};

const selectLastChange = reusable(sql`select "changeNumber" from "lastChange"`);

export const lastChangeNumber = async (db) => (await selectLastChange(db))[0].changeNumber;
