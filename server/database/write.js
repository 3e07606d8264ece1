import { oncePerObject } from '@local-bus-timetable/rules';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import { reusable } from './reusable.js';
import { unavailable } from '../refusal.js';

const LONGEST_WAIT_MS = 30_000;

const queueOf = oncePerObject(() => pLimit(1));

const transact = ({ db, clock }, work) =>
  db.transaction().execute(async (transaction) => {
    const { changeNumber } = await transaction
      .updateTable('lastChange')
      .set({ changeNumber: sql`"changeNumber" + 1` })
      .returning('changeNumber')
      .executeTakeFirstOrThrow();
    const now = clock();
    return work({ db: transaction, number: changeNumber, now, time: new Date(now).toISOString() });
  });

/**
 * Runs `work(change)` as one transaction, where `change` is { db, number, now, time }.
 * It starts by raising the change number, which locks out every other writer in every process:
 * what `work` reads stays true until it commits, and no two writes can deadlock.
 * A process's writes queue here, since waiting for that lock would use up the reads' connections.
 */
export const write = (store, work) => {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  return queueOf(store.db)(() => {
    if (performance.now() > deadline) throw unavailable();
    return transact(store, work);
  });
};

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
