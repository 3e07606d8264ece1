// Reads towns for the directory. Writes commit in the order of their change numbers, whichever
// process makes them, and leave that number on each city and place whose buses they change.

import {
  cityTarget,
  formerNames,
  groupBy,
  isNamedAsCity,
  placeKey,
  STATES,
  stopTarget,
  suggestionsOfTown,
  withOtherNames,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';
import { sumOf } from '../timetable/meanings.js';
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

const stopOf = (rows) => {
  const target = stopTarget(
    (rows.find((row) => row.cityNumber === row.townNumber) ?? rows[0]).place
  );
  const names = rows.flatMap(({ place, formerStops }) => [
    ...formerNames(target, place),
    ...formerStops.map(({ name }) => name),
  ]);
  return withOtherNames({ ...target, buses: sumOf(rows, 'routeCount') }, names);
};

/** By number, the suggestions of those that are towns with buses. The town's is first, and has its `departures`. */
export const readTowns = async (db, numbers) => {
  const served = (await findPublicPlaces(db, 'townNumber', numbers)).filter(
    ({ routeCount }) => routeCount > 0
  );
  // One copy of each state's name, rather than 100,000.
  for (const { place } of served) place.state = STATES.find((state) => state === place.state);

  const towns = new Map();
  for (const [townNumber, rows] of groupBy(served, (row) => row.townNumber)) {
    const target = cityTarget(rows[0].place);
    const [counts] = target.spellings ? await countBuses(db, { townNumber }) : rows;
    const town = { ...target, buses: counts.cityRouteCount, departures: counts.departureCount };
    const stops = [...groupBy(rows, ({ place }) => placeKey(place)).values()].map(stopOf);
    const names = rows.flatMap(({ place }) => formerNames(target, place));
    const ownStop = stops.find(isNamedAsCity);
    towns.set(
      townNumber,
      suggestionsOfTown(withOtherNames(town, [...names, ...(ownStop?.otherNames ?? [])]), stops)
    );
  }
  return towns;
};
