import { joinSpellings } from './spellings.js';
import { insertRows } from '../database/chunks.js';

const hasNo =
  (table, column, reference) =>
  ({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom(`${table} as other`)
          .select(`other.${column}`)
          .whereRef(`other.${column}`, '=', reference)
      )
    );

/**
 * Removes those of a route's former stops that no route uses now, and their cities if they have no
 * others. A place that an old name leads to stays, so that the name goes on leading there.
 */
export const removeUnusedPlaces = async (change, stops) => {
  const { db } = change;
  const ids = stops.map(({ placeId }) => placeId);
  const places = await db
    .deleteFrom('places')
    .where('id', 'in', ids)
    .where(hasNo('routeStops', 'placeNumber', 'places.number'))
    .where(hasNo('places', 'movedTo', 'places.number'))
    .returning('cityNumber')
    .execute();
  if (places.length === 0) return;

  const cityNumbers = places.map(({ cityNumber }) => cityNumber);
  const stamp = { changeNumber: change.number };
  await db.updateTable('cities').set(stamp).where('number', 'in', cityNumbers).execute();
  // Its other spellings must hear of it while its row is there.
  await joinSpellings(change);
  const cities = await db
    .deleteFrom('cities')
    .where('number', 'in', cityNumbers)
    .where(hasNo('places', 'cityNumber', 'cities.number'))
    .returning('number')
    .execute();
  if (cities.length === 0) return;

  const numbers = cities.map(({ number }) => number);
  await db.deleteFrom('cityCalls').where('cityNumber', 'in', numbers).execute();
  await insertRows(
    db,
    'removedCities',
    numbers.map((number) => ({ number, ...stamp }))
  );
};
