// Routes that are saved singly, beside the lists. An entry is { route, places, stamp, fetchedAt }, or
// { stamp, path? } for one that is gone. With a `path`, the ids of the stops that it had, the route
// has only left a list, and may still exist with other stops.

import { withTheirPlaces } from '@local-bus-timetable/rules';

import { routesOf } from './packing';
import { newestFirst } from './timetable';

const SAVED_ROUTES = 500;

const pathOf = ({ stops }) => stops?.map(({ placeId }) => placeId).join();

const rulesOut = ({ path }, copy) => !path || path === pathOf(copy);

/** Whether a copy of a route that came in this list or entry can still be believed. */
export const stillHolds = ({ routes }, copy, { stamp }) =>
  !(routes.get(copy.id)?.stamp > stamp && rulesOut(routes.get(copy.id), copy));

/** Takes in [id, entry] pairs. The least recently fetched go first, and so do the longest gone. */
const withEntries = (timetable, entries) => {
  if (entries.length === 0) return timetable;
  const routes = new Map(timetable.routes);
  for (const [id, entry] of entries) {
    const known = routes.get(id);
    const isRerouted = entry.path && known?.route && !rulesOut(entry, known.route);
    if (known?.stamp > entry.stamp || isRerouted) continue;
    routes.delete(id);
    routes.set(id, entry);
  }
  const newest = (isGone) =>
    [...routes].filter(([, { route }]) => !route === isGone).slice(-SAVED_ROUTES);
  return { ...timetable, routes: new Map([...newest(true), ...newest(false)]) };
};

/** A hidden route reaches its author and moderators, but must never turn up in a search. */
export const withFetchedRoutes = (timetable, { routes, places }, moment) => {
  const entryOf = (saved) => (saved.route.status === 'hidden' ? moment : { ...saved, ...moment });
  const entries = withTheirPlaces(routes, places).map((saved) => [saved.route.id, entryOf(saved)]);
  return withEntries(timetable, entries);
};

/** Takes routes that have left a list, or { id } for those that are gone from all. */
export const withGoneRoutes = (timetable, routes, { stamp }) => {
  const entries = routes.map((route) => [route.id, { stamp, path: pathOf(route) }]);
  return withEntries(timetable, entries);
};

/** { route, places, fetchedAt } with a place for each stop, or undefined if it is not saved. */
export const readRoute = (timetable, id) => {
  for (const source of newestFirst(timetable.lists.concat(timetable.routes.get(id) ?? []))) {
    if (source.route) return source;
    // Looking through the text first spares unpacking nearly every pack.
    const packs = source.packs?.filter(({ text }) => text.includes(id));
    const route = packs?.flatMap(routesOf).find((each) => each.id === id);
    if (route && stillHolds(timetable, route, source))
      return { ...withTheirPlaces([route], source.places)[0], fetchedAt: source.fetchedAt };
  }
};
