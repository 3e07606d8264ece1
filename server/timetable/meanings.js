// What a request's names mean. An end of a list is { target, cities, placeNumbers?, routeCount }: a
// town or a stop, the rows of the cities that it is in, and for a stop its number in each of them.

import {
  cityTarget,
  distinctBy,
  groupBy,
  inCity,
  isNameOf,
  isPlaceId,
  normalizeName,
  seatInHindi,
  soundKey,
  stopTarget,
  targetKey,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { placeIdOf } from './places.js';
import { reusable } from '../database/reusable.js';
import { runInTurn } from '../giveWay.js';

/** A name such as "Bus Stand" fits thousands of stops. The busiest of the first so many are offered. */
const MAX_NAMESAKES = 5000;
const MAX_CHOICES = 50;

/** More than one town's spellings, which is enough to tell that a sound has no one meaning. */
const MAX_ALIKE = 20;

const MANY_BUSES = 5000;

const CITY_COLUMNS = sql`
  cities."number" as "cityNumber", cities."name" as "city", cities."state", cities."townNumber",
  cities."spellings" as "spellingsText", cities."routeCount" as "cityRouteCount", cities."departureCount",
  cities."version", cities."arrivalVersion", cities."editNumber"`;

const IN_STATE = sql`${'state'} in ('', named."state")`;

/** `named` is the row that has the name, `own` the one that it was moved to, if any. */
const citiesBy = (column, limit) =>
  reusable(sql`
    select ${CITY_COLUMNS}, cities."routeCount", own."number" as "ownNumber"
    from "cities" named cross join "cities" own cross join "cities"
    where named.${sql.ref(column)} = ${'text'} and ${IN_STATE}
      and own."number" = coalesce(named."movedTo", named."number")
      and cities."townNumber" = own."townNumber" and cities."routeCount" > 0
    limit ${sql.lit(limit)}`);

const stopsBy = (table, column, leadsTo) =>
  reusable(sql`
    select ${CITY_COLUMNS}, places."id", places."name", places."routeCount", places."number" as "placeNumber"
    from (
      select * from ${sql.table(table)} named where ${sql.ref(column)} = ${'text'} and ${IN_STATE}
      order by "number" limit ${sql.lit(MAX_NAMESAKES)}
    ) named cross join "places" cross join "cities"
    where places."number" = ${leadsTo} and places."routeCount" > 0
      and cities."number" = places."cityNumber"
    order by places."routeCount" desc, places."number" limit ${sql.lit(MAX_CHOICES)}`);

const MOVED_OR_OWN = sql`coalesce(named."movedTo", named."number")`;

const citiesNamed = citiesBy('normalizedName', 10 * MAX_CHOICES);
const citiesWithoutDistrict = citiesBy('shortName', 10 * MAX_CHOICES);
const citiesSounding = citiesBy('sound', MAX_ALIKE);
const townsMadeStops = stopsBy('cities', 'normalizedName', sql`named."movedToPlace"`);
const stopsNamed = stopsBy('places', 'normalizedName', MOVED_OR_OWN);
const stopWithId = stopsBy('places', 'id', MOVED_OR_OWN);

const targetOf = (row, withSpellings) => {
  const spellings = withSpellings && row.spellingsText ? JSON.parse(row.spellingsText) : undefined;
  return (row.id ? stopTarget : cityTarget)({
    id: row.id,
    name: row.name,
    city: row.city,
    state: row.state,
    spellings,
  });
};

const sumOf = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

const endOf = (rows) => {
  // Several old names can lead to one row.
  const cities = distinctBy(rows, ({ cityNumber }) => cityNumber).sort(
    (a, b) => a.cityNumber - b.cityNumber
  );
  const { target } =
    cities.find(({ cityNumber, townNumber }) => cityNumber === townNumber) ?? cities[0];
  const placeNumbers = target.id && cities.map(({ placeNumber }) => placeNumber);
  return { target, cities, placeNumbers, routeCount: sumOf(cities, 'routeCount') };
};

export const asEnds = (rows, withSpellings) => {
  const meant = rows.filter((row) => withSpellings || row.id || row.ownNumber === row.cityNumber);
  for (const row of meant) row.target = targetOf(row, withSpellings);
  if (meant.length === 1) return [endOf(meant)];
  return [...groupBy(meant, ({ target }) => targetKey(target)).values()].map(endOf);
};

/** A stop with the stops of its name in the other spellings of its town. */
const inEverySpelling = async (db, end) => {
  const rows = [...end.cities];
  for (const city of end.target.spellings) {
    const text = placeIdOf(inCity(end.target, { city, state: end.target.state }));
    rows.push(...(await stopWithId(db, { text, state: '' })));
  }
  return asEnds(rows, true).filter(({ target }) => targetKey(target) === targetKey(end.target));
};

/** The ways to read a text, as [query, text], of which the first that finds anything counts. */
function* readingsOf(text, state, kind) {
  if (isPlaceId(text)) return yield [stopWithId, text, ''];
  const name = normalizeName(text);
  yield [citiesNamed, name];
  const seat = seatInHindi(text, state);
  if (seat) yield [citiesNamed, normalizeName(seat.city), seat.state];
  yield [townsMadeStops, name];
  if (kind === 'city') return undefined;
  yield [citiesWithoutDistrict, name];
  return yield [stopsNamed, name];
}

/**
 * As the rules' `meaningsOf`, as ends. With the `kind` "city", the text is a picked town's name, and
 * never means another place. Without `spellings`, it means only the exact name.
 */
export const findMeanings = async (db, text, { state, kind, spellings }) => {
  for (const [select, name, inState = state ?? ''] of readingsOf(text, state, kind)) {
    const ends = asEnds(await select(db, { text: name, state: inState }), spellings);
    if (ends.length === 1 && ends[0].target.id && ends[0].target.spellings)
      return inEverySpelling(db, ends[0]);
    if (ends.length > 0) return ends;
  }
  if (!spellings || isPlaceId(text)) return [];
  const alike = asEnds(
    await citiesSounding(db, { text: soundKey(text), state: state ?? '' }),
    true
  );
  return alike.length === 1 && (kind !== 'city' || isNameOf(text, alike[0].target)) ? alike : [];
};

/** Runs `work` that goes through the ends' buses. A crowd at a whole city takes turns. */
export const inTurnAt = (ends, work) =>
  ends.every((end) => end?.routeCount > MANY_BUSES) ? runInTurn(work) : work();

/** The whole town of an end. */
export const findTownOf = async (db, end, { spellings }) => {
  if (!end.placeNumbers) return end;
  const [{ city, state }] = end.cities;
  return (await findMeanings(db, city, { state, kind: 'city', spellings }))[0];
};

/** Ends as suggestions, busiest first. `countName` says which count is their `buses`. */
export const choicesOf = (ends, countName) =>
  ends
    .map(({ target, cities }) => ({ ...target, buses: sumOf(cities, countName) }))
    .sort((a, b) => b.buses - a.buses || (targetKey(a) < targetKey(b) ? -1 : 1))
    .slice(0, MAX_CHOICES);
