// The directory's stops, but for those named as their town. A town can have thousands, so only those
// that have changed are read again.

import { asShown, isNamedAsCity, targetKey } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { joinStops, stopOf } from './towns.js';
import { chunksOf } from '../database/chunks.js';
import { reusable } from '../database/reusable.js';
import { givingWay } from '../giveWay.js';
import { findPublicPlaces } from '../timetable/publicPlaces.js';

const PLACES_PER_QUERY = 200;

// One text is read many times faster than as many rows.
const selectChangedIds = reusable(sql`
  select string_agg("id", ',') as "items" from "places" where "changeNumber" > ${'after'}`);

const selectIdsIn = reusable(sql`
  select string_agg("id", ',') as "items" from "places" where "cityNumber" = ${'cityNumber'}`);

const countServedIn = reusable(sql`
  select count(*) as "count" from "places"
  where "cityNumber" = ${'cityNumber'} and "routeCount" > 0
    and "normalizedName" <> (select "normalizedName" from "cities" where "number" = ${'cityNumber'})`);

const itemsOf = ([{ items }]) => items?.split(',') ?? [];

/** Gives `catchUp(after, cityNumbers)`, for the cities that have changed after that write. */
export const createStopOffers = (db, matcher) => {
  const stopsByCity = new Map();
  const spellingsByKey = new Map();

  const offer = (stop, change) => {
    const spellings = change(spellingsByKey.get(targetKey(stop)) ?? []);
    spellingsByKey.set(targetKey(stop), spellings);
    if (spellings.length > 0) matcher.put(joinStops(spellings));
    else matcher.remove(stop);
  };

  const withdraw = (cityNumber, id) => {
    const stop = stopsByCity.get(cityNumber)?.get(id);
    if (!stop) return;
    stopsByCity.get(cityNumber).delete(id);
    offer(stop, (spellings) => spellings.filter((each) => each !== stop));
  };

  const add = (row) => {
    const { cityNumber, townNumber, id } = row;
    const stop = stopOf(row);
    stopsByCity.set(cityNumber, (stopsByCity.get(cityNumber) ?? new Map()).set(id, stop));
    offer(stop, (others) => (cityNumber === townNumber ? [stop, ...others] : [...others, stop]));
  };

  /** A deleted place leaves no row to say so. */
  const withdrawDeleted = async (cityNumber) => {
    const stops = stopsByCity.get(cityNumber);
    if (stops.size === (await countServedIn(db, { cityNumber }))[0].count) return;
    const stored = new Set(itemsOf(await selectIdsIn(db, { cityNumber })));
    for (const id of stops.keys()) if (!stored.has(id)) withdraw(cityNumber, id);
  };

  return async (after, cityNumbers) => {
    const known = cityNumbers.filter((number) => stopsByCity.has(number));
    const changed = itemsOf(await selectChangedIds(db, { after }));
    for await (const ids of givingWay(chunksOf(changed, PLACES_PER_QUERY))) {
      for (const row of await findPublicPlaces(db, ids)) {
        withdraw(row.cityNumber, row.id);
        if (row.routeCount > 0 && !isNamedAsCity(asShown(row.place))) add(row);
      }
    }
    for (const number of known) await withdrawDeleted(number);
  };
};
