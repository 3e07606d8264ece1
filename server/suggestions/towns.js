// Reads towns for the directory. Writes commit in the order of their change numbers, whichever
// process makes them, and leave that number on each city and place whose buses they change.

import {
  cityTarget,
  formerNames,
  groupBy,
  isNamedAsCity,
  stopTarget,
  suggestionsOfTown,
  targetKey,
  withOtherNames,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';
import { findPublicPlaces } from '../timetable/publicPlaces.js';

/** The numbers of the cities that changed or went after that change, and of their towns. */
export const findChangedCities = async (db, changeNumber) => {
  const { rows } = await sql`
    select "number", "townNumber" from "cities" where "number" in (
      select "number" from "cities" where "changeNumber" > ${changeNumber}
      union select "cityNumber" from "places" where "changeNumber" > ${changeNumber})
    union all select "number", "number" from "removedCities" where "changeNumber" > ${changeNumber}`.execute(
    db
  );
  return [...new Set(rows.flatMap(({ number, townNumber }) => [number, townNumber]))];
};

export const findBusiestTowns = async (db, limit) => {
  const rows = await db
    .selectFrom('cities')
    .select('townNumber')
    .where('departureCount', '>', 0)
    .orderBy('departureCount', 'desc')
    .limit(limit)
    .execute();
  return [...new Set(rows.map(({ townNumber }) => townNumber))];
};

/** A bus that calls at two spellings of a town is still one bus. */
const countBuses = reusable(sql`
  select count(distinct "routeNumber") as "cityRouteCount",
    count(distinct "routeNumber") filter (where "firstStop" < "stopCount" - 1) as "departureCount"
  from "cities" cross join "cityCalls"
  where "townNumber" = ${'townNumber'} and "cityNumber" = "number" and "stopCount" is not null`);

/** Of each city, the stop of its own name and one other, which is enough to describe the town. */
const selectSomeStops = reusable(
  (itemsOf) => sql`
    select
      (select "id" from "places" where "cityNumber" = cities."number" and "routeCount" > 0
        and "normalizedName" = cities."normalizedName" limit 1) as "own",
      (select "id" from "places" where "cityNumber" = cities."number" and "routeCount" > 0
        and "normalizedName" <> cities."normalizedName" limit 1) as "other"
    from "cities" where "townNumber" in (${itemsOf('numbers', 'integer')})`
);

export const stopOf = ({ place, formerStops, routeCount }) => {
  const target = stopTarget(place);
  const names = [...formerNames(target, place), ...formerStops.map(({ name }) => name)];
  return withOtherNames({ ...target, buses: routeCount }, names);
};

/** One stop, from what it is under each spelling of its town. The first is the one shown. */
export const joinStops = (spellings) =>
  spellings.reduce((stop, { buses, otherNames = [] }) =>
    withOtherNames({ ...stop, buses: stop.buses + buses }, [
      ...(stop.otherNames ?? []),
      ...otherNames,
    ])
  );

const isShown = ({ cityNumber, townNumber }) => cityNumber === townNumber;

/** By number, those that are towns with buses: each with its `departures`, then the stop of its name. */
export const readTowns = async (db, numbers) => {
  const someStops = await selectSomeStops(db, { numbers: JSON.stringify(numbers) });
  const served = await findPublicPlaces(db, someStops.flatMap(Object.values));
  served.sort((a, b) => isShown(b) - isShown(a));

  const towns = new Map();
  for (const [townNumber, rows] of groupBy(served, (row) => row.townNumber)) {
    const target = cityTarget(rows[0].place);
    const [counts] = target.spellings ? await countBuses(db, { townNumber }) : rows;
    const town = { ...target, buses: counts.cityRouteCount, departures: counts.departureCount };
    const stops = [...groupBy(rows.map(stopOf), targetKey).values()].map(joinStops);
    const names = rows.flatMap(({ place }) => formerNames(target, place));
    const ownNames = stops.find(isNamedAsCity)?.otherNames ?? [];
    towns.set(
      townNumber,
      suggestionsOfTown(withOtherNames(town, [...names, ...ownNames]), stops).filter(isNamedAsCity)
    );
  }
  return towns;
};
