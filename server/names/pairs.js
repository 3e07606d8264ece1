// The spellings that count as one town, for a moderator to merge or to part.

import { cityKey, cityTarget, normalizeName, PROBLEMS } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { gazetteerTown } from './usualNames.js';
import { conflict } from '../refusal.js';
import { renewEditVersion } from '../timetable/versions.js';

const MOST_PAIRS = 300;

/** Each other spelling with the one that is shown, as suggestions, busiest first. */
export const findPairs = async (db) => {
  const rows = await db
    .selectFrom('cities as other')
    .innerJoin('cities as town', 'town.number', 'other.townNumber')
    .select([
      'town.state',
      'town.name as town',
      'town.routeCount as townBuses',
      'other.name',
      'other.routeCount as buses',
    ])
    .where('other.spellings', 'is not', null)
    .whereRef('other.number', '<>', 'town.number')
    .orderBy(sql`town."routeCount" + other."routeCount"`, 'desc')
    .orderBy('other.number')
    .limit(MOST_PAIRS)
    .execute();
  return rows.map(({ state, town, townBuses, name, buses }) => ({
    town: { ...cityTarget({ city: town, state }), buses: townBuses },
    spelling: { ...cityTarget({ city: name, state }), buses },
  }));
};

/** They are never joined again. Says whether that is news. */
export const partTowns = async (change, { town, spelling }) => {
  const { db } = change;
  if (gazetteerTown(spelling)?.city === town.city)
    throw conflict('same_town', PROBLEMS.names.sameTown);
  const [first, second] = [cityKey(town), cityKey(spelling)];
  const added = await db
    .insertInto('partedCities')
    .values([
      { first, second },
      { first: second, second: first },
    ])
    .onConflict((row) => row.doNothing())
    .returning('first')
    .execute();
  await db
    .updateTable('cities')
    .set({ editNumber: change.number })
    .where('normalizedName', '=', normalizeName(spelling.city))
    .execute();
  await renewEditVersion(change);
  return added.length > 0;
};
