import { isPlaceId, meaningsOf, normalizeName, targetKey } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { reusable } from '../database/reusable.js';

/** A name such as "Bus Stand" fits thousands of stops. The busiest are offered. */
const MAX_CHOICES = 50;

const CITY_COLUMNS = sql`
  cities."number" as "cityNumber", cities."name" as "city", cities."state",
  cities."routeCount" as "cityRouteCount", "departureCount", "version", "arrivalVersion"`;

const citiesNamed = reusable(sql`
  select ${CITY_COLUMNS}, "name", "routeCount" from "cities"
  where "normalizedName" = ${'name'} and "routeCount" > 0`);

const stopsBy = (column) =>
  reusable(sql`
    select ${CITY_COLUMNS}, "id", places."name", places."routeCount", places."number" as "placeNumber"
    from "places" join "cities" on cities."number" = "cityNumber"
    where places.${sql.ref(column)} = ${'name'} and places."routeCount" > 0`);

const stopsNamed = stopsBy('normalizedName');
const stopWithId = stopsBy('id');

/** Among rows of one name, a stop is known by its id and a city by its state. */
const keyOf = ({ id, state }) => id ?? state;

/**
 * The rules' `meaningsOf`, over the few rows that could match. Each meaning is its row, with
 * counts, the city's versions, `cityNumber` and a stop's `placeNumber`, and its `target`.
 */
export const findMeanings = async (db, text, state) => {
  const among = (rows) => {
    const rowsByKey = new Map(rows.map((row) => [keyOf(row), row]));
    return meaningsOf(text, state, rows).map((target) =>
      Object.assign(rowsByKey.get(keyOf(target)), { target })
    );
  };
  if (isPlaceId(text)) return among(await stopWithId(db, { name: text }));
  const name = normalizeName(text);
  const cities = among(await citiesNamed(db, { name }));
  return cities.length > 0 ? cities : among(await stopsNamed(db, { name }));
};

/** Meanings as suggestions, busiest first. `countName` says which count is their `buses`. */
export const choicesOf = (meanings, countName) =>
  meanings
    .map((meaning) => ({ ...meaning.target, buses: meaning[countName] }))
    .sort((a, b) => b.buses - a.buses || (targetKey(a) < targetKey(b) ? -1 : 1))
    .slice(0, MAX_CHOICES);
