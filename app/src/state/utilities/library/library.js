// The library is all of the server's timetable that the phone holds. It is never changed in place.
// Each map runs from the least recently used entry to the most.
//
//   routes    route id → { route, places, fetchedAt }, with a place for each stop
//   searches  search key → { from, to, choices, routeIds, etag, fetchedAt, … }: the server's answer
//   boards    city key → { city, places, wanted, parts, buses, etag, fetchedAt, openedAt }
//   unsent    route id → { route, places }, or null if deleted: the outbox's view, added on reading

import { oncePerObject } from '@local-bus-timetable/rules';

export const CACHED_ROUTES = 500;
export const SAVED_SEARCHES = 100;
export const BOARD_BYTES = 3_000_000;

export const emptyLibrary = {
  routes: new Map(),
  searches: new Map(),
  boards: new Map(),
  unsent: new Map(),
};

export const bytesOf = oncePerObject(
  (data) => new TextEncoder().encode(JSON.stringify(data)).length
);

/** The leading items that fit in so many bytes. */
export const takeUpTo = (items, bytes, sizeOf) => {
  let used = 0;
  return items.filter((item) => (used += sizeOf(item)) <= bytes);
};

/** A copy of the map with these entries as its newest, and the oldest dropped past the limit. */
export const withNewest = (map, entries, limit = Infinity) => {
  const renewed = new Set(entries.map(([key]) => key));
  const all = [...[...map].filter(([key]) => !renewed.has(key)), ...entries];
  return new Map(all.slice(-Math.max(limit, entries.length)));
};

export const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** A reply's routes, each as { route, places } with a place for each stop. */
export const withTheirPlaces = (routes, places) => {
  const placesById = byId(places);
  return routes.map((route) => ({
    route,
    places: route.stops.map(({ placeId }) => placesById.get(placeId)),
  }));
};

const placeLists = ({ routes, boards, unsent }) =>
  [...unsent.values(), ...boards.values(), ...routes.values()].map((held) => held?.places ?? []);

/** One place, without the cost of `knownPlaces`. */
export const findPlace = (library, id) => {
  for (const places of placeLists(library).reverse()) {
    const place = places.find((each) => each.id === id);
    if (place) return place;
  }
  return undefined;
};

/** Every place that the phone knows, by id. The server's own come after those not yet sent. */
export const knownPlaces = oncePerObject((library) => {
  const known = new Map();
  for (const places of placeLists(library)) {
    for (const place of places) if (!known.has(place.id)) known.set(place.id, place);
  }
  return known;
});

export const placeList = oncePerObject((library) => [...knownPlaces(library).values()]);
