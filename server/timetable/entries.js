// Finds the routes of a list, without reading them. An entry is { number, stopCount, firstMinute,
// lastMinute }: a route, and when it can be boarded at From. `from` and `to` are ends.

import { groupBy } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';

// A query is compiled once for each shape of end. That is how many cities a town is stored as or,
// below zero, how many places a stop is.
const shapeOf = ({ cities, placeNumbers }) => (placeNumbers ? -cities.length : cities.length);

const byShape = (make) => {
  const queries = {};
  return (...shape) => (queries[shape] ??= reusable((itemsOf) => make(...shape, itemsOf)));
};

const valuesOf = (ends) => {
  const values = {};
  for (const side of ['from', 'to']) {
    ends[side]?.cities.forEach(({ cityNumber, placeNumber }, index) => {
      values[`${side}City${index}`] = cityNumber;
      values[`${side}Stop${index}`] = placeNumber;
    });
  }
  return values;
};

const oneOf = (name, shape) =>
  sql`in (${sql.join(Array.from({ length: Math.abs(shape) }, (_, index) => name + index))})`;

const cityCalls = (side, shape) => sql`
  select * from "cityCalls" where "cityNumber" ${oneOf(`${side}City`, shape)}`;

const MINUTE = sql`cast(substr("time", 1, 2) as integer) * 60 + cast(substr("time", 4) as integer)`;

/** A stop's calls, in the shape of a city's. */
const stopCalls = (side, shape) => sql`
  select stops."routeNumber", "sequence" as "firstStop", "sequence" as "lastStop", "stopCount",
    ${MINUTE} as "firstMinute", ${MINUTE} as "lastMinute"
  from "routeStops" stops cross join "cityCalls" calls
  where "placeNumber" ${oneOf(`${side}Stop`, shape)} and calls."cityNumber" = stops."cityNumber"
    and calls."routeNumber" = stops."routeNumber" and "stopCount" is not null`;

const callsAt = (side, shape) =>
  sql`(${(shape < 0 ? stopCalls : cityCalls)(side, shape)}) ${sql.id(side)}`;

const entryAt = (side) =>
  sql.join([
    sql`${sql.id(side, 'routeNumber')} as "number"`,
    ...['stopCount', 'firstMinute', 'lastMinute'].map((column) => sql.id(side, column)),
  ]);

/** A route that calls at two spellings of a town is found twice. */
const onceEach = (entries, ...ends) =>
  ends.every(({ cities }) => cities.length === 1)
    ? entries
    : [...groupBy(entries, ({ number }) => number).values()].map(([entry, ...others]) => {
        for (const { firstMinute, lastMinute } of others) {
          entry.firstMinute = Math.min(entry.firstMinute, firstMinute);
          entry.lastMinute = Math.max(entry.lastMinute, lastMinute);
        }
        return entry;
      });

// SQLite keeps the order of a cross join, and it's quicker to start from the quieter end.
const selectBetween = byShape((fromShape, toShape, isBackwards) => {
  const ends = [callsAt('from', fromShape), callsAt('to', toShape)];
  if (isBackwards) ends.reverse();
  return sql`
    select ${entryAt('from')} from ${ends[0]} cross join ${ends[1]}
    where "to"."routeNumber" = "from"."routeNumber" and "to"."lastStop" > "from"."firstStop"`;
});

/** The routes that call at From and later at To, as the rules' `findLeg` has it. */
export const findEntriesBetween = async (db, from, to) => {
  const select = selectBetween(
    shapeOf(from),
    shapeOf(to),
    from.routeCount * to.cities.length > to.routeCount * from.cities.length
  );
  return onceEach(await select(db, valuesOf({ from, to })), from, to);
};

const selectAt = byShape(
  (side, shape) => sql`
    select ${entryAt(side)} from ${callsAt(side, shape)}
    where ${side === 'from' ? sql`"firstStop" < "stopCount" - 1` : sql`"lastStop" > 0`}`
);

/** Every bus that leaves From, or that reaches To, as `side` says. */
export const findEntriesAt = async (db, side, ends) =>
  onceEach(await selectAt(side, shapeOf(ends[side]))(db, valuesOf(ends)), ends[side]);

const selectVia = byShape((side, shape, itemsOf) => {
  const [earlier, later] = side === 'from' ? ['from', 'via'] : ['via', 'to'];
  // The plus makes SQLite go through the route's few cities, not those cities' many routes.
  return sql`
    select ${entryAt(side)} from ${callsAt(side, shape)} where exists (
      select 1 from "cityCalls" via
      where via."routeNumber" = ${sql.id(side, 'routeNumber')}
        and +via."cityNumber" in (
          select "number" from "cities" where "townNumber" in (${itemsOf('towns', 'integer')}))
        and ${sql.id(later, 'lastStop')} > ${sql.id(earlier, 'firstStop')})`;
});

/** Those of them that call at one of these towns, after From or before To. */
export const findEntriesVia = async (db, side, ends, townNumbers) => {
  const values = { ...valuesOf(ends), towns: JSON.stringify(townNumbers) };
  return onceEach(await selectVia(side, shapeOf(ends[side]))(db, values), ends[side]);
};

const selectChanged = byShape(
  (fromShape, toShape) => sql`
    select "from"."routeNumber" as "number", max("from"."editNumber") as "editNumber"
    from ${callsAt('from', fromShape)} cross join ${callsAt('to', toShape)}
    where "from"."changeNumber" > ${'after'} and "to"."routeNumber" = "from"."routeNumber"
      and "to"."changeNumber" > ${'after'}
    group by "from"."routeNumber"`
);

/** The routes that called at both towns and have changed after a write, as { number, editNumber }. */
export const findChangedRoutes = (db, from, to, after) =>
  selectChanged(from.cities.length, to.cities.length)(db, { ...valuesOf({ from, to }), after });
