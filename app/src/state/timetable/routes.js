// The latest word on single routes: { route, places, stamp, fetchedAt }, or { stamp, revision? } for
// one that is gone. With a `revision`, it has only left a list, and may live on as a later edit.

import { routesOf } from './packing';
import { newestFirst, withTheirPlaces } from './timetable';

const SAVED_ROUTES = 500;

const revisionOf = (word) => (word.route ?? word).revision ?? Infinity;

/** Takes in [id, word] pairs. The least recently fetched go first, and so do the longest gone. */
const withWords = (timetable, words) => {
  if (words.length === 0) return timetable;
  const routes = new Map(timetable.routes);
  for (const [id, word] of words) {
    const known = routes.get(id);
    if (known?.stamp > word.stamp || (known?.route && revisionOf(known) > word.revision)) continue;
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

/** Takes routes, or just their ids as { id }. */
export const withGoneRoutes = (timetable, routes, { stamp }) =>
  withWords(
    timetable,
    routes.map(({ id, revision }) => [id, { stamp, revision }])
  );

/** Whether nothing has been learnt of a route since it came in this list. */
export const isLatestCopy = ({ routes, unsent }, { id, revision }, list) => {
  const word = routes.get(id);
  if (unsent.has(id)) return false;
  return !word || word.stamp <= list.stamp || (!word.route && revisionOf(word) < revision);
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
