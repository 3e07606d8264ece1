import {
  cityKey,
  groupBy,
  inCity,
  normalizeName,
  oncePerObject,
  placeKey,
  PROBLEMS,
} from '@local-bus-timetable/rules';

import { inChunks } from '../database/chunks.js';
import { shortHash } from '../hash.js';
import { namedAsUsual } from '../names/usualNames.js';
import { badInput } from '../refusal.js';

/** Made from the name, so that a place has the same id on every server. */
export const placeIdOf = oncePerObject((place) => `p_${shortHash(placeKey(place))}`);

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

/** By `cityKey`, the stored cities that the places' cities lead to: { number, city, state, movedToPlace }. */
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
      .select(['cities.number', 'cities.name as city', 'cities.state', 'cities.movedToPlace'])
      .select(['named.name as oldCity', 'named.state as oldState'])
      .where('named.normalizedName', 'in', chunk)
  );
  return new Map(
    rows.map(({ oldCity, oldState, ...row }) => [cityKey({ city: oldCity, state: oldState }), row])
  );
};

/**
 * A request's `stops`, each with the id of the place that its name or id leads to now, and the
 * stored ones among those places as `placesById`.
 */
export const resolveStops = async (db, requested) => {
  const given = identifyStops(
    requested.map((stop) => ({ ...stop, place: stop.place && namedAsUsual(stop.place) }))
  );
  const placesById = await findPlaces(db, given);
  const unknown = given.filter(({ place, placeId }) => place && !placesById.has(placeId));

  // A new stop of a town that has moved goes where the town went.
  const cities = await findCities(
    db,
    unknown.map(({ place }) => place)
  );
  const townsNowStops = new Map();
  const rehoused = [];
  for (const stop of unknown) {
    const city = cities.get(cityKey(stop.place));
    if (city?.movedToPlace) townsNowStops.set(stop, city.movedToPlace);
    else if (city && cityKey(city) !== cityKey(stop.place)) {
      const place = inCity(stop.place, city);
      rehoused.push(Object.assign(stop, { place, placeId: placeIdOf(place) }));
    }
  }
  for (const [id, place] of await findPlaces(db, rehoused)) placesById.set(id, place);

  const movedTo = (stop) => townsNowStops.get(stop) ?? placesById.get(stop.placeId)?.movedTo;
  const moved = groupBy(given.filter(movedTo), movedTo);
  for (const place of await selectPlaces(db, 'number', moved.keys())) {
    placesById.set(place.id, place);
    for (const stop of moved.get(place.number)) stop.placeId = place.id;
  }
  return { stops: given, placesById };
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
