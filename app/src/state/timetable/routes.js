// The latest word on single routes: { route, places, stamp, fetchedAt }, or { stamp, path? } for one
// that is gone. With a `path`, it has only left a list, and may live on with other stops.

import { routesOf } from './packing';
import { newestFirst, withTheirPlaces } from './timetable';

const SAVED_ROUTES = 500;

const pathOf = ({ stops }) => stops?.map(({ placeId }) => placeId).join();

const mayLiveOn = (word, route) => Boolean(word.path && route) && pathOf(route) !== word.path;

/** Takes in [id, word] pairs. The least recently fetched go first, and so do the longest gone. */
const withWords = (timetable, words) => {
  if (words.length === 0) return timetable;
  const routes = new Map(timetable.routes);
  for (const [id, word] of words) {
    const known = routes.get(id);
    if (known?.stamp > word.stamp || mayLiveOn(word, known?.route)) continue;
    routes.delete(id);
    routes.set(id, word);
  }
  const newest = (isGone) =>
    [...routes].filter(([, { route }]) => !route === isGone).slice(-SAVED_ROUTES);
  return { ...timetable, routes: new Map([...newest(true), ...newest(false)]) };
};

/** A hidden route reaches its author and moderators, but must never turn up in a search. */
export const withFetchedRoutes = (timetable, { routes, places }, moment) =>
  withWords(
    timetable,
    withTheirPlaces(routes, places).map((saved) => [
      saved.route.id,
      saved.route.status === 'hidden' ? moment : { ...saved, ...moment },
    ])
  );

/** Takes routes that have left a list, or { id } for those that are gone from all. */
export const withGoneRoutes = (timetable, routes, { stamp }) =>
  withWords(
    timetable,
    routes.map((route) => [route.id, { stamp, path: pathOf(route) }])
  );

/** Whether nothing has been learnt of a route since it came in this list. */
export const isLatestCopy = ({ routes, unsent }, route, list) => {
  const word = routes.get(route.id);
  return !unsent.has(route.id) && (!word || word.stamp <= list.stamp || mayLiveOn(word, route));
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
  const word = timetable.routes.get(id);
  return word?.route && word;
};
