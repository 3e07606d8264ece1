import {
  cityTarget,
  distinctBy,
  isPlaceId,
  normalizeName,
  stopTarget,
  targetKey,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { placeIdOf } from './places.js';
import { reusable } from '../database/reusable.js';

/** A name such as "Bus Stand" fits thousands of stops. The busiest are offered. */
const MAX_CHOICES = 50;

// `citiesAlike` and `stopsAlike` save looking for the twins of the many names that have none.
const CITY_COLUMNS = sql`
  cities."number" as "cityNumber", cities."name" as "city", cities."state",
  cities."routeCount" as "cityRouteCount", cities."departureCount",
  cities."version", cities."arrivalVersion",
  (select count(*) - 1 from "cities" alike where alike."sound" = cities."sound") as "citiesAlike"`;

const STOP_COLUMNS = sql`
  ${CITY_COLUMNS}, places."id", places."name", places."routeCount", places."number" as "placeNumber",
  (select count(*) - 1 from "places" alike
    where alike."cityNumber" = places."cityNumber" and alike."sound" = places."sound") as "stopsAlike"`;

/** `named` is the row that has the name or id, and may have been moved to another. */
const citiesBy = (column) =>
  reusable(sql`
    select ${CITY_COLUMNS}, cities."routeCount", named."state" as "namedState"
    from "cities" named cross join "cities"
    where named.${sql.ref(column)} = ${'text'}
      and cities."number" = coalesce(named."movedTo", named."number") and cities."routeCount" > 0`);

const stopsBy = (column) =>
  reusable(sql`
    select ${STOP_COLUMNS}, named."state" as "namedState"
    from "places" named cross join "places" cross join "cities"
    where named.${sql.ref(column)} = ${'text'}
      and places."number" = coalesce(named."movedTo", named."number") and places."routeCount" > 0
      and cities."number" = places."cityNumber"`);

const citiesNamed = citiesBy('normalizedName');
const stopsNamed = stopsBy('normalizedName');
const stopWithId = stopsBy('id');
const citiesSounding = citiesBy('sound');

const stopsSounding = reusable(sql`
  select ${STOP_COLUMNS} from "cities" cross join "places"
  where cities."sound" = ${'city'} and places."cityNumber" = cities."number"
    and places."sound" = ${'stop'} and places."routeCount" > 0`);

/** Several old names can lead to one row. */
const asMeanings = (rows, state) => {
  const inState = state ? rows.filter(({ namedState }) => namedState === state) : rows;
  return distinctBy(inState, (row) => row.id ?? row.cityNumber).map((row) =>
    Object.assign(row, { target: row.id ? stopTarget(row) : cityTarget(row) })
  );
};

/**
 * As the rules' `meaningsOf`, with old names and ids too. With the `kind` "city", the text never
 * means a stop of that name elsewhere. Each meaning is its row, with counts, the city's versions,
 * `cityNumber` and a stop's `placeNumber`, and its `target`.
 */
export const findMeanings = async (db, text, state, kind) => {
  if (isPlaceId(text)) return asMeanings(await stopWithId(db, { text }));
  const name = { text: normalizeName(text) };
  const cities = asMeanings(await citiesNamed(db, name), state);
  if (cities.length > 0) return cities;
  if (kind !== 'city') return asMeanings(await stopsNamed(db, name), state);
  // A moderator may have made the town a stop in a city.
  return state ? findMeanings(db, placeIdOf({ name: text, city: text, state })) : [];
};

export const findCitiesBySound = async (db, text) => asMeanings(await citiesSounding(db, { text }));

export const findStopsBySound = async (db, city, stop) =>
  asMeanings(await stopsSounding(db, { city, stop }));

/** Meanings as suggestions, busiest first. `countName` says which count is their `buses`. */
export const choicesOf = (meanings, countName) =>
  meanings
    .map((meaning) => ({ ...meaning.target, buses: meaning[countName] }))
    .sort((a, b) => b.buses - a.buses || (targetKey(a) < targetKey(b) ? -1 : 1))
    .slice(0, MAX_CHOICES);
