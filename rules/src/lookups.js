import { oncePerObject } from './once.js';

export const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** One item for each key: the last that has it, where the first stood. */
export const distinctBy = (items, keyOf) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** `byId`, made once for each array of places. */
export const placeLookup = oncePerObject(byId);

/** A reply's routes, each as { route, places } with a place for each stop. */
export const withTheirPlaces = (routes, places) =>
  routes.map((route) => ({
    route,
    places: route.stops.map(({ placeId }) => placeLookup(places).get(placeId)),
  }));
