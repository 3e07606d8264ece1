// Routes that are saved singly, beside the lists. An entry is { route, places, stamp, fetchedAt }, or
// { stamp, path? } for one that is gone. With a `path`, the ids of the stops that it had, the route
// has only left a list, and may still exist with other stops.

import { withTheirPlaces } from '@local-bus-timetable/rules';

import { routesOf } from './packing';
import { newestFirst } from './timetable';

const SAVED_ROUTES = 500;

const pathOf = ({ stops }) => stops?.map(({ placeId }) => placeId).join();

const mayBeRerouted = (entry, route) =>
  Boolean(entry.path && route) && pathOf(route) !== entry.path;

/** Takes in [id, entry] pairs. The least recently fetched go first, and so do the longest gone. */
const withEntries = (timetable, entries) => {
  if (entries.length === 0) return timetable;
  const routes = new Map(timetable.routes);
  for (const [id, entry] of entries) {
    const known = routes.get(id);
    if (known?.stamp > entry.stamp || mayBeRerouted(entry, known?.route)) continue;
    routes.delete(id);
    routes.set(id, entry);
  }
  const newest = (isGone) =>
    [...routes].filter(([, { route }]) => !route === isGone).slice(-SAVED_ROUTES);
  return { ...timetable, routes: new Map([...newest(true), ...newest(false)]) };
};

/** A hidden route reaches its author and moderators, but must never turn up in a search. */
export const withFetchedRoutes = (timetable, { routes, places }, moment) =>
  withEntries(
    timetable,
    withTheirPlaces(routes, places).map((saved) => [
      saved.route.id,
      saved.route.status === 'hidden' ? moment : { ...saved, ...moment },
    ])
  );

/** Takes routes that have left a list, or { id } for those that are gone from all. */
export const withGoneRoutes = (timetable, routes, { stamp }) =>
  withEntries(
    timetable,
    routes.map((route) => [route.id, { stamp, path: pathOf(route) }])
  );

/** Whether nothing has been learnt of a route since it came in this list. */
export const isLatestCopy = ({ routes, unsent }, route, list) => {
  const entry = routes.get(route.id);
  return (
    !unsent.has(route.id) && (!entry || entry.stamp <= list.stamp || mayBeRerouted(entry, route))
  );
};

/** { route, places, fetchedAt } with a place for each stop, or undefined if it is not saved. */
export const readRoute = (timetable, id) => {
  if (timetable.unsent.has(id)) return timetable.unsent.get(id) ?? undefined;
  for (const list of newestFirst(timetable.lists)) {
    // Looking through the text first spares unpacking nearly every page.
    const pages = list.pages.filter(({ text }) => text.includes(id));
    const route = pages.flatMap(routesOf).find((each) => each.id === id);
    if (route && isLatestCopy(timetable, route, list))
      return { ...withTheirPlaces([route], list.places)[0], fetchedAt: list.fetchedAt };
  }
  const entry = timetable.routes.get(id);
  return entry?.route && entry;
};
