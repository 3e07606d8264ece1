// The list from which the phone works out journeys with one change: just the routes of those that
// are worth taking on some day, found by the phone's own rules.

import {
  findConnections,
  firstRidesOf,
  journeyEnds,
  secondRidesOf,
} from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { inPieces } from './documents.js';
import { emptyList } from './lists.js';
import { joinDocuments, placeCodesIn } from './replyTexts.js';
import { findEnds } from './search.js';
import { findTripsAt, findTripsVia } from './trips.js';
import { createCache } from '../cache.js';
import { reusable } from '../database/reusable.js';
import { shortHash } from '../hash.js';

const CACHED_BYTES = 8 * 1024 * 1024;

const selectPlaces = reusable(
  (itemsOf) => sql`
    select "id", "name", "city", "state", "cityNumber" from "places"
    where "id" in (${itemsOf('ids', 'text')})`
);

/** The trips' routes, a piece at a time. Adds their places to `placesById`. */
async function* readRoutes(db, trips, placesById) {
  for await (const piece of inPieces(db, trips)) {
    const routes = piece.map((trip) => Object.assign(JSON.parse(trip.document), { trip }));
    const ids = new Set(routes.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
    const unknown = JSON.stringify([...ids].filter((id) => !placesById.has(id)));
    for (const place of await selectPlaces(db, { ids: unknown })) placesById.set(place.id, place);
    yield routes;
  }
}

const routesOf = (connections) => [
  ...new Set(connections.flatMap(({ first, second }) => [first.route, second.route])),
];

/** Reads all the buses of the quieter end, and of the other only those that can meet them. */
const findRoutes = async (db, from, to, placesById) => {
  const ends = () => journeyEnds(from.target, to.target, [...placesById.values()]);
  const [quiet, busy] = from.routeCount <= to.routeCount ? ['from', 'to'] : ['to', 'from'];
  const [ridesOf, changeStop] =
    quiet === 'from' ? [firstRidesOf, 'toIndex'] : [secondRidesOf, 'fromIndex'];

  const quietRoutes = new Map();
  const changeCities = new Set();
  for await (const routes of readRoutes(
    db,
    await findTripsAt(db, quiet, { from, to }),
    placesById
  )) {
    const known = ends();
    for (const ride of routes.flatMap((route) => ridesOf(route, known))) {
      quietRoutes.set(ride.route.trip.number, ride.route);
      changeCities.add(placesById.get(ride.route.stops[ride[changeStop]].placeId).cityNumber);
    }
  }

  const trips = await findTripsVia(db, busy, { from, to }, [...changeCities]);
  const unread = trips.filter(({ number }) => !quietRoutes.has(number));
  let best = null;
  const bestWith = (routes) => {
    const all = new Set([...quietRoutes.values(), ...(best ?? []), ...routes]);
    return routesOf(findConnections([...all], ends()));
  };
  for await (const routes of readRoutes(db, unread, placesById)) best = bestWith(routes);
  return best ?? bestWith([]);
};

/** Its version is a hash of its content, since most writes at either end leave that as it was. */
const buildList = async (db, from, to, fields) => {
  const placesById = new Map();
  const routes = await findRoutes(db, from, to, placesById);
  const trips = routes.map(({ trip }) => trip).sort((a, b) => a.number - b.number);
  const documents = joinDocuments(trips);
  const places = [...placeCodesIn(documents)].map((code) => placesById.get(`p_${code}`));
  return {
    version: shortHash(JSON.stringify([fields, places]) + documents, 16),
    fields,
    findTrips: async () => trips,
    bytes: documents.length + 1024,
  };
};

export const createJourneyFinder = (db) => {
  const cached = createCache(CACHED_BYTES, ({ bytes }) => bytes);
  return async (query) => {
    const { from, to, fields } = await findEnds(db, query);
    if (!from || !to || from.cityNumber === to.cityNumber) return emptyList(fields);
    const key = JSON.stringify([fields, from.version, to.arrivalVersion]);
    return cached(key, () => buildList(db, from, to, fields));
  };
};
