import { findLegs, oncePerObject, placeIdsOf } from '@local-bus-timetable/rules';

import { findInPart, routesOfBoard } from './boardParts';
import { knownPlaces, placeList } from './library';

/**
 * One copy of each route in the cache and on these boards: the last fetched, or the rider's own
 * unsent one. Returns a map from id to route.
 */
export const newestCopies = ({ routes, unsent }, boards) => {
  const sources = [
    ...boards.map((board) => ({ fetchedAt: board.fetchedAt, routes: routesOfBoard(board) })),
    ...[...routes.values()].map(({ fetchedAt, route }) => ({ fetchedAt, routes: [route] })),
  ];
  const copies = new Map();
  for (const source of sources.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    for (const route of source.routes) copies.set(route.id, route);
  }
  unsent.forEach((own, id) => (own ? copies.set(id, own.route) : copies.delete(id)));
  return copies;
};

const cachedRoutesByPlace = oncePerObject((routes) => {
  const byPlace = new Map();
  for (const entry of routes) {
    for (const { id } of entry[1].places) {
      if (byPlace.has(id)) byPlace.get(id).push(entry);
      else byPlace.set(id, [entry]);
    }
  }
  return byPlace;
});

/** The held buses between two targets, or from one. Boards fetched before `since` stay packed. */
export const heldLegs = (library, from, to, since = 0) => {
  const fromIds = placeIdsOf(from, placeList(library));
  const toIds = to && placeIdsOf(to, placeList(library));
  const mentions = (board, ids) => !ids || board.places.some(({ id }) => ids.has(id));
  const boards = [...library.boards.values()].filter(
    (board) => board.fetchedAt >= since && mentions(board, fromIds) && mentions(board, toIds)
  );
  const byPlace = cachedRoutesByPlace(library.routes);
  const routes = new Map([...fromIds].flatMap((id) => byPlace.get(id) ?? []));
  return findLegs([...newestCopies({ ...library, routes }, boards).values()], fromIds, toIds);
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
