import { cityKey, normalizeName, placeKey, PROBLEMS } from '@local-bus-timetable/rules';

import { inChunks, insertRows } from '../database/chunks.js';
import { nextNumber } from '../database/write.js';
import { shortHash } from '../hash.js';
import { badInput } from '../refusal.js';

/** Made from the name, so that a place has the same id on every server. */
const placeIdOf = (place) => `p_${shortHash(placeKey(place))}`;

/** A request's stops, each with a `placeId`, also where it names its place. */
export const identifyStops = (stops) =>
  stops.map((stop) => ({ ...stop, placeId: stop.placeId ?? placeIdOf(stop.place) }));

/** The stored places among those of the stops, by id: { id, number, cityNumber }. */
export const findPlaces = async (db, stops) => {
  const ids = [...new Set(stops.map(({ placeId }) => placeId))];
  const rows = await inChunks(ids, (chunk) =>
    db.selectFrom('places').select(['id', 'number', 'cityNumber']).where('id', 'in', chunk)
  );
  return new Map(rows.map((row) => [row.id, row]));
};

/** What only the database can tell to be wrong with a route's stops, as a refusal, if anything. */
export const checkStops = (stops, placesById) => {
  const seen = new Set();
  for (const [index, { placeId, place }] of stops.entries()) {
    if (!place && !placesById.has(placeId)) {
      return badInput(['stops', index, 'placeId'], PROBLEMS.stop.unknownPlace);
    }
    if (seen.has(placeId)) return badInput(['stops', index, 'place'], PROBLEMS.stop.repeated);
    seen.add(placeId);
  }
  return null;
};

/** Adds the stops' new places to `placesById`, for `storeNewPlaces`. The first spelling stays. */
export const noteNewPlaces = (stops, placesById) => {
  for (const { placeId, place } of stops) {
    if (!placesById.has(placeId)) placesById.set(placeId, { id: placeId, ...place });
  }
};

const findOrAddCities = async (change, places) => {
  const names = [...new Set(places.map(({ city }) => normalizeName(city)))];
  const rows = await inChunks(names, (chunk) =>
    change.db
      .selectFrom('cities')
      .select(['number', 'name', 'name as city', 'state'])
      .where('normalizedName', 'in', chunk)
  );
  const cities = new Map(rows.map((row) => [cityKey(row), row]));
  const firstNumber = await nextNumber(change, 'cities');
  const added = [];
  for (const place of places) {
    if (cities.has(cityKey(place))) continue;
    added.push({
      number: firstNumber + added.length,
      name: place.city,
      state: place.state,
      normalizedName: normalizeName(place.city),
      routeCount: 0,
      departureCount: 0,
      changeNumber: change.number,
      version: '',
    });
    cities.set(cityKey(place), added.at(-1));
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
      city: city.name,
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
