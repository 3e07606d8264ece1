// Each of these takes the library and a reply, and gives the library that has learnt from it.

import { searchKey } from '@local-bus-timetable/rules';

import { forgetEdited, forgetMissing, forgetRoutes } from './forget';
import { heldLegs } from './heldLegs';
import { CACHED_ROUTES, SAVED_SEARCHES, withNewest, withTheirPlaces } from './library';
import { findLists } from './readAnswer';

const saveRoutes = (library, { routes, places }, fetchedAt) => {
  const entries = withTheirPlaces(routes, places).map((held) => [
    held.route.id,
    { ...held, fetchedAt },
  ]);
  const current = forgetEdited(library, routes);
  return { ...current, routes: withNewest(current.routes, entries, CACHED_ROUTES) };
};

/** A hidden route reaches its author and moderators, but must never turn up in a search. */
export const saveDetail = (library, { route, places }, fetchedAt) =>
  route.status === 'hidden'
    ? forgetRoutes(library, [route.id])
    : saveRoutes(library, { routes: [route], places }, fetchedAt);

export const saveSearch = (library, search, saved) => ({
  ...library,
  searches: withNewest(library.searches, [[searchKey(search), saved]], SAVED_SEARCHES),
});

/** The held buses that the reply would have to list, if they still ran. */
const legsExpectedIn = (library, search, reply) => {
  if (reply.choices) return [];
  // Once a place's only bus is gone, the server no longer knows the place, but the phone does.
  const held = findLists(library, search);
  const [from, to] = [reply.from ?? held.from, reply.to ?? held.to];
  return from && (to || !search.to) ? heldLegs(library, from, to) : [];
};

/** Saves a complete answer: a search's, or that of a board with no city to its name. */
export const saveWholeAnswer = (library, search, reply, etag, fetchedAt) => {
  const { routes, places, ...meaning } = reply;
  const current = forgetMissing(library, legsExpectedIn(library, search, reply), routes);
  const saved = { ...meaning, routeIds: routes.map(({ id }) => id), etag, fetchedAt };
  return saveSearch(saveRoutes(current, { routes, places }, fetchedAt), search, saved);
};

/** After a 304, the answer and its routes count as freshly fetched. */
export const renewAnswer = (library, search, saved, fetchedAt) => {
  const entries = saved.routeIds
    .filter((id) => library.routes.has(id))
    .map((id) => [id, { ...library.routes.get(id), fetchedAt }]);
  const routes = withNewest(library.routes, entries, CACHED_ROUTES);
  return saveSearch({ ...library, routes }, search, { ...saved, fetchedAt, isOutdated: false });
};
