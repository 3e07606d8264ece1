// Writes commit in the order of their change numbers, whichever process makes them, and leave that
// number on each city and place whose buses they change.

import { STATES } from '@local-bus-timetable/rules';

/** The numbers of the cities that changed or went, or whose stops did, after that change, in order. */
export const findChangedCities = async (db, changeNumber) => {
  const since = (table, column) =>
    db.selectFrom(table).select(`${column} as number`).where('changeNumber', '>', changeNumber);
  const rows = await since('cities', 'number')
    .unionAll(since('places', 'cityNumber'))
    .unionAll(since('removedCities', 'number'))
    .execute();
  return [...new Set(rows.map(({ number }) => number))].sort((a, b) => a - b);
};

/** By number, each as { city, state, buses, departures, stops: [{ id, name, buses }] }. */
export const readCities = async (db, numbers) => {
  const rows = await db
    .selectFrom('places')
    .innerJoin('cities', 'cities.number', 'places.cityNumber')
    .select([
      'id',
      'places.name',
      'places.routeCount as buses',
      'cityNumber',
      'city',
      'cities.state',
    ])
    .select(['cities.routeCount as cityBuses', 'departureCount as departures'])
    .where((eb) => eb.between('cityNumber', numbers[0], numbers.at(-1)))
    .where('cityNumber', 'in', numbers)
    .execute();
  const cities = new Map();
  for (const { id, name, buses, cityNumber, city, state, cityBuses, departures } of rows) {
    if (!cities.has(cityNumber)) {
      // One copy of each state's name, rather than 100,000.
      const sharedState = STATES.find((known) => known === state);
      cities.set(cityNumber, { city, state: sharedState, buses: cityBuses, departures, stops: [] });
    }
    cities.get(cityNumber).stops.push({ id, name, buses });
  }
  return cities;
};
