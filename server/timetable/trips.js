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

const callsAt = (side, isOneStop) =>
  sql`(${(isOneStop ? stopCalls : cityCalls)(side)}) ${sql.id(side)}`;

const tripAt = (side) =>
  sql.join([
    sql`${sql.id(side, 'routeNumber')} as "number"`,
    ...['stopCount', 'firstMinute', 'lastMinute'].map((column) => sql.id(side, column)),
  ]);

const sidesOf = (from, to) => ({
  fromCity: from?.cityNumber,
  fromStop: from?.placeNumber,
  toCity: to?.cityNumber,
  toStop: to?.placeNumber,
});

/** A query that is compiled once for each of its shapes, which are the arguments of `make`. */
const byShape = (make) => {
  const queries = {};
  return (...shape) => (queries[shape] ??= reusable((itemsOf) => make(...shape, itemsOf)));
};

const isStop = (end) => Boolean(end.placeNumber);

/**
 * Selects from the routes that call at From and later at To, as the rules' `findLeg` has it.
 * SQLite keeps the order of a cross join, and it's quicker to start from the quieter end.
 */
const selectBetween = (selection) => {
  const select = byShape((isFromStop, isToStop, isBackwards) => {
    const ends = [callsAt('from', isFromStop), callsAt('to', isToStop)];
    if (isBackwards) ends.reverse();
    return sql`
      select ${selection} from ${ends[0]} cross join ${ends[1]}
      where "to"."routeNumber" = "from"."routeNumber" and "to"."lastStop" > "from"."firstStop"`;
  });
  return (db, from, to) =>
    select(isStop(from), isStop(to), from.routeCount > to.routeCount)(db, sidesOf(from, to));
};

export const findTripsBetween = selectBetween(tripAt('from'));

const selectCount = selectBetween(sql`count(*) as "count"`);

export const countTripsBetween = async (db, from, to) => (await selectCount(db, from, to))[0].count;

const selectAt = byShape(
  (side, isOneStop) => sql`
    select ${tripAt(side)} from ${callsAt(side, isOneStop)}
    where ${side === 'from' ? sql`"firstStop" < "stopCount" - 1` : sql`"lastStop" > 0`}`
);

/** Every bus that leaves From, or that reaches To, as `side` says. */
export const findTripsAt = (db, side, ends) =>
  selectAt(side, isStop(ends[side]))(db, sidesOf(ends.from, ends.to));

const selectVia = byShape((side, isOneStop, itemsOf) => {
  const [earlier, later] = side === 'from' ? ['from', 'via'] : ['via', 'to'];
  // The plus makes SQLite go through the route's few cities, not those cities' many routes.
  return sql`
    select ${tripAt(side)} from ${callsAt(side, isOneStop)} where exists (
      select 1 from "cityCalls" via
      where via."routeNumber" = ${sql.id(side, 'routeNumber')}
        and +via."cityNumber" in (${itemsOf('cities', 'integer')})
        and ${sql.id(later, 'lastStop')} > ${sql.id(earlier, 'firstStop')})`;
});

/** Those of them that call at one of these cities, after From or before To. */
export const findTripsVia = (db, side, ends, cityNumbers) =>
  selectVia(side, isStop(ends[side]))(db, {
    ...sidesOf(ends.from, ends.to),
    cities: JSON.stringify(cityNumbers),
  });

const selectChanged = reusable(sql`
  select "from"."routeNumber" as "number", "from"."editNumber"
  from ${callsAt('from')} cross join ${callsAt('to')}
  where "from"."changeNumber" > ${'after'} and "to"."routeNumber" = "from"."routeNumber"
    and "to"."changeNumber" > ${'after'}`);

/** The routes that called at both cities and have changed after a write, as { number, editNumber }. */
export const findChangedRoutes = (db, from, to, after) =>
  selectChanged(db, { ...sidesOf(from, to), after });
