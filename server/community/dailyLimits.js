import { DAILY_LIMITS, dayOf, indiaMinute, PROBLEMS } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { forbidden, Refusal } from '../refusal.js';

/** Counts a write that is no repeat, and notes it as `countedAs`. A later refusal takes it back. */
export const countTowardsLimit = async (change, installId, kind, limit = DAILY_LIMITS[kind]) => {
  const day = dayOf(indiaMinute(change.now));
  const countToday = sql`case when "dailyCounts"."day" = ${day} then "dailyCounts"."count" + 1 else 1 end`;
  const { count } = await change.db
    .insertInto('dailyCounts')
    .values({ installId, kind, day, count: 1 })
    .onConflict((row) => row.columns(['installId', 'kind']).doUpdateSet({ day, count: countToday }))
    .returning('count')
    .executeTakeFirst();
  if (count > limit) {
    const message = PROBLEMS.dailyLimit[kind];
    throw kind === 'appeal'
      ? forbidden('blocked', message)
      : new Refusal(429, 'daily_limit', message);
  }
  change.countedAs = kind;
};

export const findRoutesLeft = async (db, installId, now, routesPerDay) => {
  const today = await db
    .selectFrom('dailyCounts')
    .select('count')
    .where('installId', '=', installId)
    .where('kind', '=', 'route')
    .where('day', '=', dayOf(indiaMinute(now)))
    .executeTakeFirst();
  return Math.max(0, routesPerDay - (today?.count ?? 0));
};
