import { findLegs, oncePerObject, placeIdsOf } from '@local-bus-timetable/rules';

import { idsCallingAt, partsOf } from './boardParts';
import { newestCopies } from './heldRoutes';

/** The places of the cached or the unsent routes, and the entries of the routes at each. */
const indexOf = oncePerObject((routes) => {
  const places = [];
  const entriesAt = new Map();
  routes.forEach((held, routeId) =>
    held?.places.forEach((place) => {
      if (!entriesAt.has(place.id)) {
        entriesAt.set(place.id, []);
        places.push(place);
      }
      entriesAt.get(place.id).push([routeId, held]);
    })
  );
  return { places, entriesAt };
});

/** The places that a search means, and the boards and cached routes that may hold its buses. */
export const sourcesFor = (library, from, to, since) => {
  const { unsent } = library;
  const cached = indexOf(library.routes);
  const mentions = ({ places }, target) => !target || placeIdsOf(target, places).size > 0;
  const boards = [...library.boards.values()].filter(
    (board) => board.fetchedAt >= since && mentions(board, from) && mentions(board, to)
  );
  const idsOf = (target) =>
    new Set(
      [...boards, cached, indexOf(unsent)].flatMap(({ places }) => [...placeIdsOf(target, places)])
    );
  const fromIds = idsOf(from);
  const routes = new Map([...fromIds].flatMap((id) => cached.entriesAt.get(id) ?? []));
  return { fromIds, toIds: to && idsOf(to), boards, routes, unsent };
};

/** Of the boards, only the routes with these `ids` are unpacked, if any are given. */
export const legsIn = (sources, ids) => {
  const { fromIds, toIds, boards, routes } = sources;
  // A board may have a newer copy of a cached route, whatever that copy says.
  const wanted = ids && new Set([...ids, ...routes.keys()]);
  return findLegs([...newestCopies(sources, boards, wanted).values()], fromIds, toIds);
};

/** The held buses between two targets, or from one. Boards fetched before `since` are left out. */
export const heldLegs = (library, from, to, since = 0) => {
  const sources = sourcesFor(library, from, to, since);
  return legsIn(sources, to && idsCallingAt(partsOf(sources.boards), sources.toIds));
};
