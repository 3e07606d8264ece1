// Finds the routes of a list, without reading them. A trip is { number, stopCount, firstMinute,
// lastMinute }: a route, and when it can be boarded at From. `from` and `to` are meanings.

import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';

const cityCalls = (side) => sql`
  select * from "cityCalls" where "cityNumber" = ${`${side}City`}`;

const MINUTE = sql`cast(substr("time", 1, 2) as integer) * 60 + cast(substr("time", 4) as integer)`;

/** A stop's calls, in the shape of a city's. */
const stopCalls = (side) => sql`
  select stops."routeNumber", "sequence" as "firstStop", "sequence" as "lastStop", "stopCount",
    ${MINUTE} as "firstMinute", ${MINUTE} as "lastMinute"
  from "routeStops" stops cross join "cityCalls" calls
  where "placeNumber" = ${`${side}Stop`} and calls."cityNumber" = ${`${side}City`}
    and calls."routeNumber" = stops."routeNumber" and "stopCount" is not null`;

const callsAt = (side, isStop) => sql`(${(isStop ? stopCalls : cityCalls)(side)}) ${sql.id(side)}`;

const TRIP = sql`
  "from"."routeNumber" as "number", "from"."stopCount", "from"."firstMinute", "from"."lastMinute"`;

const sidesOf = (from, to) => ({
  fromCity: from.cityNumber,
  fromStop: from.placeNumber,
  toCity: to?.cityNumber,
  toStop: to?.placeNumber,
});

/**
 * Selects from the routes that call at From and later at To, as the rules' `findLeg` has it.
 * SQLite keeps the order of a cross join, and it's quicker to start from the quieter end.
 */
const selectBetween = (selection) => {
  const queries = new Map();
  return (db, from, to) => {
    const shape = [
      Boolean(from.placeNumber),
      Boolean(to.placeNumber),
      from.routeCount > to.routeCount,
    ];
    const key = shape.join();
    if (!queries.has(key)) {
      const [isFromStop, isToStop, isBackwards] = shape;
      const ends = [callsAt('from', isFromStop), callsAt('to', isToStop)];
      if (isBackwards) ends.reverse();
      const query = sql`
        select ${selection} from ${ends[0]} cross join ${ends[1]}
        where "to"."routeNumber" = "from"."routeNumber" and "to"."lastStop" > "from"."firstStop"`;
      queries.set(key, reusable(query));
    }
    return queries.get(key)(db, sidesOf(from, to));
  };
};

export const findTripsBetween = selectBetween(TRIP);

const selectCount = selectBetween(sql`count(*) as "count"`);

export const countTripsBetween = async (db, from, to) => (await selectCount(db, from, to))[0].count;

const selectLeaving = reusable(sql`
  select ${TRIP} from ${callsAt('from')} where "firstStop" < "stopCount" - 1`);

/** Every bus that can be boarded in a city. */
export const findTripsLeaving = (db, city) => selectLeaving(db, sidesOf(city));

const selectChanged = reusable(sql`
  select "from"."routeNumber" as "number", "from"."editNumber"
  from ${callsAt('from')} cross join ${callsAt('to')}
  where "from"."changeNumber" > ${'after'} and "to"."routeNumber" = "from"."routeNumber"
    and "to"."changeNumber" > ${'after'}`);

/** The routes that called at both cities and have changed after a write, as { number, editNumber }. */
export const findChangedRoutes = (db, from, to, after) =>
  selectChanged(db, { ...sidesOf(from, to), after });
