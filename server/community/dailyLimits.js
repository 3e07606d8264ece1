import { DAILY_LIMITS, dayOf, indiaMinute, PROBLEMS } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { Refusal } from '../refusal.js';

/** Counts a new route, vote or report. A refusal later in the write takes the count back. */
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
    throw new Refusal(429, 'daily_limit', PROBLEMS.dailyLimit[kind]);
  }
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
