// The messages still to send and the receipts still to read. They live in the database, so that a
// restart carries on where it stopped and several processes never send the same one.

import { sql } from 'kysely';

import { insertRows } from '../database/chunks.js';

/** Expo takes 100 messages a request and 600 a second. */
const BATCH = 100;
export const TURN_MS = 200;

/** A batch whose process died is taken up again after this long. */
const CLAIM_MS = 2 * 60_000;

const TOKENS_PER_STEP = 1000;

/** Gives the next tokens a delivery of the oldest announcement that hasn't reached them all. */
export const addDeliveries = async (db, now) => {
  const announcement = await db
    .selectFrom('announcements')
    .select(['number', 'pushCursor'])
    .where('pushCursor', 'is not', null)
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();
  if (!announcement) return false;
  const { number, pushCursor } = announcement;
  const tokens = await db
    .selectFrom('pushTokens')
    .select('token')
    .where('token', '>', pushCursor)
    .orderBy('token')
    .limit(TOKENS_PER_STEP)
    .execute();

  await db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('announcements')
      .set({ pushCursor: tokens.length < TOKENS_PER_STEP ? null : tokens.at(-1).token })
      .where('number', '=', number)
      .where('pushCursor', '=', pushCursor)
      .executeTakeFirst();
    // Another process got here first.
    if (numUpdatedRows === 0n) return;
    const delivery = { announcementNumber: number, attempts: 0, dueAt: now };
    const rows = tokens.map(({ token }) => ({ ...delivery, token }));
    await insertRows(transaction, 'pushDeliveries', rows);
  });
  return true;
};

const findDue = (db, now, limit) =>
  db
    .selectFrom('pushDeliveries')
    .selectAll()
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('token')
    .limit(limit)
    .execute();

export const hasDueDeliveries = async (db, now) => (await findDue(db, now, 1)).length > 0;

export const saveDeliveries = async (db, deliveries) => {
  if (deliveries.length === 0) return;
  const columns = ['ticketId', 'attempts', 'dueAt'];
  const updates = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
  await db
    .insertInto('pushDeliveries')
    .values(deliveries)
    .onConflict((row) => row.columns(['announcementNumber', 'token']).doUpdateSet(updates))
    .execute();
};

/** A batch for this process alone. It is empty while it's too soon to call Expo again. */
export const claimDeliveries = (db, now) =>
  db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('pushTurn')
      .set({ freeAt: now + TURN_MS })
      // A turn so far ahead was taken before the clock was put back.
      .where((eb) => eb('freeAt', '<=', now).or('freeAt', '>', now + CLAIM_MS))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return [];
    const claimed = (await findDue(transaction, now, BATCH)).map((delivery) => ({
      ...delivery,
      attempts: delivery.attempts + 1,
      dueAt: now + CLAIM_MS,
    }));
    await saveDeliveries(transaction, claimed);
    return claimed;
  });

export const removeDeliveries = async (db, deliveries) => {
  if (deliveries.length === 0) return;
  const keys = deliveries.map(({ announcementNumber, token }) => ({ announcementNumber, token }));
  await db
    .deleteFrom('pushDeliveries')
    .where((eb) => eb.or(keys.map((key) => eb.and(key))))
    .execute();
};
