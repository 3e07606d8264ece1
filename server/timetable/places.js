import {
  cityKey,
  isNamedAsCity,
  normalizeName,
  placeKey,
  PROBLEMS,
} from '@local-bus-timetable/rules';

import { inChunks } from '../database/chunks.js';
import { shortHash } from '../hash.js';
import { spelledAsUsual } from '../names/spelling.js';
import { badInput } from '../refusal.js';

/** Made from the name, so that a place has the same id on every server. */
export const placeIdOf = (place) => `p_${shortHash(placeKey(place))}`;

/** A request's stops, each with a `placeId`, also where it names its place. */
export const identifyStops = (stops) =>
  stops.map((stop) => ({ ...stop, placeId: stop.placeId ?? placeIdOf(stop.place) }));

export const PLACE_COLUMNS = ['id', 'number', 'cityNumber', 'name', 'city', 'state', 'movedTo'];

const selectPlaces = (db, column, values) =>
  inChunks([...new Set(values)], (chunk) =>
    db.selectFrom('places').select(PLACE_COLUMNS).where(column, 'in', chunk)
  );

/** The stored places among those of the stops, by id. */
export const findPlaces = async (db, stops) => {
  const ids = stops.map(({ placeId }) => placeId);
  return new Map((await selectPlaces(db, 'id', ids)).map((row) => [row.id, row]));
};

/** By `cityKey`, the stored cities that the places' cities lead to: { number, city, state }. */
export const findCities = async (db, places) => {
  const names = [...new Set(places.map(({ city }) => normalizeName(city)))];
  const rows = await inChunks(names, (chunk) =>
    db
      .selectFrom('cities as named')
      .innerJoin('cities', (join) =>
        join.on(({ eb, fn }) =>
          eb('cities.number', '=', fn.coalesce('named.movedTo', 'named.number'))
        )
      )
      .select(['cities.number', 'cities.name as city', 'cities.state'])
      .select(['named.name as oldCity', 'named.state as oldState'])
      .where('named.normalizedName', 'in', chunk)
  );
  return new Map(
    rows.map(({ oldCity, oldState, ...row }) => [cityKey({ city: oldCity, state: oldState }), row])
  );
};

/** A place as it is named when its city becomes another. */
export const inCity = (place, { city, state }) => ({
  name: isNamedAsCity(place) ? city : place.name,
  city,
  state,
});

/**
 * A request's `stops`, each with the id of the place that its name or id leads to now, and the
 * stored ones among those places as `placesById`.
 */
export const resolveStops = async (db, requested) => {
  const given = identifyStops(requested);
  const placesById = await findPlaces(db, given);
  const isNew = ({ place, placeId }) => place && !placesById.has(placeId);

  const newPlaces = given.filter(isNew).map(({ place }) => place);
  const cities = await findCities(db, newPlaces);
  const rehoused = [];
  const named = given.map((stop) => {
    const city = isNew(stop) && cities.get(cityKey(stop.place));
    if (!city || cityKey(city) === cityKey(stop.place)) return stop;
    const place = inCity(stop.place, city);
    rehoused.push({ ...stop, place, placeId: placeIdOf(place) });
    return rehoused.at(-1);
  });
  for (const [id, place] of await findPlaces(db, rehoused)) placesById.set(id, place);

  const numbers = [...placesById.values()].flatMap(({ movedTo }) => movedTo ?? []);
  const movedTo = new Map();
  for (const place of await selectPlaces(db, 'number', numbers)) {
    placesById.set(place.id, place);
    movedTo.set(place.number, place.id);
  }
  const stops = named.map((stop) => ({
    ...stop,
    placeId: movedTo.get(placesById.get(stop.placeId)?.movedTo) ?? stop.placeId,
    place: stop.place && spelledAsUsual(stop.place),
  }));
  return { stops, placesById };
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
