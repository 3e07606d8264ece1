// Works out which cities are spellings of one town: those of a state that sound the same, and that
// buses link with the same third town. Never two towns of the gazetteer, nor two that were parted.

import { cityKey, distinctBy, isInHindi } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { gazetteerTown } from './usualNames.js';
import { reusable } from '../database/reusable.js';
import { write } from '../database/write.js';
import { logRespelling } from '../timetable/cityCalls.js';

/** Only the first so many names of a sound are compared, and by so many of their buses. */
const MOST_SPELLINGS = 12;
const MOST_BUSES = 2000;

const hasAlike = sql`exists (
  select 1 from "cities" alike
  where alike."sound" = cities."sound" and alike."state" = cities."state" and alike."number" <> cities."number")`;

/** The sounds whose cities have had a route added, edited or hidden since they were last joined. */
export const findSoundsToJoin = reusable(sql`
  select distinct "sound", "state" from "cities"
  where "editNumber" > (select "joinedNumber" from "lastChange") and ("spellings" is not null or ${hasAlike})`);

const selectLinked = reusable(sql`
  select "number" from "cities" where "sound" <> ${'sound'} and "number" in (
    select others."cityNumber" from (
      select "routeNumber" from "cityCalls"
      where "cityNumber" = ${'number'} and "stopCount" is not null
      order by "routeNumber" limit ${sql.lit(MOST_BUSES)}
    ) own cross join "cityCalls" others
    where others."routeNumber" = own."routeNumber" and others."stopCount" is not null)`);

const findParted = async (db, keys) => {
  const pairs = await db
    .selectFrom('partedCities')
    .selectAll()
    .where('first', 'in', keys)
    .execute();
  return (a, b) => pairs.some(({ first, second }) => first === a.key && second === b.key);
};

const busiestFirst = (a, b) => b.routeCount - a.routeCount || a.number - b.number;

/** The gazetteer's name is shown, else that with most buses, but Hindi only if there is no other. */
const shownFirst = (a, b) =>
  Boolean(b.usual) - Boolean(a.usual) ||
  isInHindi(a.city) - isInHindi(b.city) ||
  busiestFirst(a, b);

/** Parts cities of one sound into towns, each an array with the one to show first. */
const townsAmong = async (db, rows) => {
  const cities = [];
  for (const row of rows.toSorted(busiestFirst)) {
    const linked = new Set((await selectLinked(db, row)).map(({ number }) => number));
    cities.push({
      ...row,
      key: cityKey({ city: row.city, state: row.state }),
      usual: gazetteerTown(row)?.city,
      linked,
    });
  }
  const areParted = await findParted(db, ['', ...cities.map(({ key }) => key)]);
  const areTwo = (a, b) => (a.usual && b.usual ? a.usual !== b.usual : areParted(a, b));
  const areLinked = (a, b) =>
    (a.usual && a.usual === b.usual) || [...b.linked].some((third) => a.linked.has(third));
  const anyPair = (town, other, test) => town.some((a) => other.some((b) => test(a, b)));

  let towns = [];
  for (const city of cities) {
    let joined = [city];
    towns = towns.filter((town) => {
      const isSame = anyPair(town, joined, areLinked) && !anyPair(town, joined, areTwo);
      if (isSame) joined = [...town, ...joined];
      return !isSame;
    });
    towns = [...towns, joined.sort(busiestFirst)].sort(([a], [b]) => busiestFirst(a, b));
  }
  return towns.map((town) => town.sort(shownFirst));
};

/** Gives the numbers of the cities whose spellings have changed. */
const joinSound = async ({ db, number: changeNumber }, { sound, state }) => {
  const ofSound = db
    .selectFrom('cities')
    .select(['number', 'name as city', 'state', 'sound', 'routeCount', 'townNumber', 'spellings'])
    .where('sound', '=', sound)
    .where('state', '=', state);
  const served = await ofSound
    .where('routeCount', '>', 0)
    .orderBy('number')
    .limit(MOST_SPELLINGS)
    .execute();
  const wereJoined = await ofSound.where('spellings', 'is not', null).execute();
  const towns = await townsAmong(db, served);

  const changed = [];
  for (const row of distinctBy([...served, ...wereJoined], ({ number }) => number)) {
    const town = towns.find((each) => each.some(({ number }) => number === row.number)) ?? [row];
    const [shown] = town;
    const names = [...new Set([shown.usual ?? shown.city, ...town.map(({ city }) => city).sort()])];
    const spellings = names.length > 1 ? JSON.stringify(names) : null;
    if (spellings === row.spellings && shown.number === row.townNumber) continue;
    await db
      .updateTable('cities')
      .set({ townNumber: shown.number, spellings, changeNumber })
      .where('number', '=', row.number)
      .execute();
    changed.push(row.number);
  }
  return changed;
};

export const joinSpellings = async (change) => {
  const changed = [];
  for (const sound of await findSoundsToJoin(change.db))
    changed.push(...(await joinSound(change, sound)));
  await logRespelling(change, 'cityNumber', changed);
};

/** The last step of a write. */
export const settleSpellings = async (change) => {
  await joinSpellings(change);
  await change.db.updateTable('lastChange').set({ joinedNumber: change.number }).execute();
};

/** As `write`, for work that may add, edit or hide routes, which can join or part spellings. */
export const writeRoutes = (store, work) =>
  write(store, async (change) => {
    const result = await work(change);
    if (change.hasEdits) await settleSpellings(change);
    return result;
  });
