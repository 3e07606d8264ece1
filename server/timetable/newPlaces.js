// Stores the places, and the cities, that a write is the first to name.

import { cityKey, normalizeName, townSound, withoutDistrict } from '@local-bus-timetable/rules';

import { findCities } from './places.js';
import { insertRows } from '../database/chunks.js';
import { nextNumber } from '../database/write.js';

/** Adds the stops' new places to `placesById`, for `storeNewPlaces`. The first spelling stays. */
export const noteNewPlaces = (stops, placesById) => {
  for (const { placeId, place } of stops) {
    if (!placesById.has(placeId)) placesById.set(placeId, { id: placeId, ...place });
  }
};

/** A city's columns that follow from its name. */
export const nameColumns = ({ city, state }) => ({
  name: city,
  normalizedName: normalizeName(city),
  shortName: withoutDistrict(city) === city ? null : normalizeName(withoutDistrict(city)),
  sound: townSound({ city, state }),
});

const findOrAddCities = async (change, places) => {
  const cities = await findCities(change.db, places);
  const firstNumber = Math.max(
    await nextNumber(change, 'cities'),
    await nextNumber(change, 'removedCities')
  );
  const added = [];
  for (const place of places) {
    if (cities.has(cityKey(place))) continue;
    const number = firstNumber + added.length;
    added.push({
      number,
      townNumber: number,
      ...nameColumns(place),
      state: place.state,
      routeCount: 0,
      departureCount: 0,
      changeNumber: change.number,
      version: '',
    });
    cities.set(cityKey(place), { number, city: place.city });
  }
  await insertRows(change.db, 'cities', added);
  return cities;
};

/** Stores the places that `noteNewPlaces` added, and gives them their numbers. */
export const storeNewPlaces = async (change, placesById, installId) => {
  const places = [...placesById.values()].filter(({ number }) => !number);
  if (places.length === 0) return;
  const cities = await findOrAddCities(change, places);
  const firstNumber = await nextNumber(change, 'places');
  const rows = places.map((place, index) => {
    const city = cities.get(cityKey(place));
    return {
      number: firstNumber + index,
      id: place.id,
      name: place.name,
      city: city.city,
      state: place.state,
      normalizedName: normalizeName(place.name),
      cityNumber: city.number,
      routeCount: 0,
      changeNumber: change.number,
      createdBy: installId,
      createdAt: change.time,
    };
  });
  await insertRows(change.db, 'places', rows);
  rows.forEach((row) => placesById.set(row.id, row));
};
