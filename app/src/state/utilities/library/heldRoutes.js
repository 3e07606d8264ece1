import { findInPart, routesOfBoard } from './boardParts';
import { knownPlaces } from './library';

/**
 * One copy of each route in the cache and on these boards: the last fetched, or the rider's own
 * unsent one. Returns a map from id to route. `ids`, if given, are all that is wanted of the boards.
 */
export const newestCopies = ({ routes, unsent }, boards, ids) => {
  const sources = [
    ...boards.map((board) => ({ fetchedAt: board.fetchedAt, routes: routesOfBoard(board, ids) })),
    ...[...routes.values()].map(({ fetchedAt, route }) => ({ fetchedAt, routes: [route] })),
  ];
  const copies = new Map();
  for (const source of sources.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    for (const route of source.routes) copies.set(route.id, route);
  }
  unsent.forEach((own, id) => (own ? copies.set(id, own.route) : copies.delete(id)));
  return copies;
};

/** Every saved copy of one route, as { route, fetchedAt }, oldest first. */
export const copiesOf = ({ routes, boards }, id) =>
  [
    ...[...boards.values()].flatMap(({ parts, fetchedAt }) =>
      parts.map((part) => ({ route: findInPart(part, id), fetchedAt }))
    ),
    routes.get(id),
  ]
    .filter((copy) => copy?.route)
    .sort((a, b) => a.fetchedAt - b.fetchedAt);

/** { route, places, fetchedAt } with a place for each stop, or undefined if it is not held. */
export const readRoute = (library, id) => {
  if (library.unsent.has(id)) return library.unsent.get(id) ?? undefined;
  const copy = copiesOf(library, id).at(-1);
  const places = copy?.route.stops.map(({ placeId }) => knownPlaces(library).get(placeId));
  return copy && { ...copy, places };
};
