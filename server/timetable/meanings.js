import { isPlaceId, meaningsOf, normalizeName, targetKey } from '@local-bus-timetable/rules';

/** A name such as "Bus Stand" fits thousands of stops. The busiest are offered. */
const MAX_CHOICES = 50;

const CITY_COLUMNS = [
  'cities.number as cityNumber',
  'cities.name as city',
  'cities.state',
  'cities.routeCount as cityRouteCount',
  'cities.departureCount',
  'cities.version',
];

const citiesNamed = (db, normalizedName) =>
  db
    .selectFrom('cities')
    .select([...CITY_COLUMNS, 'cities.name', 'cities.routeCount'])
    .where('normalizedName', '=', normalizedName)
    .where('routeCount', '>', 0)
    .execute();

const stopsWhere = (db, column, value) =>
  db
    .selectFrom('places')
    .innerJoin('cities', 'cities.number', 'places.cityNumber')
    .select([...CITY_COLUMNS, 'id', 'places.name', 'places.routeCount'])
    .select('places.number as placeNumber')
    .where(`places.${column}`, '=', value)
    .where('places.routeCount', '>', 0)
    .execute();

/**
 * The rules' `meaningsOf`, over the few rows that could match. Each meaning is its `target` with
 * its row: counts, the city's version, `cityNumber` and, for a stop, `placeNumber`.
 */
export const findMeanings = async (db, text, state) => {
  const among = (rows) => {
    const keyOf = (row) => targetKey({ ...row, kind: row.placeNumber ? 'stop' : 'city' });
    const rowsByKey = new Map(rows.map((row) => [keyOf(row), row]));
    return meaningsOf(text, state, rows).map((target) => ({
      ...rowsByKey.get(targetKey(target)),
      target,
    }));
  };
  if (isPlaceId(text)) return among(await stopsWhere(db, 'id', text));
  const name = normalizeName(text);
  const cities = among(await citiesNamed(db, name));
  return cities.length > 0 ? cities : among(await stopsWhere(db, 'normalizedName', name));
};

/** Meanings as suggestions, busiest first. `countName` says which count is their `buses`. */
export const choicesOf = (meanings, countName) =>
  meanings
    .map((meaning) => ({ ...meaning.target, buses: meaning[countName] }))
    .sort((a, b) => b.buses - a.buses || (targetKey(a) < targetKey(b) ? -1 : 1))
    .slice(0, MAX_CHOICES);
