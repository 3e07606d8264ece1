import { placeKey } from '@local-bus-timetable/rules';

import { logRespelling } from '../timetable/cityCalls.js';
import { nameColumns } from '../timetable/newPlaces.js';
import { findPlaces } from '../timetable/places.js';

export const respellPlace = async (change, number, name) => {
  await change.db.updateTable('places').set({ name }).where('number', '=', number).execute();
  await logRespelling(change, 'placeNumber', [number]);
};

export const respellCity = async (change, number, { city, state }) => {
  const { db } = change;
  await db
    .updateTable('cities')
    .set({ ...nameColumns({ city, state }), changeNumber: change.number })
    .where('number', '=', number)
    .execute();
  await db.updateTable('places').set({ city }).where('cityNumber', '=', number).execute();
  await logRespelling(change, 'cityNumber', [number]);
};

const USED_THROUGH = { places: 'placeNumber', cities: 'cityNumber' };

/** Hidden routes count too, since they can be restored. */
const mayRespell = async (db, installId, table, number) => {
  const row = db.selectFrom(table).select('isMended').where('number', '=', number);
  if ((await row.executeTakeFirst()).isMended) return false;
  const anothersRoute = await db
    .selectFrom('routeStops')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .select('routeNumber')
    .where(USED_THROUGH[table], '=', number)
    .where('createdBy', 'is distinct from', installId)
    .limit(1)
    .executeTakeFirst();
  return !anothersRoute;
};

/**
 * Takes an author's spellings, in the stops of her saved route, of what only her routes use. Says
 * whether there were any.
 */
export const respellOwnPlaces = async (change, installId, stops) => {
  const placesById = await findPlaces(change.db, stops);
  const isHers = (table, number) => mayRespell(change.db, installId, table, number);
  const cityNumbers = new Set();
  let isRespelled = false;
  for (const stop of stops.filter(({ place }) => place)) {
    const { name, city } = stop.place;
    const { number, cityNumber, ...stored } = placesById.get(stop.placeId);
    // An old name that led here is no spelling of this one.
    if (placeKey(stop.place) !== placeKey(stored)) continue;
    if (name !== stored.name && (await isHers('places', number))) {
      await respellPlace(change, number, name);
      isRespelled = true;
    }
    if (city === stored.city || cityNumbers.has(cityNumber)) continue;
    cityNumbers.add(cityNumber);
    if (await isHers('cities', cityNumber)) {
      await respellCity(change, cityNumber, stop.place);
      isRespelled = true;
    }
  }
  return isRespelled;
};
